import i18next from 'i18next';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { Pill } from '../../components/pill';
import { SafeScreen } from '../../components/safe-screen';
import { useViewStore } from '../../stores/view/view-store';

/** Stands in for a screen that throws. The stores, autosave and the sound are outside it, and go on. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  /** With no panel open and no band selected, since either may be what threw. */
  private readonly goBack = () => {
    useViewStore.setState(useViewStore.getInitialState());
    this.setState({ failed: false });
  };

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <SafeScreen>
        <View role="alert" className="flex-1 items-center justify-center gap-3 p-6">
          <Label role="heading" aria-level={1} size="title">
            {i18next.t('library:error.title')}
          </Label>
          <Label tone="muted" className="text-center">
            {i18next.t('library:error.text')}
          </Label>
          <Pill primary label={i18next.t('library:error.back')} onPress={this.goBack} />
        </View>
      </SafeScreen>
    );
  }
}

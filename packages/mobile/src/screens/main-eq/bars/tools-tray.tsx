import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/icon-button';
import { Label } from '../../../components/label';
import { SectionTitle } from '../../../components/section-title';
import { showTools, useViewStore } from '../../../stores/view/view-store';
import { shows, type BarItem, type Layout } from '../plan-layout';
import { BarButton, ButtonWidth } from './bar-button';
import { DeltaButton } from './compare-buttons';
import {
  FineButton,
  RangeChoice,
  SelectButton,
  SnapChoice,
  SpectrumChoice,
  useActiveTools,
} from './tools';

/** Opens the tray, and says which of the tools in it are on. */
export function ToolsButton({ layout }: { layout: Layout }) {
  const { t } = useTranslation('bars');
  const isOpen = useViewStore((view) => view.toolsOpen);
  const names = useActiveTools().flatMap(({ item, name }) => (shows(layout, item) ? [] : [name]));
  const count = isOpen ? 0 : names.length;
  return (
    <BarButton
      icon="tool"
      label={t('tools')}
      aria-expanded={isOpen}
      accessibilityHint={count > 0 ? t('toolsHint', { names: names.join(', ') }) : undefined}
      status={
        count > 0 && (
          <Label testID="tools-on" size="pill" tone="fine">
            {count === 1 ? names[0] : t('toolsOn', { count })}
          </Label>
        )
      }
      onPress={() => showTools(!isOpen)}
    />
  );
}

/**
 * The tools that have no place in a bar. It lies over the graph and is no dialog, so it can be
 * opened and used by the other hand during a drag.
 */
export function ToolsTray({ layout }: { layout: Layout }) {
  const { t } = useTranslation('bars');
  if (!useViewStore((view) => view.toolsOpen)) return null;
  const holds = (item: BarItem) => !shows(layout, item);
  return (
    <View pointerEvents="box-none" className="absolute justify-end p-1" style={layout.tray}>
      <View
        role="group"
        aria-label={t('tools')}
        className="rounded-xl border border-track bg-card pb-1"
      >
        <View className="flex-row items-center pl-3 pt-0.5">
          <View className="flex-1 pr-2">
            <SectionTitle>{t('tools')}</SectionTitle>
          </View>
          <ButtonWidth value={56}>
            {holds('fine') && <FineButton />}
            {holds('select') && <SelectButton />}
            {holds('delta') && <DeltaButton />}
          </ButtonWidth>
          <IconButton
            icon="x"
            tone="muted"
            label={t('closePanel', { title: t('tools') })}
            onPress={() => showTools(false)}
          />
        </View>
        <View className="pl-3 pr-2">
          {holds('snap') && <SnapChoice />}
          {holds('spectrum') && <SpectrumChoice />}
          <RangeChoice />
        </View>
      </View>
    </View>
  );
}

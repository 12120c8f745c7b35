import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Card } from '../components/card';
import { IconButton } from '../components/icon-button';
import { TextGrowth } from '../components/label';
import { SectionTitle } from '../components/section-title';
import { closePanel, type PanelName } from '../stores/view/view-store';
import { useSwipeToClose } from './use-swipe-to-close';

interface PanelProps {
  name: PanelName;
  /** In place of the panel's own. */
  title?: string;
  /** A swipe down on the body closes the panel. False while it would scroll. */
  bodySwipes?: boolean;
  /** The body fills the panel's box, with no card, and keeps every touch for itself. */
  bare?: boolean;
  /** Buttons in the header. */
  tools?: ReactNode;
  children: ReactNode;
}

const FILL = { flex: 1 };

export function Panel(props: PanelProps) {
  const { name, bodySwipes = false, bare, tools, children } = props;
  const { t } = useTranslation('bars');
  const { header, body, style } = useSwipeToClose(name, bodySwipes);
  const title = props.title ?? t(`titles.${name}`);
  return (
    <Animated.View role="region" aria-label={title} style={[bare && FILL, style]}>
      <GestureDetector gesture={header}>
        <View collapsable={false} className="flex-row items-center bg-screen pl-3 pr-1">
          <View className="absolute left-1/2 top-1.5 -ml-[18px] h-1 w-9 rounded-full bg-track" />
          <View className="flex-1">
            <TextGrowth value={1.4}>
              <SectionTitle>{title}</SectionTitle>
            </TextGrowth>
          </View>
          {tools}
          <IconButton
            icon="x"
            tone="muted"
            label={t('closePanel', { title })}
            onPress={() => closePanel(name)}
          />
        </View>
      </GestureDetector>
      {bare ? (
        <View className="flex-1 px-2 pb-1">{children}</View>
      ) : (
        <GestureDetector gesture={body} touchAction="pan-down">
          <View collapsable={false} className="px-2">
            <Card>{children}</Card>
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  );
}

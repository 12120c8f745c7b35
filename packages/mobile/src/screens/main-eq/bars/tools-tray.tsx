import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/icon';
import { IconButton } from '../../../components/icon-button';
import { SectionTitle } from '../../../components/section-title';
import { showTools, useViewStore } from '../../../stores/view-store';
import { shows, type BarItem, type Layout } from '../plan-layout';
import { BarButton, ButtonWidth, ICON_SIZE } from './bar-button';
import { DeltaButton } from './compare-buttons';
import {
  FineButton,
  RangeChoice,
  SelectButton,
  SnapChoice,
  SpectrumChoice,
  useActiveTools,
} from './tools';

const MOST_ICONS = 3;

/** Opens the tray, and shows which of the tools in it are on. */
export function ToolsButton({ layout }: { layout: Layout }) {
  const { t } = useTranslation('bars');
  const isOpen = useViewStore((view) => view.toolsOpen);
  const active = useActiveTools().filter(({ item }) => !isOpen && !shows(layout, item));
  const count = active.length;
  const icons =
    count === 0 ? (['tool'] as const) : active.slice(0, MOST_ICONS).map(({ icon }) => icon);
  return (
    <BarButton
      aria-label={t('tools')}
      aria-expanded={isOpen}
      accessibilityHint={
        count > 0 ? t('toolsHint', { names: active.map(({ name }) => name).join(', ') }) : undefined
      }
      label={count === 0 ? t('tools') : count === 1 ? active[0].name : t('toolsOn', { count })}
      tone={count === 0 ? undefined : 'fine'}
      icon={(tone) =>
        icons.map((icon) => (
          <Icon key={icon} name={icon} size={count > 1 ? 12 : ICON_SIZE} tone={tone} />
        ))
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
  const { from, ...room } = layout.tray;
  const holds = (item: BarItem) => !shows(layout, item);
  return (
    <View
      pointerEvents="box-none"
      className={`absolute p-1 ${from === 'top' ? 'justify-start' : 'justify-end'}`}
      style={room}
    >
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

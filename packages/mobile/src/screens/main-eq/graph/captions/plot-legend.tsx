import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label, TextGrowth } from '../../../../components/label';
import { useHeard } from '../../../../stores/listening/heard-state';
import { InKeyShare } from './in-key-share';
import type { PlotProps } from '../use-plot';

/** Two lines. */
export const LEGEND_HEIGHT = 36;
/** The plot's width from which the spectrum's legend fits beside the in-key share, in large text too. */
const ROOM_FOR_BOTH = 300;

function Entry({ swatches, children }: { swatches: string[]; children: string }) {
  return (
    <View testID="legend-entry" className="flex-row items-center gap-1">
      <View className="flex-row">
        {swatches.map((swatch) => (
          <View key={swatch} className={swatch} />
        ))}
      </View>
      <Label size="axis" tone="muted">
        {children}
      </Label>
    </View>
  );
}

/** Along the plot's top: the in-key share, and what the spectrum's and the curves' colours mean. */
export const PlotLegend = memo(function PlotLegend({ plot }: PlotProps) {
  const { t } = useTranslation(['plot', 'graph']);
  const anyBand = useHeard(({ bands }) => bands.length > 0);
  const split = useHeard(({ bands }) => bands.some((it) => it.enabled && it.channel !== 'stereo'));
  return (
    <TextGrowth value={1.2}>
      <View
        pointerEvents="none"
        className="absolute inset-x-0 top-0.5 flex-row flex-wrap items-start"
      >
        <InKeyShare />
        <View aria-hidden className="grow items-end gap-1.5 pt-0.5">
          {anyBand && plot.width >= ROOM_FOR_BOTH && (
            <View className="flex-row gap-2 rounded-md bg-well pl-1">
              <Entry swatches={['h-2 w-2 bg-spectrum-before']}>{t('before')}</Entry>
              <Entry swatches={['h-2 w-1 bg-key-fill', 'h-2 w-1 bg-off-key-fill']}>
                {t('after')}
              </Entry>
            </View>
          )}
          {split && (
            <View className="flex-row gap-2 rounded-md bg-well pl-1">
              <Entry swatches={['h-0.5 w-3 bg-chosen']}>{t('graph:channels.mid')}</Entry>
              <Entry swatches={['h-0.5 w-3 bg-side']}>{t('graph:channels.side')}</Entry>
            </View>
          )}
        </View>
      </View>
    </TextGrowth>
  );
});

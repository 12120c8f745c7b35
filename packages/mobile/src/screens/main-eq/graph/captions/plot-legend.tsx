import { PLOT_GUTTER } from '@musical-eq/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label, TextGrowth } from '../../../../components/label';
import { useHeard } from '../../../../stores/listening/heard-state';
import type { Size } from '../../../../theme/device';
import { Caption } from './caption';
import { InKeyShare } from './in-key-share';
import type { PlotProps } from '../use-plot';

/** Two lines. */
export const LEGEND_HEIGHT = 36;
/** The plot's width from which the spectrum's legend fits beside the in-key share, in large text too. */
const ROOM_FOR_BOTH = 300;
/** It starts in the gutter, in line with the preset's name. */
const SHARE_CORNER = { left: 10 - PLOT_GUTTER, top: 2 };
const ROW = 'flex-row gap-2 rounded-md bg-well pl-1';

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
  const onRight =
    (top: number) =>
    ({ width }: Size) => ({ left: plot.width - width, top });
  return (
    <TextGrowth value={1.2}>
      <Caption plot={plot} corner={() => SHARE_CORNER}>
        <InKeyShare />
      </Caption>
      {anyBand && plot.width >= ROOM_FOR_BOTH && (
        <Caption plot={plot} corner={onRight(4)}>
          <View aria-hidden className={ROW}>
            <Entry swatches={['h-2 w-2 bg-spectrum-before']}>{t('before')}</Entry>
            <Entry swatches={['h-2 w-1 bg-key-fill', 'h-2 w-1 bg-off-key-fill']}>
              {t('after')}
            </Entry>
          </View>
        </Caption>
      )}
      {split && (
        <Caption plot={plot} corner={onRight(22)}>
          <View aria-hidden className={ROW}>
            <Entry swatches={['h-0.5 w-3 bg-chosen']}>{t('graph:channels.mid')}</Entry>
            <Entry swatches={['h-0.5 w-3 bg-side']}>{t('graph:channels.side')}</Entry>
          </View>
        </Caption>
      )}
    </TextGrowth>
  );
});

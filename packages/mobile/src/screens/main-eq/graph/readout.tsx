import { findBand, placeReadout, READOUT, type Point } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '../../../components/label';
import { OWN_LAYER, useLive } from '../../../components/live/live';
import { LivePlace } from '../../../components/live/live-place';
import { LiveText } from '../../../components/live/live-text';
import { useRedraw } from '../../../hooks/use-redraw';
import { yielding } from '../../../services/pace';
import { useGraphStore } from '../../../stores/graph-store';
import { heardState, useScale } from '../../../stores/heard-state';
import { gripTexts } from './grip-text';
import type { PlotProps } from './use-plot';

const onNewValues = yielding(useGraphStore.subscribe);

function gripped() {
  const grip = useGraphStore.getState().grips.at(-1);
  return { grip, band: findBand(heardState(), grip?.index ?? null) };
}

/** What the band under the finger is, in the key's terms and in numbers. */
export function Readout({ plot }: PlotProps) {
  const { t } = useTranslation('graph');
  const scale = useScale();
  const place = useLive<Point>();
  const live = {
    title: useLive<string>(),
    inKey: useLive<string>(),
    remark: useLive<string>(),
    values: useLive<string>(),
  };

  useRedraw(useGraphStore.subscribe, () => {
    const { grip, band } = gripped();
    if (!grip || !band) return;
    place.current?.(placeReadout(grip.finger, grip.at, plot.width));
  });

  useRedraw(onNewValues, () => {
    const { grip, band } = gripped();
    if (!grip || !band) return;
    const { title, role, outside, values } = gripTexts(grip, band, scale);
    live.title.current?.(title);
    live.inKey.current?.(outside ? '' : role);
    live.remark.current?.((outside ? role : '') + (grip.phase === 'fine' ? ` · ${t('fine')}` : ''));
    live.values.current?.(grip.phase === 'held' ? t('releaseToEdit') : values);
  });

  return (
    <LivePlace ref={place} testID="readout" aria-hidden pointerEvents="none" style={styles.box}>
      <View className="absolute inset-0 justify-center gap-0.5 rounded-xl border border-track bg-raised web:[contain:strict]">
        <Label size="title" numberOfLines={1} className="text-center">
          <LiveText ref={live.title} size="title" />
          <LiveText ref={live.inKey} size="pill" tone="key" />
          <LiveText ref={live.remark} size="pill" tone="muted" />
        </Label>
        <LiveText ref={live.values} size="caption" numberOfLines={1} className="text-center" />
      </View>
    </LivePlace>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', left: 0, top: 0, ...READOUT, ...OWN_LAYER },
});

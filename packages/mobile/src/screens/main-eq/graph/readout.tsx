import { describePitch, findBand, handleOf, placeReadout, READOUT } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../../components/label';
import { useEqStore, useScale } from '../../../stores/eq-store';
import { useGraphStore } from '../../../stores/graph-store';
import { pitchText, roleText, valueTexts } from './band-text';
import type { PlotProps } from './use-plot';

/** What the band under the finger is, in the key's terms and in numbers. */
export function Readout({ plot }: PlotProps) {
  const { t } = useTranslation('graph');
  const grip = useGraphStore((graph) => graph.grip);
  const band = useEqStore(({ state }) => findBand(state, grip?.index ?? null));
  const scale = useScale();
  if (!grip || !band) return null;

  const pitch = describePitch(band.freqHz, scale);
  const { x, y } = placeReadout(grip.finger, handleOf(plot, band, grip.kind), plot.width);
  const onNode = grip.kind === 'node';
  return (
    <View
      testID="readout"
      aria-hidden
      pointerEvents="none"
      className="absolute left-0 top-0 items-center justify-center gap-0.5 rounded-xl border border-track bg-raised web:will-change-transform"
      style={{ ...READOUT, transform: [{ translateX: x }, { translateY: y }] }}
    >
      <Label size="title" numberOfLines={1}>
        {onNode ? pitchText(pitch) : t('outOfKeyGain')}
        <Label size="pill" tone={onNode && pitch.role !== 'outOfKey' ? 'key' : 'muted'}>
          {onNode && `  ${roleText(pitch)}`}
          {grip.phase === 'fine' && `  ·  ${t('fine')}`}
        </Label>
      </Label>
      <Label size="caption" numberOfLines={1}>
        {grip.phase === 'held' ? t('releaseToEdit') : valueTexts(band, grip.kind).join(' · ')}
      </Label>
    </View>
  );
}

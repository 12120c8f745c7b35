import {
  noteAmount,
  noteRole,
  pitchClassOf,
  toUnits,
  visibleTeeth,
  type Band,
  type Point,
} from '@musical-eq/core';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { OWN_LAYER, useLive } from '../../../../components/live/live';
import { LivePlace } from '../../../../components/live/live-place';
import { useRedraw } from '../../../../hooks/use-redraw';
import { useGraphStore } from '../../../../stores/view/graph-store';
import { useHeard, useScale } from '../../../../stores/listening/heard-state';
import { usePrimaryIndex } from '../../../../stores/view/selected-bands';
import { usePalette } from '../../../../theme/theme';
import { Layer } from '../layer';
import { useDragging, useRestingBands, type PlotProps } from '../use-plot';

function Dots({ plot, bands }: PlotProps & { bands: Band[] }) {
  const palette = usePalette();
  const scale = useScale();
  const selectedIndex = usePrimaryIndex();
  const teeth = visibleTeeth({ plot, bands, scale }, selectedIndex);
  if (teeth.length === 0) return null;
  const dots = (inKey: boolean) =>
    teeth
      .filter(({ midi }) => scale.notes[pitchClassOf(midi)] === inKey)
      .map(({ x, y, midi }) => {
        const r = toUnits(noteAmount(scale, pitchClassOf(midi)) === 1 ? 3 : 5);
        const half = (sign: number) => `a${r} ${r} 0 1 0 ${2 * sign * r} 0`;
        return `M${toUnits(x) - r} ${toUnits(y)}${half(1)}${half(-1)}`;
      })
      .join('');
  const ring = { stroke: palette.chosen, strokeWidth: toUnits(1) };
  return (
    <Layer {...plot}>
      <Path testID="tooth-tips" d={dots(true)} fill={palette['key-fill']} {...ring} />
      <Path d={dots(false)} fill={palette['off-key-fill']} {...ring} />
    </Layer>
  );
}

/**
 * A dot on each tooth that can be pulled, and a larger one where the amount is not 100%.
 * They are hidden while anything moves, so they add nothing to the cost of those frames.
 */
export function ToothTips({ plot }: PlotProps) {
  const bands = useRestingBands();
  const bandsRest = useHeard((state) => state.bands === bands);
  const viewRests = useGraphStore(({ viewport }) => viewport === plot.viewport);
  const dragging = useDragging();
  return !dragging && bandsRest && viewRests ? <Dots plot={plot} bands={bands} /> : null;
}

/** The tip that a finger holds. */
export function PulledTooth({ midi }: { midi: number }) {
  const place = useLive<Point>();
  const outOfKey = noteRole(midi, useScale()) === 'outOfKey';
  useRedraw(useGraphStore.subscribe, () => {
    const grip = useGraphStore.getState().grips.find(({ tooth }) => tooth?.midi === midi);
    if (grip) place.current?.(grip.at);
  });
  return (
    <LivePlace
      ref={place}
      testID="pulled-tooth"
      aria-hidden
      pointerEvents="none"
      style={styles.halo}
    >
      <View className="absolute inset-0 rounded-full bg-chosen opacity-15" />
      <View
        className={`h-3.5 w-3.5 rounded-full border-[1.5px] border-chosen ${outOfKey ? 'bg-off-key-fill' : 'bg-key-fill'}`}
      />
    </LivePlace>
  );
}

const HALO = 56;

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    left: -HALO / 2,
    top: -HALO / 2,
    width: HALO,
    height: HALO,
    alignItems: 'center',
    justifyContent: 'center',
    ...OWN_LAYER,
  },
});

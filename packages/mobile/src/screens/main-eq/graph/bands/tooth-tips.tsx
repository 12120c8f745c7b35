import {
  noteAmount,
  noteGainField,
  noteRole,
  pitchClassOf,
  toUnits,
  visibleTeeth,
  type Point,
} from '@musical-eq/core';
import { StyleSheet, View } from 'react-native';
import { OWN_LAYER, useSetterRef } from '../../../../components/direct/direct';
import { DirectPath } from '../../../../components/direct/direct-path';
import { DirectPlace } from '../../../../components/direct/direct-place';
import { useRedraw } from '../../../../hooks/use-redraw';
import { anyOf } from '../../../../services/frame-loop';
import { useGraphStore } from '../../../../stores/view/graph-store';
import { onHeardChange, onSoundingScale, useScale } from '../../../../stores/listening/heard-state';
import { usePrimaryIndex } from '../../../../stores/view/selected-bands';
import { usePalette } from '../../../../theme/theme';
import { curveScene, onDrawnView } from '../drawn-view';

const onTeethChange = anyOf(onHeardChange, onSoundingScale, onDrawnView);

/** A dot on each tooth of the selected band, and a larger one where the amount is not 100%. */
export function ToothTips() {
  const palette = usePalette();
  const selectedIndex = usePrimaryIndex();
  const [inKey, outOfKey] = [useSetterRef<string>(), useSetterRef<string>()];

  useRedraw(onTeethChange, () => {
    const scene = curveScene();
    const dots = { inKey: '', outOfKey: '' };
    for (const { x, y, midi, band } of visibleTeeth(scene, selectedIndex)) {
      const pitchClass = pitchClassOf(midi);
      const r = toUnits(noteAmount(scene.scale, pitchClass) === 1 ? 3 : 5);
      const half = (sign: number) => `a${r} ${r} 0 1 0 ${2 * sign * r} 0`;
      const outside = noteGainField(band, scene.scale, pitchClass) === 'outKeyGainDb';
      dots[outside ? 'outOfKey' : 'inKey'] +=
        `M${toUnits(x) - r} ${toUnits(y)}${half(1)}${half(-1)}`;
    }
    inKey.current?.(dots.inKey);
    outOfKey.current?.(dots.outOfKey);
  });

  const ring = { stroke: palette.chosen, strokeWidth: toUnits(1) };
  return (
    <>
      <DirectPath ref={inKey} testID="tooth-tips" fill={palette['key-fill']} {...ring} />
      <DirectPath ref={outOfKey} fill={palette['off-key-fill']} {...ring} />
    </>
  );
}

/** The tip that a finger holds. */
export function PulledTooth({ midi }: { midi: number }) {
  const place = useSetterRef<Point>();
  const outOfKey = noteRole(midi, useScale()) === 'outOfKey';
  useRedraw(useGraphStore.subscribe, () => {
    const grip = useGraphStore.getState().grips.find(({ tooth }) => tooth?.midi === midi);
    if (grip) place.current?.(grip.at);
  });
  return (
    <DirectPlace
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
    </DirectPlace>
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

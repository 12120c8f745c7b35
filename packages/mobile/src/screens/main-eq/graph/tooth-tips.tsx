import { noteAmount, noteRole, pitchClassOf, visibleTeeth, type Point } from '@musical-eq/core';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { OWN_LAYER, useLive } from '../../../components/live/live';
import { LivePlace } from '../../../components/live/live-place';
import { useRedraw } from '../../../hooks/use-redraw';
import { QUIET_MS } from '../../../hooks/use-settled';
import { anyOf } from '../../../services/frame-loop';
import { useGraphStore } from '../../../stores/graph-store';
import { onHeardChange, useScale } from '../../../stores/heard-state';
import { useSettingsStore } from '../../../stores/settings-store';
import { useViewStore } from '../../../stores/view-store';
import { usePalette } from '../../../theme/theme';
import { graphPort } from './graph-port';
import { Layer, units } from './layer';
import type { PlotProps } from './use-plot';

const onTeethMoved = anyOf(
  onHeardChange,
  useViewStore.subscribe,
  useSettingsStore.subscribe,
  (changed) =>
    useGraphStore.subscribe(({ viewport, width, height }, before) => {
      if (viewport !== before.viewport || width !== before.width || height !== before.height)
        changed();
    }),
);

/** The scene once it has stood still for a moment, and null while it moves. */
function useSceneAtRest() {
  const [scene, setScene] = useState<ReturnType<typeof graphPort.scene> | null>(null);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function waitForRest() {
      if (timer === undefined) setScene(null);
      clearTimeout(timer);
      timer = setTimeout(() => {
        timer = undefined;
        if (useGraphStore.getState().grips.length > 0) waitForRest();
        else setScene(graphPort.scene());
      }, QUIET_MS);
    }
    waitForRest();
    const stop = onTeethMoved(waitForRest);
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, []);
  return scene;
}

/**
 * A dot on each tooth that can be pulled, and a larger one where the amount is not 100%.
 * They are away while anything moves, so they add nothing to the cost of a drag's frames.
 */
export function ToothTips({ plot }: PlotProps) {
  const palette = usePalette();
  const scene = useSceneAtRest();
  const teeth = scene ? visibleTeeth(scene, scene.selection.primary) : [];
  if (!scene || teeth.length === 0) return null;
  const dots = (inKey: boolean) =>
    teeth
      .filter(({ midi }) => scene.scale.notes[pitchClassOf(midi)] === inKey)
      .map(({ x, y, midi }) => {
        const r = units(noteAmount(scene.scale, pitchClassOf(midi)) === 1 ? 3 : 5);
        const half = (sign: number) => `a${r} ${r} 0 1 0 ${2 * sign * r} 0`;
        return `M${units(x) - r} ${units(y)}${half(1)}${half(-1)}`;
      })
      .join('');
  const ring = { stroke: palette.chosen, strokeWidth: units(1) };
  return (
    <Layer {...plot}>
      <Path testID="tooth-tips" d={dots(true)} fill={palette.key} {...ring} />
      <Path d={dots(false)} fill={palette['off-key']} {...ring} />
    </Layer>
  );
}

const pulledGrip = () => useGraphStore.getState().grips.find(({ tooth }) => tooth);

/** The tip that a finger holds. */
export function PulledTooth() {
  const place = useLive<Point>();
  const outOfKey = noteRole(pulledGrip()?.tooth?.midi ?? 0, useScale()) === 'outOfKey';
  useRedraw(useGraphStore.subscribe, () => {
    const grip = pulledGrip();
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
        className={`h-3.5 w-3.5 rounded-full border-[1.5px] border-chosen ${outOfKey ? 'bg-off-key' : 'bg-key'}`}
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

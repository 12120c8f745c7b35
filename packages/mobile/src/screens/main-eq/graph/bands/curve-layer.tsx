import {
  createCurveDrawer,
  drawsStems,
  dynamicsHeights,
  findBand,
  gainChangePath,
  isSoloed,
  rangePath,
  toUnits,
  selectionPath,
  type ByKey,
  type ChannelDrawing,
  type MeterReading,
} from '@musical-eq/core';
import { memo, useImperativeHandle, useMemo, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { useSetterRef, type DirectProps } from '../../../../components/direct/direct';
import { DirectPath } from '../../../../components/direct/direct-path';
import { useRedraw } from '../../../../hooks/use-redraw';
import { anyOf } from '../../../../services/frame-loop';
import { yielding } from '../../../../services/frame-throttle';
import {
  heardState,
  onHeardChange,
  onSoundingScale,
  useHeard,
} from '../../../../stores/listening/heard-state';
import { useHostStore } from '../../../../stores/player/host-store';
import { useListeningStore } from '../../../../stores/listening/listening-store';
import { useMeterStore } from '../../../../stores/listening/meter-store';
import { useGraphStore } from '../../../../stores/view/graph-store';
import { primaryIndex } from '../../../../stores/view/selected-bands';
import { currentSelection, useViewStore } from '../../../../stores/view/view-store';
import { usePalette } from '../../../../theme/theme';
import { curveScene, onDrawnView } from '../drawn-view';
import { KeyPaths } from '../keyboard/key-paths';
import { Layer } from '../layer';
import { useMotion, usePixels } from '../motion';
import type { PlotProps } from '../use-plot';
import { ToothTips } from './tooth-tips';
import { useCrop } from './use-crop';

interface ChannelProps extends DirectProps<ChannelDrawing> {
  channel: 'mid' | 'side';
  stems: boolean;
  opacity: number;
}

function ChannelCurve({ ref, channel, stems, opacity }: ChannelProps) {
  const palette = usePalette();
  const [line, inKey, outOfKey] = [
    useSetterRef<string>(),
    useSetterRef<string>(),
    useSetterRef<string>(),
  ];
  const [teeth, offChord] = [useSetterRef<ByKey>(), useSetterRef<string>()];
  useImperativeHandle(
    ref,
    () => (paths: ChannelDrawing) => {
      teeth.current?.(paths);
      offChord.current?.(paths.offChord);
      inKey.current?.(paths.inKeyEnvelope);
      outOfKey.current?.(paths.outOfKeyEnvelope);
      line.current?.(paths.line);
    },
    [teeth, offChord, inKey, outOfKey, line],
  );
  const isSide = channel === 'side';
  const prefix = isSide ? 'side-' : '';
  const teethOpacity = opacity * (stems ? 1 : 0.62) * (isSide ? 0.65 : 1);
  const stroke = (color: string, width: number, strength = 1) =>
    ({
      fill: 'none',
      stroke: color,
      strokeWidth: toUnits(width),
      strokeOpacity: opacity * strength,
      strokeLinejoin: 'bevel',
    }) as const;
  return (
    <>
      <KeyPaths ref={teeth} name={`${prefix}teeth`} opacity={teethOpacity} />
      <DirectPath
        ref={offChord}
        testID={`${prefix}teeth-offChord`}
        fill={palette['key-fill']}
        fillOpacity={0.6 * teethOpacity}
      />
      <DirectPath
        ref={inKey}
        testID={`${prefix}in-key-envelope`}
        {...stroke(isSide ? palette.side : palette['key-fill'], 1, 0.8)}
      />
      <DirectPath
        ref={outOfKey}
        {...stroke(isSide ? palette.side : palette['off-key-fill'], 1, 0.7)}
      />
      <DirectPath
        ref={line}
        testID={isSide ? 'side-curve' : 'response-curve'}
        {...stroke(isSide ? palette.side : palette.chosen, stems ? 2 : 1.5)}
      />
    </>
  );
}

type GainChanges = Pick<MeterReading, 'gainChangeDb' | 'noteChangesDb'>;

const AT_REST: GainChanges = { gainChangeDb: [] };

/** A band with Each note reports its largest change, which can stay while its other notes move. */
const hasMoved = (now: GainChanges, before: GainChanges) =>
  !shallow(now.gainChangeDb, before.gainChangeDb) ||
  (now.noteChangesDb !== undefined && now.gainChangeDb.some((db) => db !== 0));

const onGainChanges = yielding((changed) =>
  useMeterStore.subscribe((now, before) => hasMoved(now, before) && changed()),
);

/** All that the paths depend on, beside the state. */
const onSceneChange = anyOf(
  onDrawnView,
  useListeningStore.subscribe,
  useViewStore.subscribe,
  useHostStore.subscribe,
);
const onChange = anyOf(onHeardChange, onSoundingScale, onGainChanges, onSceneChange);
const onShapeChange = anyOf(yielding(onHeardChange), onSceneChange);

const SHAPE_PIXELS = 50_000;

/** It is faint, so it gets few pixels, and on a slow device it gives way to the curve. */
export const SelectionShape = memo(function SelectionShape({ plot }: PlotProps) {
  const shape = useSetterRef<string>();
  useRedraw(onShapeChange, () =>
    shape.current?.(selectionPath(curveScene(), currentSelection().indices)),
  );
  return (
    <Layer {...plot} pixels={SHAPE_PIXELS}>
      <DirectPath ref={shape} testID="band-shape" fill={usePalette().ink} fillOpacity={0.06} />
    </Layer>
  );
});

/** A zoomed comb is mostly steep edges, which cost by the row. */
const COMB_ASPECT = 1.8;

export const CurveLayer = memo(function CurveLayer({ plot }: PlotProps) {
  const palette = usePalette();
  const dimmed = useHeard((state) => state.bypass || state.bands.some(isSoloed));
  const motion = useMotion();
  const pixels = usePixels('curve');
  const pullable = useGraphStore((graph) => graph.zoomLayout && !graph.selecting);
  const [draw] = useState(createCurveDrawer);
  const [mid, side] = [useSetterRef<ChannelDrawing>(), useSetterRef<ChannelDrawing>()];
  const [range, gainChanges] = [useSetterRef<string>(), useSetterRef<string>()];
  // The music moves the curve within bounds, so its pixels go to the rows that it uses.
  const crop = useCrop(
    plot,
    useMemo(() => [motion, plot], [motion, plot]),
  );

  useRedraw(onChange, () => {
    const scene = curveScene();
    const { gainChangeDb, noteChangesDb }: GainChanges = heardState().bypass
      ? AT_REST
      : useMeterStore.getState();
    const paths = draw({ ...scene, gainChangeDb, noteChangesDb });
    const selected = findBand(heardState(), primaryIndex());
    side.current?.(paths.side);
    mid.current?.(paths.mid);
    range.current?.(rangePath(scene.plot, selected));
    gainChanges.current?.(gainChangePath(scene.plot, scene.bands, gainChangeDb));
    if (motion === 'music')
      crop.include([...paths.heights(), ...dynamicsHeights(scene.plot, scene.bands)]);
  });

  const paint = { stems: drawsStems(plot), opacity: dimmed ? 0.3 : 1 };
  return (
    <Layer
      {...plot}
      testID="curve-layer"
      pixels={pixels}
      rows={crop.rows}
      aspect={paint.stems ? 1 : COMB_ASPECT}
    >
      <DirectPath ref={range} fill="none" stroke={palette.fine} strokeWidth={toUnits(1)} />
      <DirectPath ref={gainChanges} testID="gain-changes" fill={palette.fine} />
      <ChannelCurve ref={side} channel="side" {...paint} />
      <ChannelCurve ref={mid} channel="mid" {...paint} />
      {pullable && motion !== 'edit' && <ToothTips />}
    </Layer>
  );
});

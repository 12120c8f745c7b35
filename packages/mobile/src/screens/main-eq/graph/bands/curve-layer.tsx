import {
  createCurveDrawer,
  drawsStems,
  findBand,
  gainChangePath,
  isSoloed,
  rangePath,
  toUnits,
  selectionPath,
  type ByKey,
  type ChannelDrawing,
} from '@musical-eq/core';
import { memo, useImperativeHandle, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { useLive, type LiveProps } from '../../../../components/live/live';
import { LivePath } from '../../../../components/live/live-path';
import { useRedraw } from '../../../../hooks/use-redraw';
import { anyOf } from '../../../../services/frame-loop';
import { yielding } from '../../../../services/frame-throttle';
import { heardState, onHeardChange, useHeard } from '../../../../stores/listening/heard-state';
import { useHostStore } from '../../../../stores/player/host-store';
import { useListeningStore } from '../../../../stores/listening/listening-store';
import { useMeterStore } from '../../../../stores/listening/meter-store';
import { primaryIndex } from '../../../../stores/view/selected-bands';
import { currentSelection, useViewStore } from '../../../../stores/view/view-store';
import { usePalette } from '../../../../theme/theme';
import { curveScene, onDrawnView } from '../drawn-view';
import { KeyPaths } from '../keyboard/key-paths';
import { Layer } from '../layer';
import { useDragging, type PlotProps } from '../use-plot';

/** The pixels that the curve gets while a finger moves it. */
const MOVING_PIXELS = 550_000;

interface ChannelProps extends LiveProps<ChannelDrawing> {
  channel: 'mid' | 'side';
  stems: boolean;
  opacity: number;
}

function ChannelCurve({ ref, channel, stems, opacity }: ChannelProps) {
  const palette = usePalette();
  const [line, inKey, outOfKey] = [useLive<string>(), useLive<string>(), useLive<string>()];
  const teeth = useLive<ByKey>();
  useImperativeHandle(
    ref,
    () => (paths: ChannelDrawing) => {
      teeth.current?.(paths);
      inKey.current?.(paths.inKeyEnvelope);
      outOfKey.current?.(paths.outOfKeyEnvelope);
      line.current?.(paths.line);
    },
    [teeth, inKey, outOfKey, line],
  );
  const isSide = channel === 'side';
  const prefix = isSide ? 'side-' : '';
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
      <KeyPaths
        ref={teeth}
        name={`${prefix}teeth`}
        opacity={opacity * (stems ? 1 : 0.62) * (isSide ? 0.65 : 1)}
      />
      <LivePath
        ref={inKey}
        testID={`${prefix}in-key-envelope`}
        {...stroke(isSide ? palette.side : palette['key-fill'], 1, 0.8)}
      />
      <LivePath
        ref={outOfKey}
        {...stroke(isSide ? palette.side : palette['off-key-fill'], 1, 0.7)}
      />
      <LivePath
        ref={line}
        testID={isSide ? 'side-curve' : 'response-curve'}
        {...stroke(isSide ? palette.side : palette.chosen, stems ? 2 : 1.5)}
      />
    </>
  );
}

const onGainChanges = yielding((changed) =>
  useMeterStore.subscribe(
    (meters, before) => shallow(meters.gainChangeDb, before.gainChangeDb) || changed(),
  ),
);

/** All that the paths depend on, beside the state. */
const onSceneChange = anyOf(
  onDrawnView,
  useListeningStore.subscribe,
  useViewStore.subscribe,
  useHostStore.subscribe,
);
const onChange = anyOf(onHeardChange, onGainChanges, onSceneChange);
const onShapeChange = anyOf(yielding(onHeardChange), onSceneChange);

/** It is faint, so on a slow device it gives way to the curve. */
function SelectionShape() {
  const shape = useLive<string>();
  useRedraw(onShapeChange, () =>
    shape.current?.(selectionPath(curveScene(), currentSelection().indices)),
  );
  return <LivePath ref={shape} testID="band-shape" fill={usePalette().ink} fillOpacity={0.06} />;
}

export const CurveLayer = memo(function CurveLayer({ plot }: PlotProps) {
  const palette = usePalette();
  const dimmed = useHeard((state) => state.bypass || state.bands.some(isSoloed));
  const moving = useDragging();
  const [draw] = useState(createCurveDrawer);
  const [mid, side] = [useLive<ChannelDrawing>(), useLive<ChannelDrawing>()];
  const [range, gainChanges] = [useLive<string>(), useLive<string>()];

  useRedraw(onChange, () => {
    const scene = curveScene();
    const gainChangeDb = heardState().bypass ? [] : useMeterStore.getState().gainChangeDb;
    const paths = draw({ ...scene, gainChangeDb });
    side.current?.(paths.side);
    mid.current?.(paths.mid);
    range.current?.(rangePath(scene.plot, findBand(heardState(), primaryIndex())));
    gainChanges.current?.(gainChangePath(scene.plot, scene.bands, gainChangeDb));
  });

  const paint = { stems: drawsStems(plot), opacity: dimmed ? 0.3 : 1 };
  return (
    <Layer {...plot} testID="curve-layer" pixels={moving ? MOVING_PIXELS : Infinity}>
      <SelectionShape />
      <LivePath ref={range} fill="none" stroke={palette.fine} strokeWidth={toUnits(1)} />
      <LivePath ref={gainChanges} testID="gain-changes" fill={palette.fine} />
      <ChannelCurve ref={side} channel="side" {...paint} />
      <ChannelCurve ref={mid} channel="mid" {...paint} />
    </Layer>
  );
});

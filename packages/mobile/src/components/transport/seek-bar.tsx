import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlayerStore } from '../../stores/player/player-store';
import { useSongStore } from '../../stores/song/song-store';
import { TOUCH } from '../../theme/theme';
import { Label } from '../label';
import { KeySections } from './key-sections';
import { LoopHandles, type LoopEdge } from './loop-handles';
import { Playhead } from './playhead';
import { SectionBorders } from './section-borders';
import { SeekSurface } from './seek-surface';
import { xOfSec, type TimeAxis } from './time-axis';
import { TimeFlag } from './time-flag';
import { Waveform } from './waveform';

/** On a narrower bar the loop's handles would leave too little room to seek. */
const WIDTH_FOR_HANDLES = 400;

interface SeekBarProps {
  /** Adds knobs above for the key changes, and hangs the loop's handles below. Leave room for both. */
  editable?: boolean;
}

function TrackView({ axis, editable = false }: SeekBarProps & { axis: TimeAxis }) {
  const loops = useSongStore((song) => song.loop);
  const region = useSongStore((song) => song.loopRegion);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const [draggedEdge, setDraggedEdge] = useState<LoopEdge | null>(null);

  const bounds = region ?? { startSec: 0, endSec: axis.durationSec };
  const dragged = draggedEdge && draggedSec !== null && { ...bounds, [draggedEdge]: draggedSec };
  const loop = dragged || (loops ? region : null);
  return (
    <>
      <View pointerEvents="none" className="absolute inset-x-0 bottom-2 top-3">
        <Waveform axis={axis} loop={loop} />
        {loop &&
          [loop.startSec, loop.endSec].map((atSec, at) => (
            <View
              key={at}
              className="absolute inset-y-0 -ml-px w-0.5 rounded-full bg-chosen"
              style={{ left: xOfSec(axis, atSec) }}
            />
          ))}
        <Playhead axis={axis} />
      </View>
      <KeySections axis={axis} />
      <SeekSurface axis={axis} onPreview={setDraggedSec}>
        {editable && <SectionBorders axis={axis} onPreview={setDraggedSec} />}
        {(editable || (loop && axis.width >= WIDTH_FOR_HANDLES)) && (
          <LoopHandles
            axis={axis}
            region={bounds}
            shown={dragged || bounds}
            hanging={editable}
            onPreview={(edge, atSec) => {
              setDraggedEdge(atSec === null ? null : edge);
              setDraggedSec(atSec);
            }}
          />
        )}
      </SeekSurface>
      {draggedSec !== null && <TimeFlag axis={axis} atSec={draggedSec} />}
    </>
  );
}

/** The track's waveform, with its key sections, loop region and playhead. It fills its parent. */
export function SeekBar({ editable }: SeekBarProps) {
  const { t } = useTranslation('seek');
  const live = usePlayerStore((player) => player.live);
  const durationSec = usePlayerStore(({ track }) => track.durationSec);
  // Another song gets a new view, which ends any drag on the last one.
  const songId = useSongStore((song) => song.id);
  const [width, setWidth] = useState(0);
  const axis = useMemo(() => ({ width, durationSec }), [width, durationSec]);
  return (
    <View
      className="flex-1 justify-center self-stretch"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {live
        ? width >= 2 * TOUCH && (
            <Label size="axis" tone="muted" className="text-center">
              {t('live')}
            </Label>
          )
        : width >= TOUCH &&
          durationSec > 0 && <TrackView key={songId} axis={axis} editable={editable} />}
    </View>
  );
}

import { formatClock } from '@musical-eq/core';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { onPlayhead, playheadSec } from '../../services/audio/frames';
import { yielding } from '../../services/pace';
import { seekTo, usePlayerStore } from '../../stores/player-store';
import { Slider } from '../slider';
import { THUMB } from '../slider-track';
import { useWholeSeconds } from './clock';
import { TimelineMarks } from './timeline-marks';

const TAP_SLOP = 5;
/** The thumb moves when the playhead has gone this much of the track: less would not show. */
const VISIBLE_FRACTION = 1 / 1000;

/** A tap jumps there. A drag moves the thumb from where it is, and seeks when it ends. */
export function Scrubber() {
  const { t } = useTranslation('player');
  const durationSec = usePlayerStore(({ track }) => track.durationSec);
  const seconds = useWholeSeconds();
  const thumbSec = useSharedValue(playheadSec());
  /** Where a drag has the thumb, and null when there is none. */
  const draggedSec = useRef<number | null>(null);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    let shownSec = playheadSec();
    thumbSec.set(shownSec);
    return yielding(onPlayhead)(() => {
      const positionSec = playheadSec();
      if (draggedSec.current !== null) return;
      if (Math.abs(positionSec - shownSec) < durationSec * VISIBLE_FRACTION) return;
      thumbSec.set((shownSec = positionSec));
    });
  }, [durationSec, thumbSec]);

  const range = useMemo(
    () => ({ min: 0, max: durationSec, step: durationSec < 60 ? 1 : 5 }),
    [durationSec],
  );
  const tap = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .maxDistance(TAP_SLOP)
        .onStart(({ x }) => seekTo(((x - THUMB / 2) / (width - THUMB)) * durationSec)),
    [width, durationSec],
  );

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        collapsable={false}
        style={{ flex: 1 }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Slider
          label={t('seek')}
          value={seconds}
          valueText={formatClock(seconds)}
          liveValue={thumbSec}
          range={range}
          marks={durationSec > 0 && <TimelineMarks durationSec={durationSec} />}
          onBegin={() => (draggedSec.current = playheadSec())}
          onChange={(positionSec) =>
            draggedSec.current === null
              ? seekTo(positionSec)
              : thumbSec.set((draggedSec.current = positionSec))
          }
          onEnd={() => {
            const positionSec = draggedSec.current;
            draggedSec.current = null;
            if (positionSec !== null) seekTo(positionSec);
          }}
        />
      </View>
    </GestureDetector>
  );
}

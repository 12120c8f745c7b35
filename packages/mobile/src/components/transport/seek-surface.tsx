import { formatClock } from '@musical-eq/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { onPlayhead } from '../../services/audio/frames';
import type { ChangeSource } from '../../services/frame-loop';
import { watchingFrames } from '../../services/frame-throttle';
import { seekTo } from '../../stores/player/player-store';
import { adjustableProps } from '../adjustable';
import { useWholeSeconds } from './clock';
import { secAt, type TimeAxis } from './time-axis';

/** Only a screen reader needs the position, and a render would make a frame of a drag late. */
const onPlayheadAtRest: ChangeSource = (changed) =>
  onPlayhead(() => watchingFrames.getState() || changed());

const TAP_SLOP = 5;
const SCROLL_SLOP = 10;

interface SeekSurfaceProps {
  axis: TimeAxis;
  /** The time under a dragging finger, and null when it lifts. */
  onPreview: (atSec: number | null) => void;
  /** Markers. They take the drags that begin on them, but a tap there still seeks. */
  children: ReactNode;
}

/** Seeks to where a finger taps, or to where it lifts after a drag. */
export function SeekSurface({ axis, onPreview, children }: SeekSurfaceProps) {
  const { t } = useTranslation('seek');
  const seconds = useWholeSeconds(onPlayheadAtRest);
  const { tap, drag } = useMemo(() => {
    const seek = ({ x }: { x: number }, completed: boolean) => {
      if (completed) seekTo(secAt(axis, x));
    };
    const preview = ({ x }: { x: number }) => onPreview(secAt(axis, x));
    return {
      tap: Gesture.Tap().runOnJS(true).maxDuration(10_000).maxDistance(TAP_SLOP).onEnd(seek),
      drag: Gesture.Pan()
        .runOnJS(true)
        .maxPointers(1)
        .activeOffsetX([-TAP_SLOP, TAP_SLOP])
        .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP])
        .onStart(preview)
        .onUpdate(preview)
        .onEnd(seek)
        .onFinalize(() => onPreview(null)),
    };
  }, [axis, onPreview]);

  const slider = adjustableProps({
    label: t('position'),
    value: seconds,
    valueText: formatClock(seconds),
    range: { min: 0, max: axis.durationSec, step: axis.durationSec < 60 ? 1 : 5 },
    onChange: seekTo,
  });
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View collapsable={false} className="absolute inset-0">
        <GestureDetector gesture={drag} touchAction="pan-y">
          <View collapsable={false} className="flex-1 web:cursor-pointer" {...slider} />
        </GestureDetector>
        {children}
      </View>
    </GestureDetector>
  );
}

import { clampTo, formatValue, type Range } from '@musical-eq/core';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { currentSong } from '../../stores/song/song-store';
import { adjustableProps } from '../adjustable';
import { useSidewaysDrag } from '../use-sideways-drag';
import type { TimeAxis } from './time-axis';

interface TimeMarkerProps {
  label: string;
  axis: TimeAxis;
  atSec: number;
  range: Range;
  /** The left edge of its 44-point target. */
  left: number;
  /** Places the target up and down. */
  className: string;
  /** Where a drag has it, and null when the drag ends. */
  onPreview: (atSec: number | null) => void;
  onChange: (atSec: number) => void;
  children?: ReactNode;
}

/** A time on the track that a finger drags, or a screen reader steps. A drag counts when it ends. */
export function TimeMarker(props: TimeMarkerProps) {
  const { label, axis, atSec, range, left, className, onPreview, onChange, children } = props;
  const draggedSec = useRef(atSec);
  const draggedSong = useRef<string>(undefined);
  const { gesture } = useSidewaysDrag({
    onBegin() {
      draggedSong.current = currentSong().id;
      onPreview((draggedSec.current = atSec));
    },
    onMove(distance) {
      draggedSec.current = clampTo(atSec + (distance / axis.width) * axis.durationSec, range);
      onPreview(draggedSec.current);
    },
    onEnd() {
      onPreview(null);
      const sameSong = draggedSong.current === currentSong().id;
      if (sameSong && draggedSec.current !== atSec) onChange(draggedSec.current);
    },
  });
  const valueText = formatValue(atSec, 'clock');
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        className={`absolute h-touch w-touch web:cursor-ew-resize ${className}`}
        style={{ left }}
        {...adjustableProps({
          label,
          value: atSec,
          valueText,
          range: { ...range, step: 0.25 },
          onChange,
        })}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

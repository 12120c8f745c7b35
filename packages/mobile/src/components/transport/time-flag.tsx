import { clamp, formatValue } from '@musical-eq/core';
import { View } from 'react-native';
import { Label, TextGrowth } from '../label';
import { xOfSec, type TimeAxis } from './time-axis';

const WIDTH = 72;

/** The time under a finger, above where the finger hides it. */
export function TimeFlag({ axis, atSec }: { axis: TimeAxis; atSec: number }) {
  const x = xOfSec(axis, atSec);
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <View className="absolute -top-2 bottom-0 w-px bg-chosen" style={{ left: x }} />
      <View
        className="absolute -top-9 h-7 items-center justify-center rounded-lg border border-track bg-raised"
        style={{ width: WIDTH, left: clamp(x - WIDTH / 2, 0, axis.width - WIDTH) }}
      >
        <TextGrowth value={1.2}>
          <Label testID="time-flag" size="value">
            {formatValue(atSec, 'clock')}
          </Label>
        </TextGrowth>
      </View>
    </View>
  );
}

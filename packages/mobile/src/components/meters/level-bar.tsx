import { View } from 'react-native';
import type { MeterStage } from '../../services/audio/meter-model';
import { levelFraction, MeterFill } from './meter-parts';

interface LevelBarProps {
  stage: MeterStage;
  /** Left is 0. */
  channel: 0 | 1;
  /** Sets the height. */
  className?: string;
}

/** One channel's level from −60 to 0 dB: RMS solid, and the peak paler beyond it. */
export function LevelBar({ stage, channel, className = 'h-1' }: LevelBarProps) {
  return (
    <View
      aria-hidden
      testID={`level-${stage}-${channel}`}
      className={`overflow-hidden rounded-full bg-track ${className}`}
    >
      <MeterFill
        read={(meters) => levelFraction(meters[stage].peaks[channel].barDb)}
        opacity={0.45}
      />
      <MeterFill read={(meters) => levelFraction(meters[stage].rmsDb[channel])} />
    </View>
  );
}

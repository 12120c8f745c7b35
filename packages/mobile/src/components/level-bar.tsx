import { useCallback } from 'react';
import { View } from 'react-native';
import { METER_FLOOR_DB, onLevel, type MeterStage } from '../stores/ballistics';
import { yieldToFinger } from '../services/pace';
import { usePalette } from '../theme/theme';
import { SlidingView } from './live/sliding-view';

interface LevelBarProps {
  stage: MeterStage;
  /** Left is 0. */
  side: 0 | 1;
  /** Sets the height. */
  className?: string;
}

function LevelFill({ stage, side, kind }: LevelBarProps & { kind: 'peakDb' | 'rmsDb' }) {
  const follow = useCallback(
    (slideTo: (fraction: number) => void) => {
      let fraction = 0;
      const show = () => slideTo(fraction);
      return onLevel(stage, side, kind, (levelDb) => {
        fraction = Math.min(1, 1 - levelDb / METER_FLOOR_DB);
        yieldToFinger(show);
      });
    },
    [stage, side, kind],
  );
  const style = { backgroundColor: usePalette().fine, opacity: kind === 'peakDb' ? 0.45 : 1 };
  return <SlidingView follow={follow} style={style} />;
}

/** One side's level from −60 to 0 dB: RMS solid, and the peak paler beyond it. */
export function LevelBar({ className = 'h-1', ...meter }: LevelBarProps) {
  return (
    <View
      aria-hidden
      testID={`level-${meter.stage}-${meter.side}`}
      className={`overflow-hidden rounded-full bg-track ${className}`}
    >
      <LevelFill {...meter} kind="peakDb" />
      <LevelFill {...meter} kind="rmsDb" />
    </View>
  );
}

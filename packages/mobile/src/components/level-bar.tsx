import { useCallback } from 'react';
import { View } from 'react-native';
import { METER_FLOOR_DB, onLevel, type MeterStage } from '../services/audio/ballistics';
import { usePalette } from '../theme/theme';
import { SlidingView } from './sliding-view';

interface LevelBarProps {
  stage: MeterStage;
  /** Left is 0. */
  side: 0 | 1;
  /** Sets the height. */
  className?: string;
}

function LevelFill({ stage, side, kind }: LevelBarProps & { kind: 'peakDb' | 'rmsDb' }) {
  const follow = useCallback(
    (slideTo: (fraction: number) => void) =>
      onLevel(stage, side, kind, (levelDb) => slideTo(Math.min(1, 1 - levelDb / METER_FLOOR_DB))),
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

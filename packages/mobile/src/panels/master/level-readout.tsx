import { formatSigned } from '@musical-eq/core';
import { useCallback } from 'react';
import { METER_FLOOR_DB, onLevel, type MeterStage } from '../../stores/ballistics';
import { MeterText } from '../../components/live/meter-text';

export const READOUT_WIDTH = 42;
const PEAK_HOLD_MS = 1000;

interface LevelReadoutProps {
  stage: MeterStage;
  side: 0 | 1;
  kind: 'peakDb' | 'rmsDb';
}

const levelText = (levelDb: number) =>
  levelDb > METER_FLOOR_DB ? formatSigned(levelDb, 1) : `<${formatSigned(METER_FLOOR_DB)}`;

/** A level in dB. A peak stays long enough to be read. */
export function LevelReadout({ stage, side, kind }: LevelReadoutProps) {
  const follow = useCallback(
    (show: (text: string) => void) => {
      let shownDb = METER_FLOOR_DB;
      let holdUntilMs = 0;
      show(levelText(shownDb));
      return onLevel(stage, side, kind, (levelDb) => {
        const nowMs = performance.now();
        if (kind === 'peakDb' && levelDb > shownDb) holdUntilMs = nowMs + PEAK_HOLD_MS;
        else if (nowMs < holdUntilMs && levelDb > METER_FLOOR_DB) return;
        show(levelText((shownDb = levelDb)));
      });
    },
    [stage, side, kind],
  );
  return <MeterText follow={follow} width={READOUT_WIDTH} testID={`${stage}-${kind}-${side}`} />;
}

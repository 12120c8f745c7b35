import { estimateBandLevelDb, findBand, updateDynamics, type Band } from '@musical-eq/core';
import { loudLevelDb, METER_FLOOR_DB } from '../../services/audio/meter-model';
import { inputSummary, useAnalysisStore } from '../analysis/analysis-store';
import { editEq } from './eq-actions';
import { heardState } from '../listening/heard-state';
import { useMeterStore } from '../listening/meter-store';

/** At the default ratio of 2:1, the band's loud moments are then turned down by 3 dB. */
const THRESHOLD_UNDER_LEVEL_DB = 6;

/** Measured while there is sound, and otherwise estimated from the song. */
function levelDbOf(band: Band): number | null {
  const meter = useMeterStore.getState().band;
  const measuredDb = meter?.index === band.index && band.enabled ? loudLevelDb(meter) : null;
  const summary = inputSummary(useAnalysisStore.getState());
  return measuredDb ?? (summary && estimateBandLevelDb(heardState(), band, summary.spectrum));
}

/** New dynamics get a threshold that makes them act at once. A band's own settings are kept. */
export const setDynamicsEnabled = (index: number, enabled: boolean) =>
  editEq((eq) => {
    const band = findBand(eq, index);
    const levelDb = enabled && band && !band.dynamics ? levelDbOf(band) : null;
    if (levelDb === null || levelDb <= METER_FLOOR_DB)
      return updateDynamics(eq, index, { enabled });
    const thresholdDb = Math.round(levelDb - THRESHOLD_UNDER_LEVEL_DB);
    return updateDynamics(eq, index, { enabled, thresholdDb });
  });

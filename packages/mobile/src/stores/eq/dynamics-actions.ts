import {
  defaultState,
  estimateBandLevelDb,
  estimateNoteLevelDb,
  findBand,
  LIMITS,
  movesEachNote,
  thresholdUnder,
  updateDynamics,
  type Band,
  type Dynamics,
  type Eq,
} from '@musical-eq/core';
import { loudLevelDb } from '../../services/audio/meter-model';
import { inputSummary, useAnalysisStore } from '../analysis/analysis-store';
import { editEq } from './eq-actions';
import { heardState } from '../listening/heard-state';
import { useMeterStore } from '../listening/meter-store';

/** Measured while there is sound, and otherwise estimated from the song or the second track. */
function levelDbOf(band: Band): number | null {
  const eachNote = movesEachNote(band);
  const analysis = useAnalysisStore.getState();
  const meter = useMeterStore.getState().band;
  const hasSidechain = analysis.second !== null || meter?.isSidechain === true;
  const isSidechain = hasSidechain && band.dynamics?.source === 'sidechain';
  const isMetered =
    meter?.index === band.index && meter.isSidechain === isSidechain && band.enabled;
  const measuredDb = isMetered ? loudLevelDb(meter, eachNote) : null;
  const summary = isSidechain ? analysis.second?.summary : inputSummary(analysis);
  if (measuredDb !== null || !summary) return measuredDb;
  const estimate = eachNote ? estimateNoteLevelDb : estimateBandLevelDb;
  // A sidechain is heard whole, and passes no gain or band first.
  return isSidechain
    ? estimate(defaultState(), { ...band, channel: 'stereo' }, summary.spectrum)
    : estimate(heardState(), band, summary.spectrum);
}

/** Moves a band's threshold to where its dynamics act at once, if its level is known. */
function withFittedThreshold(eq: Eq, index: number): Eq {
  const band = findBand(eq, index);
  const levelDb = band ? levelDbOf(band) : null;
  if (!band || levelDb === null || levelDb <= LIMITS.thresholdDb.min) return eq;
  return updateDynamics(eq, index, { thresholdDb: thresholdUnder(levelDb, movesEachNote(band)) });
}

export const fitThreshold = (index: number) => editEq((eq) => withFittedThreshold(eq, index));

/** New dynamics get a threshold that makes them act at once. A band's own settings are kept. */
export const setDynamicsEnabled = (index: number, enabled: boolean) =>
  editEq((eq) => {
    const edited = updateDynamics(eq, index, { enabled });
    return enabled && !findBand(eq, index)?.dynamics ? withFittedThreshold(edited, index) : edited;
  });

/** One note is far quieter than the band's whole region, so the threshold is fitted again. */
export const setEachNote = (index: number, eachNote: boolean) =>
  editEq((eq) => withFittedThreshold(updateDynamics(eq, index, { eachNote }), index));

/** With Each note, the threshold is fitted again if the band now hears another track. */
export const setDynamicsSource = (index: number, source: Dynamics['source']) =>
  editEq((eq) => {
    const edited = updateDynamics(eq, index, { source });
    const band = findBand(eq, index);
    const hearsAnother = edited !== eq && useAnalysisStore.getState().second !== null;
    return hearsAnother && band && movesEachNote(band)
      ? withFittedThreshold(edited, index)
      : edited;
  });

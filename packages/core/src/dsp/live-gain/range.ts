import type { MasterSettings } from '../../state';

/** A curve that leaves almost nothing is not brought all the way back up. */
export const AUTO_GAIN_RANGE_DB = { min: -60, max: 48 };

/** The gain that the user has set. Auto gain leaves it in. */
export const masterGainDb = ({ inputGainDb, outputGainDb }: MasterSettings): number =>
  inputGainDb + outputGainDb;

import { STATE_VERSION } from './limits';
import type { Band, Keys, PluginState } from './types';

/** The part of a state that presets and A/B swap. None of its bands is soloed. */
export type Eq = Pick<PluginState, 'bands' | 'master'>;

/** The ways of listening that a `PluginState` holds. */
export interface Listening {
  bypass: boolean;
  /** The indices of the soloed bands. */
  soloed: readonly number[];
}

export interface StateParts {
  eq: Eq;
  keys: Keys;
  listening: Listening;
}

export const PLAIN_LISTENING: Listening = { bypass: false, soloed: [] };

/** Curves are cached by band object, so a soloed band must be the same object each time. */
const soloedCopies = new WeakMap<Band, Band>();

function soloedCopy(band: Band): Band {
  const copy = soloedCopies.get(band) ?? { ...band, solo: true };
  soloedCopies.set(band, copy);
  return copy;
}

export function composeState({ eq, keys, listening }: StateParts): PluginState {
  const { bypass, soloed } = listening;
  const withSolo = (band: Band) => (soloed.includes(band.index) ? soloedCopy(band) : band);
  return {
    version: STATE_VERSION,
    bands: soloed.length > 0 ? eq.bands.map(withSolo) : eq.bands,
    scaleSlots: keys.scaleSlots,
    activeSlot: keys.activeSlot,
    master: eq.master,
    bypass,
  };
}

export function splitState(state: PluginState): StateParts {
  const { bands, master, scaleSlots, activeSlot, bypass } = state;
  return {
    eq: { bands: bands.map((band) => (band.solo ? { ...band, solo: false } : band)), master },
    keys: { scaleSlots, activeSlot },
    listening: { bypass, soloed: bands.filter(({ solo }) => solo).map(({ index }) => index) },
  };
}

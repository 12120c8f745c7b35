import { noteAmount } from '../../music';
import {
  activeScale,
  defaultBand,
  defaultDynamics,
  isHarmonic,
  isResonator,
  MAX_BANDS,
  NO_CHORD,
} from '../../state';
import type { Band, PluginState, Scale } from '../../state';

/** All that decides one filter. The scale matters only to harmonic bands. */
export interface Setting {
  readonly band: Band;
  readonly scale: Scale;
}

/** The filters of a state. Nothing in it is shared with that state, which its owner may change. */
export interface Plan {
  /** By band index; null where nothing sounds. */
  bands: (Setting | null)[];
  solos: (Setting | null)[];
  /** What the keyboard can play, even when the scale has no notes. */
  resonators: (Setting | null)[];
  /** The crossover's filters for the mid and the side. */
  bassMono: (Setting | null)[];
}

export const hasEmptyScale = ({ band, scale }: Setting): boolean =>
  isHarmonic(band.type) && !scale.notes.includes(true);

export function planOf(state: PluginState, chord = NO_CHORD): Plan {
  const active = activeScale(state);
  const scale = {
    ...active,
    notes: [...active.notes],
    noteAmounts: active.notes.map((_, note) => noteAmount(active, note)),
  };
  const chordScale = chord.length > 0 ? { ...scale, chord } : scale;
  const settings = new Array<Setting | null>(MAX_BANDS).fill(null);
  for (const band of state.bands) {
    if (!band.enabled) continue;
    // A state built by hand may repeat an index.
    const place = settings[band.index] === null ? band.index : settings.indexOf(null);
    if (place < 0) throw new RangeError(`Maximum ${MAX_BANDS} bands`);
    // Laid over the defaults, every copy has its fields in one order, which keeps compiled code valid.
    const dynamics = band.dynamics?.enabled ? { ...defaultDynamics(), ...band.dynamics } : null;
    settings[place] = {
      band: { ...defaultBand(place), ...band, dynamics },
      scale: band.follows === 'chords' ? chordScale : scale,
    };
  }
  const { bassMono, bassMonoHz } = state.master;
  return {
    bands: settings.map((setting) => (setting && !hasEmptyScale(setting) ? setting : null)),
    resonators: settings.map((setting) => (setting && isResonator(setting.band) ? setting : null)),
    solos: settings.map((setting) =>
      setting?.band.solo ? { band: { ...setting.band, dynamics: null }, scale } : null,
    ),
    bassMono: (['mid', 'side'] as const).map((channel) =>
      bassMono ? { band: { ...defaultBand(0), channel, freqHz: bassMonoHz }, scale } : null,
    ),
  };
}

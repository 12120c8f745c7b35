import { CONCERT_A4_HZ, noteAmount } from '../../music';
import { defaultBand, followsChords, isHarmonic, MAX_BANDS, NO_CHORD } from '../../state';
import type { Band, Dynamics, PluginState, Scale } from '../../state';

/** All that decides one filter. The scale matters only to harmonic bands. */
export interface Setting {
  readonly band: Band;
  readonly scale: Scale;
}

export const hasEmptyScale = ({ band, scale }: Setting): boolean =>
  isHarmonic(band.type) && !scale.notes.includes(true);

const NO_NOTES = new Array<boolean>(12).fill(false);
const FULL_AMOUNTS = NO_NOTES.map(() => 1);

/** A setting that is overwritten in place, so that a change of key or chord allocates nothing. */
export class ReusedSetting implements Setting {
  band!: Band;
  readonly scale: Scale = {
    root: 0,
    name: '',
    notes: NO_NOTES,
    noteAmounts: FULL_AMOUNTS,
    tuningA4Hz: CONCERT_A4_HZ,
    chord: NO_CHORD,
  };

  set(band: Band, scale: Scale, chord = scale.chord): this {
    this.band = band;
    this.scale.notes = scale.notes;
    this.scale.noteAmounts = scale.noteAmounts;
    this.scale.tuningA4Hz = scale.tuningA4Hz;
    this.scale.chord = followsChords(band) ? chord : NO_CHORD;
    return this;
  }

  /** Puts every note out of key, which leaves a resonator only its floor. */
  dropNotes(): void {
    this.scale.notes = NO_NOTES;
    this.scale.noteAmounts = FULL_AMOUNTS;
    this.scale.chord = NO_CHORD;
  }
}

/** The filters of a state. Nothing in it is shared with that state, which its owner may change. */
export interface Plan {
  /** By band index; null where no band is enabled. */
  bands: (Band | null)[];
  solos: (Band | null)[];
  /** The crossover's filters for the mid and the side. */
  bassMono: (Band | null)[];
  /** By slot. */
  scales: Scale[];
  activeSlot: number;
}

// Every copy has every field, in one order, which keeps compiled code valid. A spread is far slower.
const copyDynamics = (dynamics: Dynamics): Required<Dynamics> => ({
  enabled: dynamics.enabled,
  thresholdDb: dynamics.thresholdDb,
  ratio: dynamics.ratio,
  attackMs: dynamics.attackMs,
  releaseMs: dynamics.releaseMs,
  source: dynamics.source,
  rangeDb: dynamics.rangeDb,
  eachNote: dynamics.eachNote ?? false,
});

const copyBand = (band: Band): Required<Band> => ({
  id: band.id,
  index: band.index,
  type: band.type,
  freqHz: band.freqHz,
  gainDb: band.gainDb,
  q: band.q,
  slopeDbOct: band.slopeDbOct,
  channel: band.channel,
  enabled: band.enabled,
  solo: band.solo,
  inKeyGainDb: band.inKeyGainDb,
  outKeyGainDb: band.outKeyGainDb,
  harmonicWidthCents: band.harmonicWidthCents,
  dynamics: band.dynamics?.enabled ? copyDynamics(band.dynamics) : null,
  follows: band.follows ?? 'key',
  offChordGainDb: band.offChordGainDb ?? 0,
  keepAttacks: band.keepAttacks ?? false,
  keepTone: band.keepTone ?? false,
});

export function planOf(state: PluginState): Plan {
  const bands = new Array<Band | null>(MAX_BANDS).fill(null);
  for (const band of state.bands) {
    if (!band.enabled) continue;
    // A state built by hand may repeat an index.
    const place = bands[band.index] === null ? band.index : bands.indexOf(null);
    if (place < 0) throw new RangeError(`Maximum ${MAX_BANDS} bands`);
    bands[place] = copyBand(band);
  }
  const { bassMono, bassMonoHz } = state.master;
  return {
    bands,
    solos: bands.map((band) => (band?.solo ? { ...band, dynamics: null } : null)),
    bassMono: (['mid', 'side'] as const).map((channel) =>
      bassMono ? copyBand({ ...defaultBand(0), channel, freqHz: bassMonoHz }) : null,
    ),
    scales: state.scaleSlots.map(({ scale }) => ({
      root: scale.root,
      name: scale.name,
      notes: [...scale.notes],
      noteAmounts: scale.notes.map((_, note) => noteAmount(scale, note)),
      tuningA4Hz: scale.tuningA4Hz,
    })),
    activeSlot: state.activeSlot,
  };
}

/** The settings of those of a plan's bands that sound in this scale. */
export const settingsOf = (bands: (Band | null)[], scale: Scale): Setting[] =>
  bands.flatMap((band) => (band && !hasEmptyScale({ band, scale }) ? [{ band, scale }] : []));

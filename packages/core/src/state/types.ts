export const BAND_TYPES = [
  'bell',
  'lowShelf',
  'highShelf',
  'lowCut',
  'highCut',
  'notch',
  'bandPass',
  'tilt',
  'magicLowShelf',
  'magicHighShelf',
  'harmonicBell',
  'harmonicShelfLow',
  'harmonicShelfHigh',
  'harmonicResonator',
] as const;
export const SLOPES = [6, 12, 24, 48] as const;
export const BAND_CHANNELS = ['stereo', 'mid', 'side'] as const;
export const FOLLOWS = ['key', 'chords'] as const;
export const DYNAMICS_SOURCES = ['self', 'sidechain'] as const;

export type BandType = (typeof BAND_TYPES)[number];
export type Slope = (typeof SLOPES)[number];
export type Channel = (typeof BAND_CHANNELS)[number];

export interface Dynamics {
  enabled: boolean;
  thresholdDb: number;
  /** Above 1 compresses (4 is 4:1), below 1 expands (0.5 is 1:2). */
  ratio: number;
  attackMs: number;
  releaseMs: number;
  source: (typeof DYNAMICS_SOURCES)[number];
  rangeDb: number;
  /** In a harmonic band, every note has its own level and change of gain. Absent means off. */
  eachNote?: boolean;
}

export interface Band {
  id: string;
  /** 0 to 15. A band keeps its index when others are deleted; people see it plus one. */
  index: number;
  type: BandType;
  freqHz: number;
  gainDb: number;
  q: number;
  slopeDbOct: Slope;
  channel: Channel;
  enabled: boolean;
  solo: boolean;
  inKeyGainDb: number;
  outKeyGainDb: number;
  harmonicWidthCents: number;
  dynamics: Dynamics | null;
  /** Whose notes get the in-key gain. Absent means the key's. */
  follows?: (typeof FOLLOWS)[number];
  /** While a chord is followed, the gain of the key's other notes. Absent means 0. */
  offChordGainDb?: number;
  /** Only the sustained part of the sound feeds a harmonic band. Absent means off. */
  keepAttacks?: boolean;
  /** A smooth gain takes back what a harmonic band adds to each octave. Absent means off. */
  keepTone?: boolean;
}

export interface Scale {
  /** Pitch class, C = 0. */
  root: number;
  /** The entry of the scale list that the notes started from. */
  name: string;
  /** Twelve flags; the first is C, whatever the root. */
  notes: boolean[];
  /** Twelve factors on the harmonic bands' gains, 0 to 2, from C. Absent means 1 for every note. */
  noteAmounts?: number[];
  tuningA4Hz: number;
  /** The pitch classes of the chord that sounds, the root first. `withChord` sets it; it is never stored. */
  chord?: readonly number[];
}

export interface ScaleSlot {
  slot: number;
  scale: Scale;
  label: string;
}

export interface Limiter {
  enabled: boolean;
  ceilingDb: number;
}

export interface MasterSettings {
  inputGainDb: number;
  outputGainDb: number;
  inLimiter: Limiter;
  outLimiter: Limiter;
  widthPct: number;
  bassMono: boolean;
  bassMonoHz: number;
  /** Matches the loudness with the bands to that without them. Absent means off. */
  autoGain?: boolean;
}

/** Never changed in place: an edit returns a new state that shares the untouched parts. */
export interface PluginState {
  version: number;
  bands: Band[];
  scaleSlots: ScaleSlot[];
  activeSlot: number;
  master: MasterSettings;
  bypass: boolean;
}

/** The part of a state that belongs to a song: its scale slots, and which of them is heard. */
export type Keys = Pick<PluginState, 'scaleSlots' | 'activeSlot'>;

export interface TimelineChange {
  atSec: number;
  slot: number;
}

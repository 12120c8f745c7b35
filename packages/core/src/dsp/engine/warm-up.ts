import {
  BAND_TYPES,
  BAND_CHANNELS,
  defaultBand,
  defaultDynamics,
  defaultState,
  isHarmonic,
} from '../../state';
import type { BandType, Harmony, PluginState } from '../../state';
import { CombDesign } from '../design/comb-design';
import { PeakSolver } from '../design/peak-solver';
import { createSections } from '../sections';
import { createAudioEngine } from './engine';
import { PERIOD_FRAMES } from './timing';

const PLAIN_TYPES = BAND_TYPES.filter((type) => !isHarmonic(type));
const NARROW_TYPES: BandType[] = ['harmonicBell'];

interface Scene {
  types: BandType[];
  blockCount: number;
  q?: number;
  /** Whether the bands follow chords, with Keep attacks, Keep tone and Each note. */
  hasSwitches?: boolean;
}

/** Small filters come first: the loops that they make hot then run the large ones quickly. */
const SCENES: Scene[] = [
  { types: ['bell', 'bell'], blockCount: 40 },
  ...PLAIN_TYPES.map((type) => ({ types: [type], blockCount: 1 })),
  { types: PLAIN_TYPES, blockCount: 16 },
  ...[12.5, 6.5, 3.5, 1.5].map((q) => ({ types: NARROW_TYPES, blockCount: 2, q })),
  { types: ['harmonicResonator'], blockCount: 32 },
  { types: ['harmonicShelfLow'], blockCount: 32 },
  { types: NARROW_TYPES, blockCount: 64, hasSwitches: true },
];
const HARMONY: Harmony = {
  timeline: [{ atSec: 0.0205, slot: 0 }],
  chords: [0, 5, 7, 2, 4].map((root, i) => ({ atSec: 0.0305 * i, notes: [root, root + 4] })),
};
const BLOCKS_PER_CHANGE = 4;
/** The first blocks of each half of a scene meet cold code, so they are run in pieces this long. */
const COLD_FRAMES = 32;
/** A comb has only the notes under Nyquist: 16 at this rate. */
const LOWEST_DESIGN_RATE = 100.5;
const DESIGN_RATE_RATIO = 1.3;

/** The values are fractions, as in real use: code compiled for whole numbers would be thrown away. */
function stateAt({ types, q = 0.7, hasSwitches = false }: Scene, change: number): PluginState {
  const state = defaultState();
  state.bands = types.map((type, index) => ({
    ...defaultBand(index),
    type,
    freqHz: 700.5 + 50 * change,
    q,
    gainDb: 3.5,
    inKeyGainDb: 4.5,
    outKeyGainDb: -2.5,
    harmonicWidthCents: 40.5,
    channel: BAND_CHANNELS[index % BAND_CHANNELS.length],
    solo: change === 2 && index === 0,
    dynamics:
      index === 0
        ? { ...defaultDynamics(), thresholdDb: -50.5, ratio: 1.5, eachNote: hasSwitches }
        : null,
    follows: hasSwitches ? 'chords' : 'key',
    offChordGainDb: 1.5,
    keepAttacks: hasSwitches,
    keepTone: hasSwitches,
  }));
  state.scaleSlots[0].scale.tuningA4Hz += (change >> 2) / 2;
  state.master.widthPct += change;
  return state;
}

/** A whole comb takes many blocks' time to design cold, so these start with few notes, and grow. */
function* combDesignSteps(sampleRate: number): Generator<void> {
  const { bands, scaleSlots } = stateAt(
    { types: NARROW_TYPES, blockCount: 0, hasSwitches: true },
    0,
  );
  for (let rate = LOWEST_DESIGN_RATE; rate < sampleRate; rate *= DESIGN_RATE_RATIO) {
    const solver = new PeakSolver(rate);
    const design = new CombDesign(solver);
    const params = new Float64Array(design.paramCount);
    yield;
    solver.sums.tune(scaleSlots[0].scale);
    yield;
    design.load({ band: { ...bands[0], freqHz: rate / 3 }, scale: scaleSlots[0].scale });
    design.readParams({ changeDb: 0 }, params);
    yield;
    design.writeSections(params, createSections(design.maxSections));
    yield;
  }
}

/**
 * Runs every path of spare engines, so that the compiler has optimized them before sound starts.
 * Cold, the first blocks of a large state take several times as long as they last.
 */
export function warmUpEngine(sampleRate: number): void {
  Array.from(warmUpSteps(sampleRate));
}

/** The same work in small steps, for a thread that is already making sound. */
export function* warmUpSteps(sampleRate: number): Generator<void> {
  const sound = Float32Array.from({ length: PERIOD_FRAMES }, (_, i) => Math.sin(i * i));
  const block = [sound.slice(), sound.slice()];
  const pieces = Array.from({ length: PERIOD_FRAMES / COLD_FRAMES }, (_, i) =>
    block.map((samples) => samples.subarray(i * COLD_FRAMES, (i + 1) * COLD_FRAMES)),
  );
  yield* combDesignSteps(sampleRate);
  for (const scene of SCENES) {
    const { blockCount, hasSwitches } = scene;
    const engine = createAudioEngine(sampleRate);
    yield;
    engine.setListening({ meteredBand: 1 });
    if (hasSwitches) engine.setHarmony(HARMONY);
    for (let count = 0; count < blockCount; count++) {
      if (count % BLOCKS_PER_CHANGE === 0) {
        engine.setState(stateAt(scene, count / BLOCKS_PER_CHANGE));
        yield;
      }
      // The first half of a scene starts at rest, and the second glides.
      if (2 * count < blockCount && count % BLOCKS_PER_CHANGE === 0) engine.reset();
      if (2 * count === blockCount) engine.setListening({ heldNotes: [0] });
      block[count & 1].set(sound);
      yield;
      for (const piece of count % (blockCount / 2) < BLOCKS_PER_CHANGE ? pieces : [block]) {
        engine.process(piece);
        yield;
      }
    }
    engine.readMeters();
  }
}

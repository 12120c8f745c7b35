import { DETECTED_CHORD_TYPES, DETECTED_CHORDS } from '../../music';
import { softmax } from '../key/vectors';
import { createDenseLayer } from './dense-layer';
import { FEATURE_COUNT } from './features';
import weights from './weights.json' with { type: 'json' };

/** Channels of each pitch class, and how many it sends to the other classes and to other frames. */
const WIDTH = weights.first.length;
const ACROSS_PITCH = 4;
const ACROSS_TIME = 8;
const SENT = ACROSS_PITCH + ACROSS_TIME;
/** A block hears the frames this many of its strides away, and the mean of seven seconds each way. */
const NEIGHBOURS = [-2, -1, 1, 2];
const MEAN_REACH = 56;
const HEARD = WIDTH + (NEIGHBOURS.length + 1) * ACROSS_TIME + 12 * ACROSS_PITCH;
/** Each pitch class scores the chord types on it, then no chord, then its major and minor key. */
const TYPE_COUNT = DETECTED_CHORD_TYPES.length;
const OUTPUTS = TYPE_COUNT + 3;

export interface FrameScores {
  /** For each of `DETECTED_CHORDS`. They add up to 1. */
  chordChances: number[];
  /** The log-odds of each of `KEYS`. */
  keyScores: number[];
}

/** `count` frames of twelve rows. */
function allocate(count: number, channels: number): Float64Array[] {
  const size = 12 * channels;
  const all = new Float64Array(count * size);
  return Array.from({ length: count }, (_, i) => all.subarray(i * size, (i + 1) * size));
}

/** Lays out what each pitch class hears: itself, itself at other times, and the classes above it. */
function gather(
  state: Float64Array,
  others: Float64Array[],
  now: Float64Array,
  heard: Float64Array,
): void {
  for (let note = 0, at = 0; note < 12; note++) {
    for (let i = 0; i < WIDTH; i++) heard[at++] = state[note * WIDTH + i];
    for (const other of others) {
      for (let i = ACROSS_PITCH; i < SENT; i++) heard[at++] = other[note * SENT + i];
    }
    for (let above = note; above < note + 12; above++) {
      const from = (above % 12) * SENT;
      for (let i = 0; i < ACROSS_PITCH; i++) heard[at++] = now[from + i];
    }
  }
}

function addScaled(total: Float64Array, values: Float64Array, gain: number): void {
  for (let i = 0; i < total.length; i++) total[i] += gain * values[i];
}

function addRectified(total: Float64Array, values: Float64Array): void {
  for (let i = 0; i < total.length; i++) total[i] += 0.5 * (values[i] + Math.abs(values[i]));
}

function runBlock(states: Float64Array[], block: (typeof weights.blocks)[number]): void {
  const [send, mix] = [block.send, block.mix].map(createDenseLayer);
  const sent = allocate(states.length, SENT);
  states.forEach((state, frame) => send(state, sent[frame]));

  const [zeros, total, mean] = allocate(3, SENT);
  const [heard, mixed] = [HEARD, WIDTH].map((channels) => new Float64Array(12 * channels));
  for (const each of sent.slice(0, MEAN_REACH)) addScaled(total, each, 1);
  states.forEach((state, frame) => {
    const [from, to] = [frame - MEAN_REACH, frame + MEAN_REACH + 1];
    if (to <= sent.length) addScaled(total, sent[to - 1], 1);
    if (from > 0) addScaled(total, sent[from - 1], -1);
    addScaled(mean.fill(0), total, 1 / (Math.min(to, sent.length) - Math.max(from, 0)));
    const neighbours = NEIGHBOURS.map((strides) => sent[frame + strides * block.stride] ?? zeros);
    gather(state, [...neighbours, mean], sent[frame], heard);
    mix(heard, mixed);
    addRectified(state, mixed);
  });
}

function toScores(outputs: Float64Array): FrameScores {
  const chordScores = new Array<number>(DETECTED_CHORDS.length).fill(0);
  const keyScores = new Array<number>(24).fill(0);
  for (let root = 0, at = 0; root < 12; root++) {
    for (let type = 0; type < TYPE_COUNT; type++) chordScores[12 * type + root] = outputs[at++];
    chordScores[12 * TYPE_COUNT] += outputs[at++] / 12;
    keyScores[root] = outputs[at++];
    keyScores[12 + root] = outputs[at++];
  }
  return { chordChances: softmax(chordScores), keyScores };
}

/**
 * A residual network of dilated convolutions over time and around the twelve pitch classes. All
 * classes share the weights, so transposed music gives transposed scores. bench/chords/fit fits it.
 */
export function runNetwork(features: Float32Array): FrameScores[] {
  const [first, last] = [weights.first, weights.last].map(createDenseLayer);
  const [input, mixed, outputs] = [FEATURE_COUNT, WIDTH, OUTPUTS].map(
    (channels) => new Float64Array(12 * channels),
  );
  const states = allocate(features.length / input.length, WIDTH);
  states.forEach((state, frame) => {
    input.set(features.subarray(frame * input.length, (frame + 1) * input.length));
    first(input, mixed);
    addRectified(state, mixed);
  });
  for (const block of weights.blocks) runBlock(states, block);
  return states.map((state) => {
    last(state, outputs);
    return toScores(outputs);
  });
}

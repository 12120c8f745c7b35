// A model spectrum of typical music in a key. Auto gain uses it where no sound has been analysed.
import { hzToMidi, pitchClassOf } from '../../music';
import { NO_HARMONY, type PluginState, type Scale } from '../../state';
import { EqEffectMeter } from './eq-effect';
import { frameGrid, type Spectrogram } from '../song/spectrogram';
import { OCTAVES, STEPS_PER_FRAME } from '../song/timing';

/** Equal power in each octave between the corners. It falls 12 dB an octave under, and 3 over. */
const CORNERS_HZ = { low: 60, high: 1000, top: 12_000 };
/** Under `maxHz`, this share of the power lies about the scale's notes, with this spread. */
const NOTES = { share: 0.7, spreadCents: 5, maxHz: 3000 };
const SIDE_SHARE = 0.15;

const octavePower = (freqHz: number): number =>
  1 /
  (1 + (CORNERS_HZ.low / freqHz) ** 4) /
  (1 + freqHz / CORNERS_HZ.high) /
  (1 + (freqHz / CORNERS_HZ.top) ** 4);

/** How far the power at a frequency is over the mean of its octave. */
function noteDensity(freqHz: number, { notes, tuningA4Hz }: Scale): number {
  const noteCount = notes.filter(Boolean).length;
  if (noteCount === 0) return 1;
  const pitch = hzToMidi(freqHz, tuningA4Hz);
  const spreads = (100 * (pitch - Math.round(pitch))) / NOTES.spreadCents;
  const peak = 1200 / noteCount / NOTES.spreadCents / Math.sqrt(2 * Math.PI);
  const near = notes[pitchClassOf(Math.round(pitch))] ? peak * Math.exp(-(spreads ** 2) / 2) : 0;
  const share = NOTES.share / (1 + (freqHz / NOTES.maxHz) ** 2);
  return 1 - share + share * near;
}

function typicalMusic(scale: Scale, sampleRate: number): Spectrogram {
  const grid = frameGrid(sampleRate);
  const mid = Float32Array.from(
    grid.freqsHz,
    (freqHz, point) =>
      (octavePower(freqHz) * noteDensity(freqHz, scale) * grid.widthsHz[point]) / freqHz,
  );
  const steady = new Float32Array(OCTAVES * STEPS_PER_FRAME).fill(1 / STEPS_PER_FRAME);
  const side = mid.map((power) => power * SIDE_SHARE);
  const frame = { mid, side, timing: { mid: steady, side: steady } };
  return { ...grid, frames: [frame, frame], channelCount: 2, durationSec: grid.hopSec };
}

let last: { key: string; meter: EqEffectMeter } | undefined;

/** Auto gain for a sound that has not been heard yet. */
export function guessAutoGainDb(state: PluginState, sampleRate: number): number {
  const { scale } = state.scaleSlots[state.activeSlot];
  const key = JSON.stringify([sampleRate, scale.notes, scale.tuningA4Hz]);
  if (last?.key !== key) last = { key, meter: new EqEffectMeter(typicalMusic(scale, sampleRate)) };
  return last.meter.estimate(state, NO_HARMONY).autoGainDb;
}

import { roundTo } from '../../math';
import { findChords, type SongChords } from '../chords/find-chords';
import { scoreFrames } from '../chords/score-frames';
import { createPartialTracker } from '../key/partial-tracker';
import { findSections, type SongKeys } from '../key/sections';
import { strongestPeaks, type SpectrumPeak } from '../spectrum/peaks';
import { averageSpectrum } from './average-spectrum';
import { findResonances, type Resonance } from './resonances';
import { SpectrogramRecorder, type Spectrogram } from './spectrogram';
import { loudnessOf } from './step-powers';
import { WaveformRecorder } from './waveform';

/** Where a peak is heard as a note. */
const PEAK_RANGE_HZ = { min: 60, max: 4200 };
const PEAK_COUNT = 48;

/** What is known of a song, as about 20 kB of JSON. */
export interface SongSummary extends SongKeys, SongChords {
  durationSec: number;
  /** Integrated, with a single channel counted once. Null for silence. */
  loudnessLufs: number | null;
  /** Narrow regions that stand out all through the song. Up to five, worst first. */
  resonances: Resonance[];
  /** The mean level at each bin, on the grid and scale of a `SpectrumFrame`. */
  spectrum: number[];
  /** The clear peaks of `spectrum`, in key or not, strongest first. */
  peaks: SpectrumPeak[];
  /** `WAVEFORM_POINTS` levels from 0 to 1, in equal steps over `durationSec`. */
  waveform: number[];
}

export interface SongAnalysis extends SongSummary {
  /** What auto gain and the in-key share are computed from. It is large, and not JSON. */
  spectrogram: Spectrogram;
  /** A copy, for auto gain to play. A stream is not kept, so its auto gain is only estimated. */
  sound?: Float32Array[];
}

export interface SongAnalyser<Result = SongAnalysis> {
  /** Takes the next samples of one or two channels, in blocks of any length. */
  push(channels: Float32Array[]): void;
  /** The analysis of everything pushed so far. More can be pushed afterwards. */
  result(): Result;
}

/** The analysis has two independent halves, which two threads can work out at once. */
export type HarmonyAnalysis = SongKeys & SongChords;
export type SoundAnalysis = Omit<SongAnalysis, keyof HarmonyAnalysis | 'sound'>;

export function createHarmonyAnalyser(sampleRate: number): SongAnalyser<HarmonyAnalysis> {
  const tracker = createPartialTracker(sampleRate);
  let length = 0;

  return {
    push(channels) {
      tracker.push(channels);
      length += channels[0].length;
    },
    result() {
      const frames = scoreFrames(tracker.frames);
      return { ...findSections(frames), ...findChords(frames, length / sampleRate) };
    },
  };
}

export function createSoundAnalyser(sampleRate: number): SongAnalyser<SoundAnalysis> {
  const spectrogramRecorder = new SpectrogramRecorder(sampleRate);
  const waveformRecorder = new WaveformRecorder(sampleRate);
  let length = 0;

  return {
    push(channels) {
      const [left, right = left] = channels;
      spectrogramRecorder.push(channels);
      waveformRecorder.push(left, right);
      length += left.length;
    },
    result() {
      const spectrogram = spectrogramRecorder.result();
      const spectrum = averageSpectrum(spectrogram);
      const peaks = strongestPeaks(spectrum, PEAK_RANGE_HZ.min, PEAK_RANGE_HZ.max, PEAK_COUNT);
      return {
        durationSec: length / sampleRate,
        loudnessLufs: loudnessOf(spectrogram),
        resonances: findResonances(spectrogram),
        spectrum,
        peaks: peaks.map(({ freqHz, db }) => ({ freqHz: roundTo(freqHz, 1), db: roundTo(db, 1) })),
        waveform: waveformRecorder.result(),
        spectrogram,
      };
    },
  };
}

export function createSongAnalyser(sampleRate: number): SongAnalyser {
  const harmony = createHarmonyAnalyser(sampleRate);
  const sound = createSoundAnalyser(sampleRate);

  return {
    push(channels) {
      if (channels.length === 0) return;
      harmony.push(channels);
      sound.push(channels);
    },
    result: () => ({ ...harmony.result(), ...sound.result() }),
  };
}

export function analyseSong(channels: Float32Array[], sampleRate: number): SongAnalysis {
  const analyser = createSongAnalyser(sampleRate);
  analyser.push(channels);
  return { ...analyser.result(), sound: channels.map((samples) => samples.slice()) };
}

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

export interface SongAnalyser {
  /** Takes the next samples of one or two channels, in blocks of any length. */
  push(channels: Float32Array[]): void;
  /** The analysis of everything pushed so far. More can be pushed afterwards. */
  result(): SongAnalysis;
}

export function createSongAnalyser(sampleRate: number): SongAnalyser {
  const tracker = createPartialTracker(sampleRate);
  const spectrogramRecorder = new SpectrogramRecorder(sampleRate);
  const waveformRecorder = new WaveformRecorder(sampleRate);
  let length = 0;

  return {
    push(channels) {
      if (channels.length === 0) return;
      const [left, right = left] = channels;
      tracker.push(channels);
      spectrogramRecorder.push(channels);
      waveformRecorder.push(left, right);
      length += left.length;
    },
    result() {
      const frames = scoreFrames(tracker.frames);
      const spectrogram = spectrogramRecorder.result();
      const spectrum = averageSpectrum(spectrogram);
      const peaks = strongestPeaks(spectrum, PEAK_RANGE_HZ.min, PEAK_RANGE_HZ.max, PEAK_COUNT);
      return {
        ...findSections(frames),
        ...findChords(frames, length / sampleRate),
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

export function analyseSong(channels: Float32Array[], sampleRate: number): SongAnalysis {
  const analyser = createSongAnalyser(sampleRate);
  analyser.push(channels);
  return { ...analyser.result(), sound: channels.map((samples) => samples.slice()) };
}

export function summariseSong(analysis: SongAnalysis): SongSummary {
  const summary: SongSummary & Partial<SongAnalysis> = { ...analysis };
  delete summary.spectrogram;
  delete summary.sound;
  return summary;
}

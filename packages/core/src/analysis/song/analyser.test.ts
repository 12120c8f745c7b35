import { describe, expect, it } from 'vitest';
import { add, atLevel, drums, join, noise, piece, RATE } from '../key/testing/sounds';
import { room, SAW, silence, tone } from '../key/testing/sounds';
import { render } from '../../dsp/testing/sound';
import { stateWith } from '../../testing/states';
import { spectrumBinAt } from '../spectrum';
import { analyseSong, createSongAnalyser, WAVEFORM_POINTS } from '.';

const summaryOf = (analysis) => ({ ...analysis, spectrogram: undefined, sound: undefined });

const keysOf = ({ sections }) => sections.map(({ root, mode }) => `${root} ${mode}`);
const total = (values) => values.reduce((sum, value) => sum + value);

describe('sections', () => {
  it('finds one section in a song that keeps its key', () => {
    const analysis = analyseSong([piece(10, 'major', 3)], RATE);
    expect(analysis.sections).toMatchObject([{ atSec: 0, root: 10, mode: 'major' }]);
    expect(total(analysis.noteShares)).toBeCloseTo(1, 9);
    expect(analysis.noteShares[10]).toBeGreaterThan(5 * analysis.noteShares[11]);
  });

  it.each([1, 2, 3, -2])('finds a change of %i semitones and the way back', (shift) => {
    const home = piece(7, 'major', 4);
    const song = join(silence(5), home, piece(7 + shift, 'major', 4), home);
    const analysis = analyseSong([song], RATE);
    expect(keysOf(analysis)).toEqual(['7 major', `${7 + shift} major`, '7 major']);
    [0, 37, 69].forEach((atSec, i) =>
      expect(Math.abs(analysis.sections[i].atSec - atSec)).toBeLessThan(2.5),
    );
  });

  it.each(
    Object.entries({
      silence: silence(20),
      nothing: silence(0),
      noise: atLevel(noise(20), -20),
      'a room': room(20),
      drums: drums(20),
      'one tone': tone(440, 20),
      'three seconds of music': piece(0, 'major', 1).subarray(0, 3 * RATE),
    }),
  )('finds no key in %s', (_, sound) => {
    const summary = summaryOf(analyseSong([sound], RATE));
    expect(summary).toMatchObject({ sections: [], tuningA4Hz: 440 });
    expect(total(summary.noteShares)).toBeCloseTo(1, 9);
    expect(JSON.stringify({ ...summary, loudnessLufs: summary.loudnessLufs ?? 0 })).not.toContain(
      'null',
    );
  });

  it('takes a short passage in another key for a bridge', () => {
    const song = join(piece(0, 'major', 4), piece(5, 'major', 1), piece(0, 'major', 3));
    expect(keysOf(analyseSong([song], RATE))).toEqual(['0 major']);
  });

  it('finds a change from minor to major on the same root', () => {
    const song = join(piece(9, 'minor', 4), piece(9, 'major', 4));
    expect(keysOf(analyseSong([song], RATE))).toEqual(['9 minor', '9 major']);
  });

  it.each(['before', 'after'])('gives no section to a long tone %s the music', (place) => {
    const parts = [tone(370, 24, { timbre: SAW }), piece(0, 'major', 6)];
    const song = join(...(place === 'before' ? parts : parts.reverse()));
    expect(analyseSong([song], RATE).sections).toMatchObject([
      { atSec: 0, root: 0, mode: 'major' },
    ]);
  });

  it('measures the tuning', () => {
    const { tuningA4Hz } = analyseSong([piece(2, 'minor', 2, { tuningA4Hz: 432 })], RATE);
    expect(Math.abs(tuningA4Hz - 432)).toBeLessThan(0.5);
  });
});

it('gives the same analysis however the stream is cut, and whenever it is asked', () => {
  const song = [piece(4, 'minor', 2), atLevel(noise(16), -40)];
  const analyser = createSongAnalyser(RATE);
  for (let from = 0, length = 1; from < song[0].length; from += length, length = 3 * length + 1) {
    analyser.push(song.map((samples) => samples.subarray(from, from + length)));
    analyser.result();
  }
  expect(summaryOf(analyser.result())).toEqual(summaryOf(analyseSong(song, RATE)));
});

it('draws a tone at its level and pitch, in mid or in side', () => {
  const sine = add(tone(1000, 30), atLevel(noise(30), -80));
  for (const right of [sine, sine.map((sample) => -sample)]) {
    const { spectrum, peaks } = analyseSong([sine, right], RATE);
    expect(Math.abs(spectrum[Math.round(spectrumBinAt(1000))] + 20)).toBeLessThan(2.5);
    expect(Math.abs(peaks[0].freqHz - 1000)).toBeLessThan(3);
  }
});

it('draws the waveform, and reads damaged samples as silence', () => {
  const loud = tone(200, 4);
  const song = join(
    loud,
    silence(4).fill(NaN),
    loud.map((sample) => sample / 2),
  );
  const summary = summaryOf(analyseSong([song], RATE));
  expect(summary.waveform).toHaveLength(WAVEFORM_POINTS);
  expect([60, 200, 340].map((point) => summary.waveform[point])).toEqual([1, 0, 0.5]);
  expect(JSON.stringify(summary)).not.toContain('null');
});

it.each([230, 1000, 3700])('names a ring at %i Hz first, and none in plain noise', (freqHz) => {
  const hiss = atLevel(noise(16, { darkness: 0.9 }), -30);
  const song = add(atLevel(piece(0, 'major', 2), -30), hiss);
  const ringing = render(stateWith([{ freqHz, gainDb: 12, q: 10 }]), [song], RATE);
  const [worst] = analyseSong(ringing, RATE).resonances;
  expect(Math.abs(12 * Math.log2(worst.freqHz / freqHz))).toBeLessThan(0.5);
  expect(analyseSong([hiss], RATE).resonances).toEqual([]);
});

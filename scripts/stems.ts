// The demo loop's parts as separate files, for the guide's recipes.
import * as score from '../packages/audio/src/demo/score';
import { BASS, hat, KEYS, kick, LEAD, snare, tone } from '../packages/audio/src/demo/voices';
import { wav } from '../tests/audio/support/sound';

const RATE = 44_100;
const VOICE = { ...LEAD, attackSec: 0.05, decaySec: 6, releaseSec: 0.1 };
/** The bass plays every A 10 dB louder than its other notes. */
const bassLevel = (pitch) => (pitch % 12 === 9 ? 0.32 : 0.1);

const note = (timbre, pitch, beats) => tone(RATE, timbre, pitch, beats * score.BEAT_SEC);

/** `soundsOf` gives a bar's sounds, each as `[beat, samples, level]`. */
function stem(name, soundsOf) {
  const frameAt = (bar, beat) =>
    Math.round((bar * score.BEATS_PER_BAR + beat) * score.BEAT_SEC * RATE);
  const mix = new Float32Array(frameAt(score.BARS.length, 0));
  score.BARS.forEach((bar, index) => {
    for (const [beat, samples, level] of soundsOf(bar)) {
      const start = frameAt(index, beat);
      samples.forEach((sample, i) => (mix[(start + i) % mix.length] += level * sample));
    }
  });
  return { name, mimeType: '', buffer: wav(RATE, mix) };
}

export const bass = () =>
  stem('Bass.wav', ({ bass: root }) =>
    score.BASS_FIGURE.map(([beat, interval, beats]) => [
      beat,
      note(BASS, root + interval, beats),
      bassLevel(root + interval),
    ]),
  );

export const piano = () =>
  stem('Piano.wav', ({ bass: root, chord }) =>
    [root + 12, ...chord, ...chord.map((pitch) => pitch + 12)].flatMap((pitch) =>
      score.CHORD_FIGURE.map(([beat, beats]) => [beat, note(KEYS, pitch, beats), 0.04]),
    ),
  );

export const voice = () =>
  stem('Voice.wav', ({ melody }) =>
    melody.map(([beat, pitch, beats]) => [beat, note(VOICE, pitch - 12, beats), 0.15]),
  );

export const drums = () =>
  stem('Drums.wav', () => [
    ...score.KICK_BEATS.map((beat) => [beat, kick(RATE), 0.35]),
    ...score.SNARE_BEATS.map((beat) => [beat, snare(RATE), 0.45]),
    ...Array.from({ length: 8 }, (_, eighth) => [eighth / 2, hat(RATE, 0.02, eighth), 0.3]),
  ]);

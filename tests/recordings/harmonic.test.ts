import { expect, it } from 'vitest';
import { harmonicEffects, WHOLE_RANGE } from '../../bench/song/harmonic-effect';
import { decodeSong, listSongs } from '../../bench/song/songs';
import { hasTestData } from '../support/test-data';

const RATE = 32_000;
const BAND = { ...WHOLE_RANGE, inKeyGainDb: 6, outKeyGainDb: -3 };

// The song with the loudest drums. The benchmark `harmonic` measures them all.
it.skipIf(!hasTestData)(
  'on a song, Keep tone holds each octave, and Keep attacks the effect',
  () => {
    const song = listSongs().find(({ path }) => path.includes('can-t-stop-it'));
    const effects = harmonicEffects(decodeSong(song, RATE, 1)[0], RATE);
    expect(Math.max(...effects.octavesDb({ ...BAND, keepTone: true }).map(Math.abs))).toBeLessThan(
      1,
    );
    const keptDb = effects.keyContrastDb({ ...BAND, keepAttacks: true });
    expect(keptDb / effects.keyContrastDb(BAND)).toBeGreaterThan(0.9);
  },
);

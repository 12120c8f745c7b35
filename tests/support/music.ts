import { join, piece, RATE } from '../../packages/core/src/analysis/key/testing/sounds';
import { wav } from '../audio/support/sound';

export const soundFile = (name, samples) => ({ name, mimeType: '', buffer: wav(RATE, samples) });

/** Each part is `[root, mode, rounds, options]`, at eight seconds a round. */
export const musicFile = (name, ...parts) =>
  soundFile(name, join(...parts.map((part) => piece(...part))));

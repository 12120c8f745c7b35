import { DETECTED_CHORDS } from '../../music';
import { FEATURE_COUNT } from './features';

/** For each frame, how well each of `DETECTED_CHORDS` matches the chroma. */
export function scoreChords(features: Float32Array): Float32Array[] {
  return Array.from({ length: features.length / 12 / FEATURE_COUNT }, (_, frame) => {
    const [bass, treble] = [0, 1].map((feature) => {
      const chroma = new Float32Array(12).map(
        (_, note) => features[(12 * frame + note) * FEATURE_COUNT + feature],
      );
      const length = Math.hypot(...chroma) || 1;
      return chroma.map((value) => value / length);
    });
    return Float32Array.from(DETECTED_CHORDS, (notes, chord) => {
      if (notes.length === 0) return 6.3;
      const match = notes.reduce((sum, note) => sum + treble[note], 0) / Math.sqrt(notes.length);
      return 9 * match + 1.5 * bass[notes[0]] - (chord < 24 ? 0 : 0.5);
    });
  });
}

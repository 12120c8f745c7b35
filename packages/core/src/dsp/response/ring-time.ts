import { dbToGain } from '../../math';
import { activeScale, followsChords, type PluginState } from '../../state';
import type { Cascade } from '../design/design';
import { planOf, settingsOf } from '../design/setting';
import { SECTION_SIZE } from '../sections';
import { bandCascade, crossoverCascade, regionCascade } from './cascades';

/** Between them, these put every note into a chord and out of one. */
const PROBE_CHORDS = [0, 1].map((first) => [0, 2, 4, 6, 8, 10].map((step) => first + step));

function ringFrames({ coefs, sectionCount }: Cascade, faint: number): number {
  let longest = 0;
  for (let at = 0; at < sectionCount * SECTION_SIZE; at += SECTION_SIZE) {
    const [b0, b1, b2, a1, a2] = coefs.subarray(at);
    const spread = a1 * a1 - 4 * a2;
    const radius = spread < 0 ? Math.sqrt(a2) : (Math.abs(a1) + Math.sqrt(spread)) / 2;
    // A section that is nearly flat has zeros that all but cancel its poles.
    const depth = (Math.abs(b0 - 1) + Math.abs(b1 - a1) + Math.abs(b2 - a2)) / (1 - radius);
    longest = Math.max(longest, Math.log(faint / Math.min(1, depth)) / Math.log(radius) || 0);
  }
  return longest;
}

/**
 * How long the slowest filter takes to fall by `fallDb` once its input stops. A narrow peak on a bass
 * note can ring for minutes, so whoever renders the tail should also stop at silence.
 */
export function ringTimeSec(state: PluginState, sampleRate: number, fallDb = 60): number {
  if (state.bypass) return 0;
  const faint = dbToGain(-fallDb);
  const { bands, solos, bassMono } = planOf(state);
  const scale = activeScale(state);
  const followers = bands.filter((band) => band && followsChords(band));
  const settings = [
    ...settingsOf(bands, scale),
    ...PROBE_CHORDS.flatMap((chord) => settingsOf(followers, { ...scale, chord })),
  ];
  const cascades = [
    ...settings.map((setting) => bandCascade(setting, sampleRate)),
    ...settingsOf(bassMono, scale).map((setting) => crossoverCascade(setting, sampleRate)),
    ...settingsOf(solos, scale).map((setting) => regionCascade(setting, sampleRate)),
  ];
  return Math.max(0, ...cascades.map((cascade) => ringFrames(cascade, faint))) / sampleRate;
}

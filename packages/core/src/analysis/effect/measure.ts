// The exact way to what a state does to a song: the real engine on the real sound.
import { AUTO_GAIN_RANGE_DB, masterGainDb } from '../../dsp';
import { clampTo } from '../../math';
import type { Harmony, Limiter, PluginState } from '../../state';
import type { Spectrogram } from '../song/spectrogram';
import { stepSecOf } from '../song/step-powers';
import type { Estimate } from './estimate';
import { PassagePlayer, type Limit, type Work } from './passage-player';
import { Passages, sum, type Sample } from './passages';

/** The sample doubles until its standard error is this small. Dynamics may act on few passages. */
const PASSAGE_COUNT = { first: 12, firstWithDynamics: 24, most: 96 };
const MAX_ERROR_LU = 0.08;
/** More gain into a limiter gives back less and less of the loudness that it takes. */
const MAKE_UP = { maxDb: 12, maxStepDb: 3, leastLuPerDb: 0.04, slackLu: 0.03 };

export interface Measurement {
  autoGainDb: number;
  /** With the bypass off. Null for silence. */
  outputLufs: number | null;
}

/** The gain at which a sound reaches a loudness. The absolute gate makes that depend on the gain. */
export function matchingGainDb(
  targetLufs: number | null,
  { dry, wet }: Estimate,
  lufsAt: (gainDb: number) => number | null,
): number {
  if (targetLufs === null) return 0;
  const ungatedDb = clampTo(10 * Math.log10(sum(dry) / sum(wet)), AUTO_GAIN_RANGE_DB);
  return clampTo(ungatedDb + targetLufs - (lufsAt(ungatedDb) ?? targetLufs), AUTO_GAIN_RANGE_DB);
}

interface Trial {
  gainDb: number;
  lufs: number | null;
  sample: Sample;
}

/** Raises the gain by the secant method, until the limiter's loss is made up or can't be. */
function* makeUp(
  targetLufs: number | null,
  startDb: number,
  tryGain: (gainDb: number) => Work<Trial>,
): Work<Trial> {
  const highestDb = startDb + MAKE_UP.maxDb;
  let best = yield* tryGain(startDb);
  for (let luPerDb = 1; targetLufs !== null && best.lufs !== null && best.gainDb < highestDb;) {
    const shortLu = targetLufs - best.lufs;
    if (shortLu < MAKE_UP.slackLu) break;
    const stepDb = Math.min(shortLu / luPerDb, MAKE_UP.maxStepDb);
    const next = yield* tryGain(Math.min(best.gainDb + stepDb, highestDb));
    luPerDb = ((next.lufs ?? -Infinity) - best.lufs) / (next.gainDb - best.gainDb);
    if (luPerDb < MAKE_UP.leastLuPerDb) break;
    best = next;
  }
  return best;
}

const raised = ({ enabled, ceilingDb }: Limiter, db: number) => ({
  enabled,
  ceilingDb: ceilingDb + db,
});

export function* measure(
  spectrogram: Spectrogram,
  estimate: Estimate,
  state: PluginState,
  harmony: Harmony,
  limit: Limit,
  onRough?: (rough: Measurement) => void,
): Work<Measurement> {
  const { master, bands } = state;
  const { sampleRate } = spectrogram;
  const stepSec = stepSecOf(spectrogram);
  const passages = new Passages(estimate.wet, stepSec);
  const masterDb = masterGainDb(master);
  const playerWith = (headroomDb: number) =>
    new PassagePlayer(
      { ...state, master: { ...master, inLimiter: raised(master.inLimiter, headroomDb) } },
      harmony,
      sampleRate,
      Math.round(stepSec * sampleRate),
    );
  function* hear(player: PassagePlayer, gainDb: number, headroomDb: number): Work<Trial> {
    const { enabled, ceilingDb } = raised(master.outLimiter, headroomDb - masterDb - gainDb);
    const sample = yield* player.limited(limit, enabled ? ceilingDb : Infinity);
    return { gainDb, sample, lufs: passages.lufs(sample, gainDb) };
  }

  // A boost from the master gains is meant to drive the limiters, so its loss is not made up.
  const boostDb = Math.max(0, masterDb);
  function* resultOf(player: PassagePlayer, matched: Trial): Work<Measurement> {
    const heardDb = master.autoGain ? matched.gainDb : 0;
    const { lufs } = master.autoGain && boostDb === 0 ? matched : yield* hear(player, heardDb, 0);
    return { autoGainDb: matched.gainDb, outputLufs: lufs === null ? null : lufs + masterDb };
  }

  let player = playerWith(boostDb);
  const hasDynamics = bands.some(({ enabled, dynamics }) => enabled && dynamics?.enabled);
  let count = hasDynamics ? PASSAGE_COUNT.firstWithDynamics : PASSAGE_COUNT.first;
  let matched: Trial;
  for (; ; count *= 2) {
    yield* player.play(passages.choose(count));
    const targetLufs = passages.lufs(player.dry, 0, estimate.dry);
    const { sample } = yield* hear(player, 0, Infinity);
    const startDb = matchingGainDb(targetLufs, estimate, (db) => passages.lufs(sample, db));
    matched = yield* makeUp(targetLufs, startDb, (db) => hear(player, db, boostDb));
    if (count >= PASSAGE_COUNT.most) break;
    if (passages.errorLu(matched.sample, matched.gainDb) < MAX_ERROR_LU) break;
    onRough?.(yield* resultOf(player, matched));
  }

  if (boostDb > 0 && master.inLimiter.enabled) {
    player = playerWith(0);
    yield* player.play(passages.choose(count));
  }
  return yield* resultOf(player, matched);
}

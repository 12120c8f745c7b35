import { isHarmonic } from '../state/band-traits';
import type { Band } from '../state/types';
import { curveOf, envelopesOf, noteGainsOf, type CurveContext } from './band-curves';
import { shortestStemDb, stemPaths, toothPaths, type ByKey, type Stem } from './comb-shapes';
import { createCurveSum, createRunningSum } from './curve-sum';
import { areaBetween, linePath, project, stretchApart, type Polyline } from './paths';
import { keyWidth, type Plot } from './plot';
import { combSamples, smoothSamples, type SamplingNeeds } from './sampling';
import { MIN_KEY_WIDTH, type Viewport } from './viewport';

export interface CurveScene extends Omit<CurveContext, 'samples'> {
  plot: Plot;
  /** The part of the axis to compute, where that is more than the plot shows. */
  sampled?: Viewport;
  sampleRate: number;
  bands: Band[];
}

/** A path is empty when there is nothing to show. */
export interface ChannelDrawing extends ByKey {
  /** The true response. Where harmonic bands are drawn as stems, that of the other bands. */
  line: string;
  inKeyEnvelope: string;
  outOfKeyEnvelope: string;
}

export interface CurveDrawing {
  /** The mid channel, which is the whole response unless `side` has paths too. */
  mid: ChannelDrawing;
  side: ChannelDrawing;
}

const NO_TEETH = { inKey: '', outOfKey: '' };
const NOTHING = { ...NO_TEETH, line: '', inKeyEnvelope: '', outOfKeyEnvelope: '' };
/** Side stems that end this near the mid's are left to those. */
const SAME_DB = 0.3;

/** A comb's true curve would be a scribble where keys are narrow, so each note gets a stem. */
export const drawsStems = (plot: Plot): boolean => keyWidth(plot) < MIN_KEY_WIDTH;

const needsOf = ({ plot, sampled, scale, sampleRate }: CurveScene): SamplingNeeds => ({
  viewport: sampled ?? plot.viewport,
  width: plot.width,
  tuningA4Hz: scale.tuningA4Hz,
  sampleRate,
});

export type SampledScene = CurveScene & CurveContext;

export const withSamples = (scene: CurveScene): SampledScene => ({
  ...scene,
  samples: smoothSamples(needsOf(scene)),
});

function apart(line: Polyline, base: Polyline): string {
  const stretch = stretchApart(line, base);
  return stretch ? linePath(line, ...stretch) : '';
}

/** Gives a function that draws a channel's bands. It leaves the stems as numbers. */
function createChannelDrawer() {
  const [sumPlain, sumPlainFinely] = [createCurveSum(), createCurveSum()];
  const [sumCombs, sumNotes, sumInKey, sumOutOfKey] = Array.from({ length: 4 }, createRunningSum);

  return (bands: Band[], scene: SampledScene): { paths: ChannelDrawing; stems: Stem[] } => {
    const { plot, scale, samples } = scene;
    const plainBands = bands.filter(({ type }) => !isHarmonic(type));
    const plain = sumPlain(plainBands, scene, plot);
    const base = plain.line;
    const combs = scale.notes.includes(true) ? bands.filter(({ type }) => isHarmonic(type)) : [];
    if (combs.length === 0 || samples.notes.length === 0)
      return { paths: { ...NOTHING, line: plain.path() }, stems: [] };

    const onBase = (sum: typeof sumCombs, of: (band: Band) => Float64Array) =>
      plain.raised(sum(combs.map(of), plain.db.length));
    const inKey = onBase(sumInKey, (band) => envelopesOf(band, scene).inKey);
    const outOfKey = onBase(sumOutOfKey, (band) => envelopesOf(band, scene).outOfKey);
    const envelopes = {
      inKeyEnvelope: apart(inKey, base),
      outOfKeyEnvelope: apart(outOfKey, base),
    };
    const noteGains = combs.map((band) => noteGainsOf(band, scene));
    const gainsDb = sumNotes(noteGains, samples.notes.length);
    const stems = samples.notes.map(({ midi, sample }, note) => ({
      midi,
      octave: samples.octaves[sample],
      baseDb: plain.db[sample],
      gainDb: gainsDb[note],
    }));
    if (drawsStems(plot))
      return { paths: { ...NO_TEETH, ...envelopes, line: plain.path() }, stems };

    const fine = { ...scene, samples: combSamples(needsOf(scene), combs) };
    const under = sumPlainFinely(plainBands, fine, plot);
    const combCurves = combs.map((band) => curveOf(band, fine));
    const curve = under.raised(sumCombs(combCurves, under.db.length));
    const teeth = toothPaths(curve, under.line, stems, scale, plot);
    return { paths: { ...teeth, ...envelopes }, stems: [] };
  };
}

/** A plain band's curve closed against 0 dB, or the area between a harmonic band's envelopes. */
function ownArea(band: Band, { plot, scale, samples }: SampledScene): string {
  const atRest = { scale, samples };
  const { inKey, outOfKey } = isHarmonic(band.type)
    ? envelopesOf(band, atRest)
    : { inKey: curveOf(band, atRest), outOfKey: new Float64Array(samples.octaves.length) };
  const [a, b] = [inKey, outOfKey].map((db) => project({ octaves: samples.octaves, db }, plot));
  const stretch = stretchApart(a, b);
  return stretch ? areaBetween(a, b, ...stretch) : '';
}

/** The area that each selected band covers by itself, at rest. A lone comb has its envelopes. */
export function selectionPath(scene: CurveScene, selected: readonly number[]): string {
  const combs = scene.bands.filter(({ type, enabled }) => enabled && isHarmonic(type));
  const isOnlyComb = (band: Band) => combs.length === 1 && combs[0] === band;
  return scene.bands
    .filter((band) => selected.includes(band.index) && !isOnlyComb(band))
    .map((band) => ownArea(band, withSamples(scene)))
    .join('');
}

/** Gives a function that turns bands into the graph's curves. */
export function createCurveDrawer() {
  const [drawMid, drawSide] = [createChannelDrawer(), createChannelDrawer()];

  return (unsampled: CurveScene): CurveDrawing => {
    const scene = withSamples(unsampled);
    const { bands, scale, plot } = scene;
    const heard = bands.filter((band) => band.enabled);
    const mid = drawMid(
      heard.filter(({ channel }) => channel !== 'side'),
      scene,
    );
    const side = heard.some(({ channel }) => channel !== 'stereo')
      ? drawSide(
          heard.filter(({ channel }) => channel !== 'mid'),
          scene,
        )
      : { paths: NOTHING, stems: [] };

    const sideStems = side.stems.map((stem, note) => {
      const { baseDb = NaN, gainDb = NaN } = mid.stems[note] ?? {};
      const same = Math.abs(stem.baseDb - baseDb) + Math.abs(stem.gainDb - gainDb) < SAME_DB;
      return same ? { ...stem, gainDb: 0 } : stem;
    });
    const shortestDb = shortestStemDb(plot);
    const shares = (note: number) =>
      Math.abs(sideStems[note]?.gainDb) >= shortestDb &&
      Math.abs(mid.stems[note]?.gainDb) >= shortestDb;
    const withStems = (paths: ChannelDrawing, stems: Stem[], half: -1 | 1): ChannelDrawing =>
      stems.length === 0
        ? paths
        : { ...paths, ...stemPaths(stems, scale, plot, (note) => (shares(note) ? half : 0)) };
    const differs = (Object.keys(NOTHING) as (keyof ChannelDrawing)[]).some(
      (name) => side.paths[name] !== mid.paths[name],
    );

    return {
      mid: withStems(mid.paths, mid.stems, -1),
      side: differs ? withStems(side.paths, sideStems, 1) : NOTHING,
    };
  };
}

import { pitchClassOf } from '../music/pitch';
import { followsChords, isHarmonic, noteGainField } from '../state/band-traits';
import type { Band } from '../state/types';
import { curveOf, envelopesOf, floorOf, noteGainsOf, type CurveContext } from './band-curves';
import {
  NO_TEETH,
  shortestStemDb,
  stemPaths,
  toothPaths,
  type Stem,
  type TeethPaths,
} from './comb-shapes';
import { createCurveSum, createRunningSum } from './curve-sum';
import { areaBetween, linePath, PATH_UNITS, project, stretchApart, type Polyline } from './paths';
import { keyWidth, yOfDb, type Plot } from './plot';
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
export interface ChannelDrawing extends TeethPaths {
  /** The true response. Where harmonic bands are drawn as stems, the line that those stand on. */
  line: string;
  inKeyEnvelope: string;
  outOfKeyEnvelope: string;
}

export interface CurveDrawing {
  /** The mid channel, which is the whole response unless `side` has paths too. */
  mid: ChannelDrawing;
  side: ChannelDrawing;
  /** Heights on the plot, in points, among which are the highest and the lowest of the paths. */
  heights(): number[];
}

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

const KINDS = {
  inKeyGainDb: 'inKey',
  offChordGainDb: 'offChord',
  outKeyGainDb: 'outOfKey',
} as const;

/** What each note's tooth is drawn as. Where bands disagree, the one that reaches furthest decides. */
function toothKinds(combs: Band[], scene: SampledScene): Stem['kind'][] {
  const { scale, samples } = scene;
  const agree = combs.every((band) => followsChords(band) === followsChords(combs[0]));
  const envelopes = agree ? [] : combs.map((band) => envelopesOf(band, { scale, samples }));
  return samples.notes.map(({ midi, sample }) => {
    let [leader, mostDb] = [0, 0];
    for (let i = 0; i < envelopes.length; i++) {
      const reachDb = Math.abs(envelopes[i].inKey[sample] - envelopes[i].outOfKey[sample]);
      if (reachDb > mostDb) [leader, mostDb] = [i, reachDb];
    }
    return KINDS[noteGainField(combs[leader], scale, pitchClassOf(midi))];
  });
}

interface ChannelShapes {
  paths: ChannelDrawing;
  /** Left as numbers, since mid and side share the room for them. */
  stems: Stem[];
  lines: Polyline[];
}

const NO_SHAPES: ChannelShapes = { paths: NOTHING, stems: [], lines: [] };

/** Gives a function that sums what teeth stand on: the plain bands, and Keep tone's floors. */
function createBaseSum() {
  const [sumPlain, sumFloors] = [createCurveSum(), createRunningSum()];
  return (plainBands: Band[], combs: Band[], scene: SampledScene) => {
    const plain = sumPlain(plainBands, scene, scene.plot);
    const floors = combs.filter((band) => band.keepTone).map((band) => floorOf(band, scene));
    const floorDb = floors.length > 0 ? sumFloors(floors, plain.db.length) : null;
    return { plain, floors, floorDb, line: floorDb ? plain.raised(floorDb) : plain.line };
  };
}

/** Gives a function that draws a channel's bands. */
function createChannelDrawer() {
  const [sumBase, sumBaseFinely] = [createBaseSum(), createBaseSum()];
  const [sumCombs, sumNotes, sumInKey, sumOutOfKey] = Array.from({ length: 4 }, createRunningSum);

  return (bands: Band[], scene: SampledScene): ChannelShapes => {
    const { plot, scale, samples } = scene;
    const plainBands = bands.filter(({ type }) => !isHarmonic(type));
    const hasNotes = scale.notes.includes(true) && samples.notes.length > 0;
    const combs = hasNotes ? bands.filter(({ type }) => isHarmonic(type)) : [];
    const { plain, floors, floorDb, line: base } = sumBase(plainBands, combs, scene);
    if (combs.length === 0)
      return { paths: { ...NOTHING, line: plain.path() }, stems: [], lines: [base] };

    const onBase = (sum: typeof sumCombs, of: (band: Band) => Float64Array) =>
      plain.raised(sum([...floors, ...combs.map(of)], plain.db.length));
    const inKey = onBase(sumInKey, (band) => envelopesOf(band, scene).inKey);
    const outOfKey = onBase(sumOutOfKey, (band) => envelopesOf(band, scene).outOfKey);
    const envelopes = {
      inKeyEnvelope: apart(inKey, base),
      outOfKeyEnvelope: apart(outOfKey, base),
    };
    const noteGains = combs.map((band) => noteGainsOf(band, scene));
    const gainsDb = sumNotes(noteGains, samples.notes.length);
    const kinds = toothKinds(combs, scene);
    const stems = samples.notes.map(({ sample }, note) => ({
      kind: kinds[note],
      octave: samples.octaves[sample],
      baseDb: plain.db[sample] + (floorDb?.[sample] ?? 0),
      gainDb: gainsDb[note] - (floorDb?.[sample] ?? 0),
    }));
    const lines = [base, inKey, outOfKey];
    if (drawsStems(plot)) {
      const line = floorDb ? linePath(base) : plain.path();
      return { paths: { ...NO_TEETH, ...envelopes, line }, stems, lines };
    }

    const fine = { ...scene, samples: combSamples(needsOf(scene), combs) };
    const under = sumBaseFinely(plainBands, combs, fine);
    const combCurves = combs.map((band) => curveOf(band, fine));
    const curve = under.plain.raised(sumCombs(combCurves, under.plain.db.length));
    const teeth = toothPaths(curve, under.line, stems, plot);
    return { paths: { ...teeth, ...envelopes }, stems: [], lines: [...lines, curve] };
  };
}

const heightsOf = (channels: ChannelShapes[], plot: Plot): number[] =>
  channels.flatMap(({ lines, stems }) => [
    ...lines.flatMap(({ ys }) => [Math.min(...ys) / PATH_UNITS, Math.max(...ys) / PATH_UNITS]),
    ...stems.map(({ baseDb, gainDb }) => yOfDb(plot, baseDb + gainDb)),
  ]);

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

/** The area that each selected band covers by itself, at rest. A lone comb on no floor has its envelopes. */
export function selectionPath(scene: CurveScene, selected: readonly number[]): string {
  const combs = scene.bands.filter(({ type, enabled }) => enabled && isHarmonic(type));
  const isOnlyComb = (band: Band) => combs.length === 1 && combs[0] === band && !band.keepTone;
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
    const { bands, plot } = scene;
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
      : NO_SHAPES;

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
        : { ...paths, ...stemPaths(stems, plot, (note) => (shares(note) ? half : 0)) };
    const differs = (Object.keys(NOTHING) as (keyof ChannelDrawing)[]).some(
      (name) => side.paths[name] !== mid.paths[name],
    );

    return {
      mid: withStems(mid.paths, mid.stems, -1),
      side: differs ? withStems(side.paths, sideStems, 1) : NOTHING,
      heights: () => heightsOf([mid, side], plot),
    };
  };
}

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildScale, noteAmount } from '../../music';
import { defaultDynamics } from '../../state';
import { stateWith } from '../../testing/states';
import { closeSpan, distance, FULL_VIEW, hzAt, selectionOf, viewAround } from '..';
import { keyWidth, visibleHandles, visibleTeeth, xOfHz, yOfDb } from '..';
import { fakeGraph } from '../testing/fake-graph';
import { imperfectHand } from '../testing/imperfect-hand';
import { tipDbAt } from './whole-teeth';

const PLOTS = { phone: { width: 342, height: 480 }, tablet: { width: 1132, height: 560 } };
const PLAYS = 40;
/** Of two things nearer than this, a finger that is 12 points off can be on the wrong one. */
const DISTINCT = 28;

/** Twelve bands, one of them a wide comb, with four peak names and any band selected. */
function crowded(size, zoomed, random) {
  const between = (low, high) => low + (high - low) * random();
  const viewport = zoomed ? viewAround(between(3, 7), 0.5, closeSpan(size.width)) : FULL_VIEW;
  const plot = { ...size, viewport, rangeDb: 24 };
  const spot = () => ({ x: between(30, size.width - 30), y: between(40, size.height - 40) });
  const bands = Array.from({ length: 12 }, (_, index) => ({
    freqHz: zoomed && index > 4 ? 30 * 500 ** random() : hzAt(plot, spot().x),
    gainDb: between(2, 14) * (index % 2 ? -1 : 1),
    q: between(6, 12),
    dynamics: index === 1 ? defaultDynamics() : null,
  }));
  Object.assign(bands[0], { type: 'harmonicBell', q: 0.3, inKeyGainDb: 9, outKeyGainDb: -7 });
  const graph = fakeGraph(stateWith(bands, buildScale(Math.floor(between(0, 12)), 'major')), {
    plot,
    selection: selectionOf([Math.floor(between(0, 4))]),
  });
  const onTap = () => graph.calls.push('name');
  graph.tapAreas = [0, 1, 2, 3].map(() => ({ ...spot(), width: 44, height: 44, onTap }));

  const scene = graph.delegate.scene();
  const handles = visibleHandles(plot, scene.bands, scene.selection.primary);
  const teeth = visibleTeeth(scene, 0).map((tooth) => {
    return { ...tooth, footY: yOfDb(plot, tipDbAt(scene, tooth, 0)) };
  });
  const toTooth = (point, { x, y, footY }) =>
    distance(point, { x, y: [y, footY, point.y].sort((a, b) => a - b)[1] });
  const clear = (point, gap, things, measure = distance) =>
    things.every((it) => it === point || measure(point, it) > gap);
  const distinct = handles.filter((it) => clear(it, DISTINCT, handles));
  return {
    graph,
    spot,
    handles,
    offHandles: (point) => clear(point, 48, handles),
    isEmpty: (point) =>
      clear(point, 48, handles) &&
      clear(point, 44, teeth, toTooth) &&
      clear(point, 56, scene.tapAreas),
    nodes: distinct.filter(({ kind, x }) => kind === 'node' && x > 0 && x < plot.width),
    others: distinct.filter(({ kind }) => kind !== 'node'),
    teeth,
    /** Any place along each tooth. */
    toothSpots: teeth
      .map((it) => ({ ...it, y: between(it.y, it.footY) }))
      .filter((it) => it.y > 14 && it.y < plot.height - 14 && clear(it, 40, handles))
      .filter((it) => teeth.every((other) => other.x === it.x || toTooth(it, other) > DISTINCT)),
  };
}

/** Everything that a gesture changed but for the selection, in words. */
function changes(before, graph) {
  const [was, now] = [before.state, graph.state].map(({ scaleSlots }) => scaleSlots[0].scale);
  return [
    ...graph.state.bands.flatMap((band) => {
      const old = before.state.bands[band.index];
      if (!old) return band.gainDb ? 'added with gain' : 'added';
      return Object.keys(band).flatMap((it) => (band[it] === old[it] ? [] : `${band.index} ${it}`));
    }),
    ...now.notes.flatMap((isIn, note) => (isIn === was.notes[note] ? [] : `note ${note}`)),
    ...now.notes.flatMap((_, it) =>
      noteAmount(now, it) === noteAmount(was, it) ? [] : `amount ${it}`,
    ),
    ...(graph.plot.viewport === before.plot.viewport ? [] : ['view']),
    ...graph.calls,
  ].sort();
}

const gainOf = ({ band }) => `${band.index} ${band.index === 0 ? 'inKeyGainDb' : 'gainDb'}`;
const amountOf = ({ midi }) => `amount ${midi % 12}`;
const by = ({ x, y }, dx, dy) => ({ x: x + dx, y: y + dy });
const pull = (hand) => [hand.between(-4, 4), hand.oneOf([-1, 1]) * hand.between(30, 60)];
const keyAt = ({ graph }, { x }) => ({ x, y: graph.plot.height + 22 });

function pinchAround(centre, hand) {
  const angle = hand.between(0, Math.PI);
  const out = (length) => [length * Math.cos(angle), length * Math.sin(angle)];
  return [-1, 1].map((side) => [by(centre, ...out(side * 45)), out(side * 40)]);
}

// Each plays a gesture of the guide and gives the changes that it meant, or nothing if the graph
// has no place for it.
const ANY_VIEW = {
  'tap the graph'({ spot, isEmpty }, hand, at = spot()) {
    if (isEmpty(at)) return (hand.play([[at]]), ['added']);
  },
  'tap, then drag'({ spot, isEmpty }, hand, at = spot()) {
    if (isEmpty(at)) return (hand.play([[at]]), hand.play([[at, pull(hand)]]), ['added with gain']);
  },
  'tap a name'({ graph, offHandles }, hand, at = graph.tapAreas[0]) {
    if (offHandles(at)) return (hand.play([[at]]), ['name']);
  },
  'tap a node'({ graph, nodes }, hand, node = hand.oneOf(nodes)) {
    hand.play([[node]]);
    return graph.selection.primary === node.band.index ? [] : ['selection'];
  },
  'double-tap a node'({ nodes }, hand, node = hand.oneOf(nodes)) {
    return (hand.play([[node]]), hand.play([[node]]), [gainOf(node)]);
  },
  'hold a node': ({ nodes }, hand) => (hand.play([[hand.oneOf(nodes)]], 600), ['openEditor']),
  'drag a node'({ graph, nodes }, hand, node = hand.oneOf(nodes)) {
    hand.play([[node, [node.x < graph.plot.width / 2 ? 60 : -60, 30]]], hand.between(0, 600));
    return [`${node.band.index} freqHz`, gainOf(node)];
  },
  'drag a node upright'({ nodes }, hand, node = hand.oneOf(nodes)) {
    return (hand.play([[node, pull(hand)]], hand.between(0, 600)), [gainOf(node)]);
  },
  'drag the diamond or the triangle'({ others: [handle] }, hand) {
    if (!handle) return;
    hand.play([[handle, pull(hand)]]);
    return [handle.kind === 'range' ? '1 dynamics' : '0 outKeyGainDb'];
  },
  'rest a second finger'({ nodes, spot, offHandles }, hand, node = hand.oneOf(nodes), at = spot()) {
    if (offHandles(at)) return (hand.play([[node, pull(hand)], [at]]), [gainOf(node)]);
  },
  'pinch a node'({ nodes, handles }, hand, node = hand.oneOf(nodes)) {
    const fingers = pinchAround(node, hand);
    const isOnOther = ([at]) => handles.some((it) => it !== node && distance(it, at) < 38);
    if (!fingers.some(isOnOther)) return (hand.play(fingers), [`${node.band.index} q`]);
  },
  'drag two nodes'({ nodes }, hand, pair = [hand.oneOf(nodes), hand.oneOf(nodes)]) {
    if (pair[0] !== pair[1])
      return (hand.play(pair.map((it) => [it, pull(hand)])), pair.map(gainOf));
  },
  'drag a group'({ graph, nodes }, hand, group = nodes.filter(({ band }) => band.index > 1)) {
    if (group.length < 2) return;
    graph.selection = selectionOf(group.map(({ band }) => band.index));
    return (hand.play([[hand.oneOf(group), pull(hand)]]), group.map(gainOf));
  },
  'tap with two fingers'({ spot }, hand, at = spot()) {
    return (hand.play([[at], [by(at, 60, hand.between(-25, 25))]]), ['toggleZoom']);
  },
  'pinch the graph'({ spot, offHandles }, hand, at = spot(), fingers = pinchAround(at, hand)) {
    if ([[at], ...fingers].every(([it]) => offHandles(it))) return (hand.play(fingers), ['view']);
  },
};

const UNZOOMED = {
  'draw a loop'({ graph, nodes, offHandles }, hand, node = hand.oneOf(nodes)) {
    const from = by(node, -50, -50);
    if (!offHandles(from)) return;
    hand.play([[from, [0, 100], [100, 0], [0, -100], [-90, 0]]], hand.between(0, 900)); // prettier-ignore
    return graph.selection.indices.includes(node.band.index) ? [] : ['selection'];
  },
  'tap a narrow key': (scene, hand) => (hand.play([[keyAt(scene, scene.spot())]]), ['zoomIn']),
  'tap the top of a narrow key'({ graph, spot, isEmpty }, hand) {
    const at = { ...spot(), y: graph.plot.height };
    if (isEmpty(at)) return (hand.play([[at]]), ['zoomIn']);
  },
};

const hasWideKeys = ({ graph }) => keyWidth(graph.plot) > DISTINCT;
const ZOOMED = {
  pan({ spot, offHandles }, hand, at = spot()) {
    if (!offHandles(at)) return;
    return (hand.play([[at, [90, hand.between(-30, 30)]]], hand.between(0, 900)), ['view']);
  },
  'pull a tooth'({ toothSpots }, hand, at = hand.oneOf(toothSpots)) {
    if (at) return (hand.play([[at, pull(hand)]], hand.between(0, 900)), [amountOf(at)]);
  },
  'pull two teeth'({ toothSpots }, hand, [a, b] = [0, 1].map(() => hand.oneOf(toothSpots))) {
    if (!a || amountOf(a) === amountOf(b) || Math.abs(a.x - b.x) < 44) return;
    return (hand.play([a, b].map((at) => [at, pull(hand)])), [a, b].map(amountOf));
  },
  'pull a key'(scene, hand, tooth = hand.oneOf(scene.teeth)) {
    if (hasWideKeys(scene))
      return (hand.play([[keyAt(scene, tooth), pull(hand)]]), [amountOf(tooth)]);
  },
  'hold a key'(scene, hand, tooth = hand.oneOf(scene.teeth)) {
    if (!hasWideKeys(scene)) return;
    return (hand.play([[keyAt(scene, tooth)]], 700), [`note ${tooth.midi % 12}`]);
  },
  'tap a key'(scene, hand, tooth = hand.oneOf(scene.teeth), { graph } = scene) {
    if (!hasWideKeys(scene)) return;
    hand.play([[keyAt(scene, tooth)]]);
    const { index, freqHz } = graph.band(graph.selection.primary);
    return Math.abs(xOfHz(graph.plot, freqHz) - tooth.x) < 1 ? [`${index} freqHz`] : ['that key'];
  },
};

it.each([
  ['phone', 'unzoomed'],
  ['phone', 'zoomed'],
  ['tablet', 'unzoomed'],
  ['tablet', 'zoomed'],
])(
  'on a crowded %s, %s, 99%% of gestures do what was meant, and the rest nothing',
  (size, view) => {
    const draws = fc.sample(fc.noBias(fc.infiniteStream(fc.nat(9999))), {
      seed: 23,
      numRuns: 1,
    })[0];
    const random = () => draws.next().value / 10_000;
    const gestures = { ...ANY_VIEW, ...(view === 'zoomed' ? ZOOMED : UNZOOMED) };
    const results = Object.entries(gestures).flatMap(([name, gesture]) =>
      Array.from({ length: PLAYS }).flatMap(() => {
        const scene = crowded(PLOTS[size], view === 'zoomed', random);
        const before = { ...scene.graph };
        const meant = scene.nodes.length > 0 && gesture(scene, imperfectHand(scene.graph, random));
        return meant
          ? { name, meant: `${meant.sort()}`, did: `${changes(before, scene.graph)}` }
          : [];
      }),
    );
    const failed = results.filter(({ meant, did }) => meant !== did);
    expect(failed.filter(({ did }) => did !== '')).toEqual([]);
    expect(results.length).toBeGreaterThan(10 * PLAYS);
    expect(failed.length / results.length).toBeLessThanOrEqual(0.01);
  },
);

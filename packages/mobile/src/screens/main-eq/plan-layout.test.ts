import fc from 'fast-check';
import { leastWidth, planLayout, shows } from './plan-layout';

const CLOSED = { panelsOpen: false, keyboard: 'closed' };
const SEEDED = { seed: 440, numRuns: 1000 };

const size = (width, height) =>
  fc.record({
    width: fc.integer({ min: width, max: 1600 }),
    height: fc.integer({ min: height, max: 1400 }),
  });

const anySituation = fc
  .tuple(
    fc.oneof(
      fc.record({
        room: fc.oneof(size(320, 540), size(568, 320)),
        hasTransport: fc.constant(true),
      }),
      fc.record({ room: size(480, 320), hasTransport: fc.constant(false) }),
    ),
    fc.record({
      hasResonator: fc.boolean(),
      hasChordLane: fc.boolean(),
      hasSecondTrack: fc.boolean(),
    }),
    fc.constantFrom(
      CLOSED,
      { panelsOpen: true, keyboard: 'closed' },
      { panelsOpen: true, keyboard: 'behind' },
      { panelsOpen: true, keyboard: 'front' },
      { panelsOpen: false, keyboard: 'front' },
    ),
  )
  .map(([screen, parts, open]) => ({ ...screen, ...parts, ...open }));

const always = (check) =>
  fc.assert(
    fc.property(anySituation, (situation) => void check(planLayout(situation), situation)),
    SEEDED,
  );

it('fills the room with its parts, and leaves a graph that can be used', () => {
  always((layout, { room }) => {
    const { toolbar, tabs, graph, bandBar, panels, keyboard, transport } = layout;
    const rows = [layout.chordLane, layout.secondTrack];
    const boxes = [toolbar.box, tabs.box, graph, ...rows, bandBar, panels, keyboard, transport];
    const area = boxes.reduce((sum, box) => sum + (box ? box.width * box.height : 0), 0);
    expect(area).toBe(room.width * room.height);
    expect(graph.height).toBeGreaterThanOrEqual(140);
    expect(graph.width).toBeGreaterThanOrEqual(160);
  });
});

it('moves no bar when a panel opens', () => {
  always((layout, situation) => {
    const { toolbar, tabs, transport } = planLayout({ ...situation, ...CLOSED });
    expect(layout).toMatchObject({ toolbar, tabs, transport });
  });
});

it('takes the room for the chord lane and the second track from the graph alone', () => {
  always((layout, situation) => {
    const { graph, chordLane, secondTrack, ...others } = planLayout({
      ...situation,
      hasChordLane: false,
      hasSecondTrack: false,
    });
    expect([chordLane, secondTrack]).toEqual([undefined, undefined]);
    expect(layout).toMatchObject({
      ...others,
      stripHeight: expect.any(Number),
      graph: { top: graph.top, width: graph.width },
    });
  });
});

it('shows both rows on any screen while the panels are closed', () => {
  always((_, situation) => {
    const { chordLane, secondTrack } = planLayout({ ...situation, ...CLOSED });
    expect([!!chordLane, !!secondTrack]).toEqual([
      situation.hasChordLane,
      situation.hasSecondTrack,
    ]);
  });
});

it('shows a row under a zoomed graph only if that leaves a plot that can be used', () => {
  always((_, situation) => {
    const { graph, stripHeight, chordLane, secondTrack } = planLayout({
      ...situation,
      zoomed: true,
    });
    const overviewHeight = 44;
    if (chordLane ?? secondTrack)
      expect(graph.height - overviewHeight - stripHeight).toBeGreaterThanOrEqual(114);
  });
});

it('puts Undo, A/B, Auto and Bypass in the lower half of a phone', () => {
  always(({ tabs }, { room }) => {
    if (room.width >= 720 && room.height >= 500) return;
    expect(tabs.items.slice(0, 4)).toEqual(['undo', 'compare', 'autoGain', 'bypass']);
    expect(tabs.box.top).toBeGreaterThan(room.height / 2);
  });
});

it('always has the main buttons, each with room for a finger', () => {
  const main = ['undo', 'compare', 'autoGain', 'bypass', 'key', 'band', 'master', 'tools', 'zoom'];
  always((layout, { hasTransport }) => {
    expect(main.filter((item) => !shows(layout, item))).toEqual([]);
    expect(layout.transport !== undefined).toBe(hasTransport);
    for (const { box, items } of [layout.toolbar, layout.tabs]) {
      expect(leastWidth(items)).toBeLessThanOrEqual(box.width);
    }
  });
});

import fc from 'fast-check';
import { planLayout, shows } from './plan-layout';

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
    fc.boolean(),
    fc.constantFrom(
      CLOSED,
      { panelsOpen: true, keyboard: 'closed' },
      { panelsOpen: true, keyboard: 'behind' },
      { panelsOpen: true, keyboard: 'front' },
      { panelsOpen: false, keyboard: 'front' },
    ),
  )
  .map(([screen, hasResonator, open]) => ({ ...screen, hasResonator, ...open }));

const always = (check) =>
  fc.assert(
    fc.property(anySituation, (situation) => void check(planLayout(situation), situation)),
    SEEDED,
  );

it('fills the room with its parts, and leaves a graph that can be used', () => {
  always(({ toolbar, tabs, graph, bandBar, panels, keyboard, transport }, { room }) => {
    const boxes = [toolbar.box, tabs.box, graph, bandBar, panels, keyboard, transport];
    const area = boxes.reduce((sum, box) => sum + (box ? box.width * box.height : 0), 0);
    expect(area).toBe(room.width * room.height);
    expect(graph.height).toBeGreaterThanOrEqual(150);
    expect(graph.width).toBeGreaterThanOrEqual(160);
  });
});

it('moves no bar when a panel opens', () => {
  always((layout, situation) => {
    const { toolbar, tabs, transport } = planLayout({ ...situation, ...CLOSED });
    expect(layout).toMatchObject({ toolbar, tabs, transport });
  });
});

it('always has the main buttons, each with room for a finger', () => {
  const main = ['undo', 'compare', 'autoGain', 'bypass', 'key', 'band', 'master', 'tools', 'zoom'];
  const LEAST_WIDTHS = { preset: 92, key: 90, rule: 17 };
  always((layout, { hasTransport }) => {
    expect(main.filter((item) => !shows(layout, item))).toEqual([]);
    expect(layout.transport !== undefined).toBe(hasTransport);
    for (const { box, items } of [layout.toolbar, layout.tabs]) {
      const needed = items.reduce((sum, item) => sum + (LEAST_WIDTHS[item] ?? 44), 0);
      expect(needed).toBeLessThanOrEqual(box.width);
    }
  });
});

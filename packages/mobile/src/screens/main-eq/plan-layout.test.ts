import { planLayout, shows, TOOLBAR_HEIGHT } from './plan-layout';

const PHONES = [
  [320, 568, 20],
  [360, 640, 72],
  [375, 667, 20],
  [375, 812, 84],
  [390, 844, 81],
  [430, 932, 93],
];

it.each(PHONES)(
  'zoomed at %i×%i, less %i of safe areas, the plot gets 60%',
  (width, height, bars) => {
    const room = { width, height: height - bars };
    const layout = planLayout({ window: { width, height }, room, zoomed: true, panelsOpen: false });
    const taken = TOOLBAR_HEIGHT + 44 * (2 + layout.rows.length) + (layout.transport ? 56 : 0);
    expect(room.height - taken).toBeGreaterThanOrEqual(0.6 * height);
    expect(shows(layout, 'band') && shows(layout, 'zoom')).toBe(true);
    expect(shows(layout, 'play')).toBe(!layout.transport);
  },
);

import type { Size } from '../../theme/device';
import { TOUCH } from '../../theme/theme';
import { cutter, type Box, type Cutter } from './boxes';

/** What a bar can hold. A control with no place in a bar is under Tools or More. */
// prettier-ignore
export type BarItem =
  | 'preset' | 'undo' | 'redo' | 'compare' | 'copy' | 'autoGain' | 'delta' | 'bypass'
  | 'key' | 'keyboard' | 'band' | 'master' | 'zoom' | 'export' | 'settings' | 'more'
  | 'fine' | 'select' | 'snap' | 'spectrum' | 'tools' | 'rule';

export interface Bar {
  box: Box;
  items: BarItem[];
  buttonWidth: number;
}

/** Where each part of the main screen goes. A part with no box is out of view. */
export interface Layout {
  toolbar: Bar;
  /** The lower row of buttons. */
  tabs: Bar;
  graph: Box;
  /** The part of the graph's height that its note strip has. */
  stripHeight: number;
  chordLane?: Box;
  secondTrack?: Box;
  bandBar?: Box;
  panels?: Box;
  keyboard?: Box;
  transport?: Box;
  /** The room for the Tools tray, which keeps to its lower right corner. */
  tray: Box;
}

type Boxes = Omit<Layout, 'stripHeight'>;

export interface Situation {
  /** The screen less its safe areas. */
  room: Size;
  hasTransport: boolean;
  hasResonator: boolean;
  hasChordLane?: boolean;
  hasSecondTrack?: boolean;
  panelsOpen: boolean;
  zoomed?: boolean;
  /** The resonator's keyboard, and whether it was opened after the other panels. */
  keyboard: 'closed' | 'behind' | 'front';
}

const ROW = 52;
/** The least that a transport needs. With it a zoomed plot still gets 60% of 375×667. */
const LOW_TRANSPORT = 46;
const TRANSPORT = 64;
const KEYBOARD_HEIGHT = 320;
/** The note strip, and a plot in which a node can still be dragged. */
const LEAST_GRAPH_HEIGHT = 140;
/** In a low graph the note strip gives way to the plot, until a zoom makes its keys wide enough to tap. */
const SLIM_STRIP = { under: 420, height: 26 };
/** The same plot, with the overview and the whole note strip. */
const LEAST_ZOOMED_HEIGHT = LEAST_GRAPH_HEIGHT + 2 * TOUCH - SLIM_STRIP.height;
const TRAY_WIDTH = 400;
const TRAY_HEIGHT = 4 * TOUCH + 16;
/** The least widths of the chord lane and of the second track's buttons, where they share a row. */
const LEAST_LANE_WIDTH = 240;
const SECOND_TRACK_WIDTH = 320;

/** On the smallest phones a zoomed plot gets 60% of the height only if the band's bar gives way. */
const isCramped = ({ width, height }: Size): boolean => width < 375 && height < 667;

const when = (condition: boolean, ...items: BarItem[]): BarItem[] => (condition ? items : []);

/** What is pressed most. On a phone these lie under the thumb. */
const COMPARING: BarItem[] = ['undo', 'compare', 'autoGain', 'bypass'];

const LEAST_WIDTHS: Partial<Record<BarItem, number>> = { preset: 88, key: 94, rule: 17 };
const BAR_PADDING = 4;

export const leastWidth = (items: BarItem[]): number =>
  items.reduce((sum, item) => sum + (LEAST_WIDTHS[item] ?? TOUCH), BAR_PADDING);

/** A bar of `items`. It leaves out as many of the `spare` ones as it must, the first first. */
function bar(box: Box, buttonWidth: number, items: BarItem[], spare: BarItem[] = []): Bar {
  if (spare.length === 0 || leastWidth(items) <= box.width) return { box, items, buttonWidth };
  const fewer = items.filter((item) => item !== spare[0]);
  return bar(box, buttonWidth, fewer, spare.slice(1));
}

/**
 * Cuts the rows that come and go off the graph, after every other part has its box. They share a
 * row where it is wide enough. A row that would leave too little of the graph is out of view.
 */
function underGraph(situation: Situation, graph: Cutter, height: number) {
  const { hasChordLane, hasSecondTrack, zoomed } = situation;
  const spare = graph.rest.height - (zoomed ? LEAST_ZOOMED_HEIGHT : LEAST_GRAPH_HEIGHT);
  const rows = Math.floor(spare / height);
  const { width } = graph.rest;
  if (rows < 1) return {};
  if (hasChordLane && hasSecondTrack && width >= LEAST_LANE_WIDTH + SECOND_TRACK_WIDTH) {
    const row = cutter(graph.bottom(height));
    return {
      secondTrack: row.right(Math.max(SECOND_TRACK_WIDTH, Math.round(0.4 * width))),
      chordLane: row.rest,
    };
  }
  const secondFits = width >= SECOND_TRACK_WIDTH && rows > (hasChordLane ? 1 : 0);
  return {
    secondTrack: hasSecondTrack && secondFits ? graph.bottom(height) : undefined,
    chordLane: hasChordLane ? graph.bottom(height) : undefined,
  };
}

/** With room for only one of them, the newer of the keyboard and the panels shows. */
function oneDock(
  { panelsOpen, keyboard }: Situation,
  forPanels: () => Box,
  forKeyboard: () => Box,
) {
  if (keyboard === 'front') return { keyboard: forKeyboard() };
  return panelsOpen ? { panels: forPanels() } : {};
}

function trayIn({ left, top, width, height }: Box): Box {
  const trayWidth = width < TRAY_WIDTH + TOUCH ? width : TRAY_WIDTH;
  return { left: left + width - trayWidth, top, width: trayWidth, height };
}

/** It leaves room for the chord lane, which the pads record into. */
const keyboardBelow = (screen: Cutter, row: number) => () =>
  screen.bottom(Math.min(KEYBOARD_HEIGHT, screen.rest.height - LEAST_GRAPH_HEIGHT - row));

/** The most used buttons are in a row above the transport, with the band's bar or the panels above them. */
function upright(situation: Situation, screen: Cutter): Boxes {
  const { room, hasTransport, hasResonator, zoomed } = situation;
  const crampedZoom = zoomed && isCramped(room);
  const short = room.height < 740;
  const row = short ? TOUCH : ROW;
  const toolbar = screen.top(short ? TOUCH : 48);
  const transport = hasTransport ? screen.bottom(short ? LOW_TRANSPORT : TRANSPORT) : undefined;
  const tabs = screen.bottom(row);
  const tray = trayIn(screen.rest);
  const dock = oneDock(
    situation,
    () => screen.bottom(Math.round(0.56 * screen.rest.height)),
    keyboardBelow(screen, row),
  );
  return {
    toolbar: bar(
      toolbar,
      46,
      ['preset', 'key', 'redo', 'master', ...when(hasTransport, 'export'), 'more'],
      ['redo'],
    ),
    tabs: bar(
      tabs,
      room.width / 7,
      [...COMPARING, ...when(hasResonator, 'keyboard'), 'band', 'tools', 'zoom'],
      ['keyboard'],
    ),
    bandBar: dock.panels || dock.keyboard || crampedZoom ? undefined : screen.bottom(row),
    ...(!crampedZoom && underGraph(situation, screen, row)),
    graph: screen.rest,
    ...dock,
    transport,
    tray,
  };
}

/** Two rows: the toolbar beside the transport, and the band's bar beside the most used buttons. */
function low(situation: Situation, screen: Cutter): Boxes {
  const { room, hasTransport, hasResonator } = situation;
  const [top, bottom] = [cutter(screen.top(LOW_TRANSPORT)), cutter(screen.bottom(TOUCH))];
  // Each of these is in the lower row if that leaves the band's bar enough, and else in the upper.
  const lower = [
    ...when(room.width >= 720, 'band'),
    ...when(hasTransport || room.width >= 600, 'tools', 'zoom'),
  ];
  const upper = (item: BarItem) => when(!lower.includes(item), item);
  const tabs = bottom.right(leastWidth([...COMPARING, ...lower]) + (room.width >= 640 ? 16 : 0));
  const transportWidth = room.width >= 620 ? Math.max(300, room.width - 412) : 250;
  const transport = hasTransport ? top.right(transportWidth) : undefined;
  const tray = trayIn(screen.rest);
  const dock = oneDock(
    situation,
    () => screen.right(room.width >= 700 ? 320 : 288),
    () => screen.right(Math.max(320, Math.round(room.width / 2))),
  );
  return {
    toolbar: bar(
      top.rest,
      46,
      // prettier-ignore
      [
        'preset', 'key', 'redo', ...when(hasResonator, 'keyboard'), ...upper('band'), 'master',
        ...upper('tools'), ...upper('zoom'), ...when(hasTransport, 'export'), 'more',
      ],
      ['redo', 'export', 'keyboard'],
    ),
    tabs: bar(tabs, 48, [...COMPARING, ...lower]),
    bandBar: bottom.rest,
    ...underGraph(situation, screen, TOUCH),
    graph: screen.rest,
    ...dock,
    transport,
    tray,
  };
}

/** The panels' buttons are in the toolbar, and the tools beside the band's bar. */
function tablet(situation: Situation, screen: Cutter): Boxes {
  const { room, hasTransport, hasResonator, panelsOpen, keyboard } = situation;
  const { width } = room;
  const roomy = width >= 1080;
  const withSnap = width >= 1300;
  const toolbar = screen.top(ROW);
  const transport = hasTransport ? screen.bottom(TRANSPORT) : undefined;
  const bottom = cutter(screen.bottom(ROW));
  const tabs = bottom.right(176 + (roomy ? 268 : 0) + (withSnap ? 196 : 0));
  const tray = trayIn(screen.rest);
  const dock =
    width > room.height
      ? {
          panels: panelsOpen ? screen.right(width >= 900 ? 344 : 320) : undefined,
          keyboard: keyboard === 'closed' ? undefined : keyboardBelow(screen, ROW)(),
        }
      : oneDock(
          situation,
          () => screen.bottom(Math.round(0.46 * screen.rest.height)),
          keyboardBelow(screen, ROW),
        );
  return {
    toolbar: bar(
      toolbar,
      roomy ? 62 : 50,
      // prettier-ignore
      [
        'preset', 'undo', 'redo', 'compare', ...when(width >= 940, 'copy'), 'autoGain',
        ...when(width >= 800, 'delta'), 'bypass', 'rule', 'key', ...when(hasResonator, 'keyboard'),
        'band', 'master', 'zoom', ...when(hasTransport, 'export'), ...when(roomy, 'settings'), 'more',
      ],
    ),
    tabs: bar(tabs, 54, [
      'rule',
      ...when(withSnap, 'snap'),
      ...when(roomy, 'spectrum'),
      'fine',
      'select',
      'tools',
    ]),
    bandBar: bottom.rest,
    ...underGraph(situation, screen, ROW),
    graph: screen.rest,
    ...dock,
    transport,
    tray,
  };
}

/**
 * Gives each part its box. The bars depend on the room alone, so no button moves when the graph
 * zooms or a panel opens.
 */
export function planLayout(situation: Situation): Layout {
  const { width, height } = situation.room;
  const screen = cutter({ left: 0, top: 0, width, height });
  const arrange = height < 500 && width > height ? low : width < 720 ? upright : tablet;
  const boxes = arrange(situation, screen);
  const isSlim = !situation.zoomed && boxes.graph.height < SLIM_STRIP.under;
  return { ...boxes, stripHeight: isSlim ? SLIM_STRIP.height : TOUCH };
}

export const shows = ({ toolbar, tabs }: Layout, item: BarItem): boolean =>
  toolbar.items.includes(item) || tabs.items.includes(item);

/** What the open Tools tray covers, at its fullest. */
export const trayBox = ({ tray }: Layout): Box => cutter(tray).bottom(TRAY_HEIGHT);

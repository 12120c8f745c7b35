import type { Size } from '../../theme/device';
import { TOUCH } from '../../theme/theme';

/** What a bar can hold. A control with no place in a bar is under Tools or More. */
// prettier-ignore
export type BarItem =
  | 'preset' | 'undo' | 'redo' | 'compare' | 'copy' | 'autoGain' | 'delta' | 'bypass'
  | 'key' | 'keyboard' | 'band' | 'master' | 'zoom' | 'settings' | 'more'
  | 'fine' | 'select' | 'snap' | 'spectrum' | 'tools' | 'rule';

export interface Box extends Size {
  left: number;
  top: number;
}

export interface Bar {
  box: Box;
  items: BarItem[];
  buttonWidth: number;
}

/** Where each part of the main screen goes. A part with no box is out of view. */
export interface Layout {
  toolbar: Bar;
  /** The second bar, which has Tools. */
  tabs: Bar;
  graph: Box;
  bandBar?: Box;
  panels?: Box;
  keyboard?: Box;
  transport?: Box;
  /** The room for the Tools tray, which keeps to the corner next to its button. */
  tray: Box & { from: 'top' | 'bottom' };
}

export interface Situation {
  /** The screen less its safe areas. */
  room: Size;
  hasTransport: boolean;
  hasResonator: boolean;
  panelsOpen: boolean;
  /** The graph is zoomed, in a room that `isCramped`. */
  crampedZoom?: boolean;
  /** The resonator's keyboard, and whether it was opened after the other panels. */
  keyboard: 'closed' | 'behind' | 'front';
}

const ROW = 52;
/** The least that a transport needs. With it a zoomed plot still gets 60% of 375×667. */
const LOW_TRANSPORT = 46;
const TRANSPORT = 64;
const KEYBOARD_HEIGHT = 320;
/** The note strip, and a plot in which a node can still be dragged. */
const LEAST_GRAPH_HEIGHT = 150;
const TRAY_WIDTH = 400;
const TRAY_HEIGHT = 4 * TOUCH + 16;
/** The band's bar with its type, its main values and Delete, and with Solo too. */
const BAND_BAR = { least: 320, withSolo: 372 };

/** On the smallest phones a zoomed plot gets 60% of the height only if the band's bar gives way. */
export const isCramped = ({ width, height }: Size): boolean => width < 375 && height < 667;

/** Cuts boxes off the edges of a room. `rest` is what is left. */
function cutter(room: Box) {
  const rest = { ...room };
  const cut =
    (axis: 'top' | 'left', length: 'height' | 'width', fromStart: boolean) =>
    (size: number): Box => {
      const box = { ...rest, [length]: size };
      rest[length] -= size;
      if (fromStart) rest[axis] += size;
      else box[axis] += rest[length];
      return box;
    };
  return {
    rest,
    top: cut('top', 'height', true),
    bottom: cut('top', 'height', false),
    right: cut('left', 'width', false),
  };
}

type Cutter = ReturnType<typeof cutter>;

const when = (condition: boolean, ...items: BarItem[]): BarItem[] => (condition ? items : []);

/** The preset's name and the buttons that edit and compare, for a width of 276 or more. */
const editItems = (width: number): BarItem[] => [
  'preset',
  'undo',
  ...when(width >= 316, 'redo'),
  'compare',
  ...when(width >= 520, 'copy'),
  'autoGain',
  ...when(width >= 376, 'delta'),
  'bypass',
];

const panelItems = (withKeyboard: boolean): BarItem[] => [
  ...when(withKeyboard, 'keyboard'),
  'band',
  'master',
];

const editBar = (box: Box, items: BarItem[]): Bar => ({ box, items, buttonWidth: 46 });

const tabBar = (box: Box, items: BarItem[]): Bar => ({ box, items, buttonWidth: 58 });

/** With room for only one of them, the newer of the keyboard and the panels shows. */
function oneDock(
  { panelsOpen, keyboard }: Situation,
  forPanels: () => Box,
  forKeyboard: () => Box,
) {
  if (keyboard === 'front') return { keyboard: forKeyboard() };
  return panelsOpen ? { panels: forPanels() } : {};
}

function trayIn(
  { left, top, width, height }: Box,
  from: Layout['tray']['from'],
  toolsEnd = left + width,
) {
  const trayWidth = width < TRAY_WIDTH + TOUCH ? width : TRAY_WIDTH;
  return { left: Math.max(left, toolsEnd - trayWidth), top, width: trayWidth, height, from };
}

const keyboardBelow = (screen: Cutter) => () =>
  screen.bottom(Math.min(KEYBOARD_HEIGHT, screen.rest.height - LEAST_GRAPH_HEIGHT));

/** One fixed row of tabs, with the band's bar or the panels above it. */
function upright(situation: Situation, screen: Cutter): Layout {
  const { room, hasTransport, hasResonator, crampedZoom } = situation;
  const short = room.height < 740;
  const row = short ? TOUCH : ROW;
  const toolbar = screen.top(short ? TOUCH : 48);
  const transport = hasTransport ? screen.bottom(short ? LOW_TRANSPORT : TRANSPORT) : undefined;
  const tabs = screen.bottom(row);
  const tray = trayIn(screen.rest, 'bottom');
  const dock = oneDock(
    situation,
    () => screen.bottom(Math.round(0.56 * screen.rest.height)),
    keyboardBelow(screen),
  );
  return {
    toolbar: editBar(toolbar, [...editItems(room.width - TOUCH), 'more']),
    tabs: tabBar(tabs, ['key', ...panelItems(hasResonator), 'tools', 'zoom']),
    bandBar: dock.panels || dock.keyboard || crampedZoom ? undefined : screen.bottom(row),
    graph: screen.rest,
    ...dock,
    transport,
    tray,
  };
}

/** Two rows, each shared by two bars, and the panels at the side. */
function low(situation: Situation, screen: Cutter): Layout {
  const { room, hasTransport, hasResonator } = situation;
  const [top, bottom] = [cutter(screen.top(LOW_TRANSPORT)), cutter(screen.bottom(LOW_TRANSPORT))];
  // The tabs go beside the toolbar if both fit, and else beside the band's bar.
  const tabsOnTop = room.width >= 640;
  const keyInTabs = tabsOnTop || hasTransport;
  const tabsWidth = tabsOnTop ? Math.min(368, room.width - 320) : keyInTabs ? 280 : 188;
  const tabs = (tabsOnTop ? top : bottom).right(tabsWidth);
  const transportWidth = room.width - (room.width >= 780 ? BAND_BAR.withSolo : BAND_BAR.least);
  const transport = hasTransport ? (tabsOnTop ? bottom : top).right(transportWidth) : undefined;
  const tray = trayIn(screen.rest, tabsOnTop ? 'top' : 'bottom');
  const dockWidth = room.width >= 700 ? 320 : 288;
  const dock = oneDock(
    situation,
    () => screen.right(dockWidth),
    () => screen.right(Math.max(320, Math.round(room.width / 2))),
  );
  const keyWidth = keyInTabs ? 0 : 112;
  return {
    toolbar: editBar(top.rest, [
      ...editItems(top.rest.width - TOUCH - keyWidth),
      ...when(!keyInTabs, 'key'),
      'more',
    ]),
    tabs: tabBar(tabs, [
      ...when(keyInTabs, 'key'),
      ...panelItems(hasResonator && tabsOnTop),
      'tools',
      'zoom',
    ]),
    bandBar: bottom.rest,
    graph: screen.rest,
    ...dock,
    transport,
    tray,
  };
}

/** The panels' buttons are in the toolbar, and the tools beside the band's bar. */
function tablet(situation: Situation, screen: Cutter): Layout {
  const { room, hasTransport, hasResonator, panelsOpen, keyboard } = situation;
  const { width } = room;
  const roomy = width >= 1080;
  const withSnap = width >= 1300;
  const toolbar = screen.top(ROW);
  const transport = hasTransport ? screen.bottom(TRANSPORT) : undefined;
  const bottom = cutter(screen.bottom(ROW));
  const tabs = bottom.right(176 + (roomy ? 268 : 0) + (withSnap ? 196 : 0));
  const tray = trayIn(screen.rest, 'bottom');
  const dock =
    width > room.height
      ? {
          panels: panelsOpen ? screen.right(width >= 900 ? 344 : 320) : undefined,
          keyboard: keyboard === 'closed' ? undefined : keyboardBelow(screen)(),
        }
      : oneDock(
          situation,
          () => screen.bottom(Math.round(0.46 * screen.rest.height)),
          keyboardBelow(screen),
        );
  return {
    toolbar: {
      box: toolbar,
      buttonWidth: roomy ? 66 : 50,
      items: [
        ...editItems(width - 420),
        'rule',
        'key',
        ...panelItems(hasResonator),
        'zoom',
        ...when(roomy, 'rule', 'settings'),
        'more',
      ],
    },
    tabs: {
      box: tabs,
      buttonWidth: 54,
      items: [
        'rule',
        ...when(withSnap, 'snap'),
        ...when(roomy, 'spectrum'),
        'fine',
        'select',
        'tools',
      ],
    },
    bandBar: bottom.rest,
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
  if (height < 500 && width > height) return low(situation, screen);
  return width < 720 ? upright(situation, screen) : tablet(situation, screen);
}

export const shows = ({ toolbar, tabs }: Layout, item: BarItem): boolean =>
  toolbar.items.includes(item) || tabs.items.includes(item);

/** What the open Tools tray covers, at its fullest. */
export const trayBox = ({ tray: { from, ...room } }: Layout): Box =>
  cutter(room)[from](TRAY_HEIGHT);

import { isPhone, type Size } from '../../theme/device';
import { TOUCH } from '../../theme/theme';

/** The controls that move between the toolbar, the rows under the graph and the More menu. */
export type BarItem = 'play' | 'band' | 'tools' | 'key' | 'panels' | 'zoom' | 'extras' | 'settings';

export interface Layout {
  toolbar: BarItem[];
  rows: BarItem[][];
  /** In a low window the rows run under the docked panels too. */
  rowsSpanDock: boolean;
  /** Whether the three snap modes each get a pill. */
  roomyTools: boolean;
  dock: { side: boolean; size: number } | null;
  transport: 'wide' | 'narrow' | null;
}

interface Situation {
  window: Size;
  /** The window less its safe areas. */
  room: Size;
  zoomed: boolean;
  panelsOpen: boolean;
}

export const TOOLBAR_HEIGHT = 48;
const TRANSPORT_HEIGHT = 56;
/** The share of a portrait phone's screen that a zoomed plot gets at least. */
const ZOOMED_SHARE = 0.6;
const LOW = 500;
const ONE_ROW_TOOLBAR = 700;

const when = (condition: boolean, ...items: BarItem[]): BarItem[] => (condition ? items : []);

function sideDock({ room, panelsOpen }: Situation): Layout['dock'] {
  const size = room.width >= 900 ? 344 : room.width >= ONE_ROW_TOOLBAR ? 320 : 288;
  return panelsOpen ? { side: true, size } : null;
}

function tablet(situation: Situation): Layout {
  const { room } = situation;
  const dock = sideDock(situation);
  const column = room.width - (dock?.size ?? 0);
  return {
    toolbar: ['key', 'zoom', 'panels', ...when(room.width >= 860, 'extras'), 'settings'],
    rows: column >= 780 ? [['band', 'tools']] : [['band'], ['tools']],
    rowsSpanDock: false,
    roomyTools: column >= 420,
    dock,
    transport: 'wide',
  };
}

function landscapePhone(situation: Situation): Layout {
  const wide = situation.room.width >= ONE_ROW_TOOLBAR;
  return {
    toolbar: ['key', ...when(wide, 'panels'), 'settings'],
    rows: [['play', 'band', wide ? 'tools' : 'panels', 'zoom']],
    rowsSpanDock: true,
    roomyTools: false,
    dock: sideDock(situation),
    transport: null,
  };
}

function portraitPhone({ window, room, zoomed, panelsOpen }: Situation): Layout {
  const layout: Layout = {
    toolbar: when(room.width >= 380, 'settings'),
    rows: [['band'], ['tools'], ['key', 'panels', 'zoom']],
    rowsSpanDock: false,
    roomyTools: room.width >= 470,
    dock: null,
    transport: room.width >= 640 ? 'wide' : 'narrow',
  };
  // The note strip and one row are always there, and the overview when zoomed.
  const free = room.height - TOOLBAR_HEIGHT - (zoomed ? 3 : 2) * TOUCH;

  if (panelsOpen) {
    const size = Math.round((free - TRANSPORT_HEIGHT) * 0.56);
    return { ...layout, rows: [['key', 'panels', 'zoom']], dock: { side: false, size } };
  }
  if (!zoomed) return layout;

  const spare = free - ZOOMED_SHARE * window.height;
  if (spare >= TOUCH + TRANSPORT_HEIGHT) return { ...layout, rows: [['band'], ['tools', 'zoom']] };
  if (spare >= TOUCH) {
    return {
      ...layout,
      rows: [
        ['play', 'band'],
        ['tools', 'zoom'],
      ],
      transport: null,
    };
  }
  return { ...layout, toolbar: ['play'], rows: [['band', 'zoom']], transport: null };
}

/** Decides from the window alone where each control goes. What has no place goes into More. */
export function planLayout(situation: Situation): Layout {
  const { window, room } = situation;
  if (room.height < LOW && room.width > room.height) return landscapePhone(situation);
  if (isPhone(window) || room.width < ONE_ROW_TOOLBAR) return portraitPhone(situation);
  return tablet(situation);
}

export const shows = (layout: Layout, item: BarItem): boolean =>
  [layout.toolbar, ...layout.rows].some((items) => items.includes(item));

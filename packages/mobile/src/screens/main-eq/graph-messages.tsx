import {
  controlAt,
  HIDING_COST,
  placeMessages,
  PLOT_GUTTER,
  type Obstacle,
  type Plot,
} from '@musical-eq/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/icon';
import { Label } from '../../components/label';
import { OverPlot } from '../../components/over-plot';
import { TOAST_WIDTH, Toasts } from '../../components/toasts';
import { useSize } from '../../hooks/use-size';
import { useHarmonicHint } from '../../panels/band/harmonic-hint';
import { dismiss, useNoticeStore } from '../../stores/view/notice-store';
import { useViewStore } from '../../stores/view/view-store';
import { TOUCH } from '../../theme/theme';
import { useObstacles } from './graph/captions/use-obstacles';
import { areaOf, useTapAreas, useTapAreaStore } from './graph/touch/tap-areas';
import { useDragging, usePlot, type PlotProps } from './graph/use-plot';
import { trayBox, type Layout } from './plan-layout';

interface LayoutProps {
  layout: Layout;
}

/** The Tools tray would hide a message, so it is the worst place of all. */
function trayObstacle(layout: Layout, plot: Plot): Obstacle {
  const [{ graph }, tray] = [layout, trayBox(layout)];
  const left = tray.left - graph.left - PLOT_GUTTER;
  const top = tray.top - (graph.top + graph.height - layout.stripHeight - plot.height);
  const cost = HIDING_COST.message;
  return { left, right: left + tray.width, top, bottom: top + tray.height, cost };
}

/** Each new message looks for a place, and then stays there while the plot does. */
const PlacedToasts = memo(function PlacedToasts({ plot, layout }: PlotProps & LayoutProps) {
  const [{ width, height }, onLayout] = useSize();
  const onPlot = useObstacles(plot);
  const toolsOpen = useViewStore((view) => view.toolsOpen);
  const notes = useTapAreaStore((layers) => layers.notes);
  const hint = useTapAreaStore((layers) => layers.hint);
  const obstacles = () => [
    ...onPlot(),
    ...[...notes, ...hint].map((it) => ({
      ...controlAt(it, it.width, it.height),
      cost: 2 * HIDING_COST.text,
    })),
    ...(toolsOpen ? [trayObstacle(layout, plot)] : []),
  ];
  const notices = useNoticeStore((store) => store.notices);
  const box = { width: TOAST_WIDTH, height: Math.max(height, TOUCH) };
  const top = notices.length > 0 ? placeMessages(box, plot, obstacles()) : 0;
  const area = { x: plot.width / 2, y: top + height / 2, width, height };
  const onTap = () => notices.filter(({ action }) => !action).forEach(dismiss);
  useTapAreas('messages', notices.length > 0 ? [{ ...area, onTap }] : []);
  return <Toasts style={{ top, alignSelf: 'center', maxWidth: '100%' }} onLayout={onLayout} />;
});

const HINT_PLACE = { left: 8, bottom: 36 };

function HarmonicHint({ plot }: PlotProps) {
  const { t } = useTranslation('bars');
  const [size, onLayout] = useSize();
  const top = plot.height - HINT_PLACE.bottom - size.height;
  useTapAreas('hint', [areaOf({ left: HINT_PLACE.left - PLOT_GUTTER, top, ...size })]);
  return (
    <View
      pointerEvents="none"
      className="absolute flex-row items-center gap-1.5 rounded-full border border-key bg-well py-1.5 pl-2 pr-3"
      style={HINT_PLACE}
      onLayout={onLayout}
    >
      <Icon name="arrow-down" size={14} tone="key" />
      <Label size="pill" tone="key">
        {t('harmonicHint')}
      </Label>
    </View>
  );
}

/** Toasts and the first band's hint, on the plot, where they cover no button. */
export function GraphMessages({ layout }: LayoutProps) {
  const plot = usePlot();
  // The read-out needs the room.
  const opacity = useDragging() ? 0 : 1;
  const { graph, bandBar } = layout;
  const hinting = useHarmonicHint() && bandBar?.top === graph.top + graph.height;
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0"
      style={{ bottom: layout.stripHeight, height: plot.height, opacity }}
    >
      {hinting && <HarmonicHint plot={plot} />}
      <OverPlot value>
        <PlacedToasts plot={plot} layout={layout} />
      </OverPlot>
    </View>
  );
}

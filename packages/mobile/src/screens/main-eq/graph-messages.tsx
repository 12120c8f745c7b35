import { REACH, visibleHandles } from '@musical-eq/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/icon';
import { Label } from '../../components/label';
import { TOAST_WIDTH, Toasts } from '../../components/toasts';
import { useHarmonicHint } from '../../panels/band/harmonic-hint';
import { currentPlot, useGraphStore } from '../../stores/graph-store';
import { heardState } from '../../stores/heard-state';
import { useNoticeStore } from '../../stores/notice-store';
import { currentSelection } from '../../stores/view-store';
import { TOUCH } from '../../theme/theme';
import { useDragging } from './graph/use-plot';

/** Under the plot's own line of text. */
const HIGHEST = 32;
const STEP = 4;

/** The highest place in the plot at which messages of this height cover the fewest nodes. */
function clearestTop(height: number): number {
  const plot = currentPlot();
  const handles = visibleHandles(plot, heardState().bands, currentSelection().primary).filter(
    ({ x }) => Math.abs(x - plot.width / 2) < TOAST_WIDTH / 2 + REACH,
  );
  const covered = (top: number) =>
    handles.filter(({ y }) => y > top - REACH && y < top + height + REACH).length;
  let best = 0;
  for (let top = STEP; top + height <= plot.height; top += STEP) {
    if (covered(top) < covered(best) + (top <= HIGHEST ? 1 : 0)) best = top;
  }
  return best;
}

/** Toasts and the first band's hint, on the plot, where they cover no button. */
export function GraphMessages({ aboveBandBar }: { aboveBandBar: boolean }) {
  const { t } = useTranslation('bars');
  const plotHeight = useGraphStore((graph) => graph.height);
  const [height, setHeight] = useState(0);
  // Each new message looks for a place, and then stays there.
  useNoticeStore((store) => store.notices);
  // The read-out needs the room.
  const opacity = useDragging() ? 0 : 1;
  const hinting = useHarmonicHint() && aboveBandBar;
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-touch"
      style={{ height: plotHeight, opacity }}
    >
      {hinting && (
        <View
          pointerEvents="none"
          className="absolute bottom-9 left-2 flex-row items-center gap-1.5 rounded-full border border-key bg-well py-1.5 pl-2 pr-3"
        >
          <Icon name="arrow-down" size={14} tone="key" />
          <Label size="pill" tone="key">
            {t('harmonicHint')}
          </Label>
        </View>
      )}
      <Toasts
        style={{ top: clearestTop(Math.max(height, TOUCH)) }}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      />
    </View>
  );
}

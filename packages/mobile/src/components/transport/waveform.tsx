import type { LoopRegion } from '@musical-eq/audio/messages';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAnalysisStore } from '../../stores/analysis/analysis-store';
import { usePalette } from '../../theme/theme';
import { xOfSec, type TimeAxis } from './time-axis';

const BAR_PITCH = 3;
const BAR_WIDTH = 2;
/** Bars are drawn this high, and stretched to the room that there is. */
const HEIGHT = 100;
const SILENT_HEIGHT = 5;

/** One bar for each `BAR_PITCH` points, at the highest of the levels that fall in it. */
function barsOf(levels: readonly number[], width: number) {
  const count = Math.floor(width / BAR_PITCH);
  const loudest = Math.max(1e-6, ...levels);
  return Array.from({ length: count }, (_, bar) => {
    const from = Math.floor((bar * levels.length) / count);
    const to = Math.ceil(((bar + 1) * levels.length) / count);
    const height = Math.max(
      SILENT_HEIGHT,
      ...levels.slice(from, to).map((level) => (HEIGHT * level) / loudest),
    );
    const x = ((bar + 0.5) * width) / count;
    return {
      x,
      path: `M${x.toFixed(1)} ${Math.round((HEIGHT - height) / 2)}v${Math.round(height)}`,
    };
  });
}

/** The track's level over time, bright where it loops. A dotted line until it has been analysed. */
export const Waveform = memo(function Waveform(props: { axis: TimeAxis; loop: LoopRegion | null }) {
  const { axis, loop } = props;
  const { muted, chosen } = usePalette();
  const bars = barsOf(useAnalysisStore(({ summary }) => summary?.waveform) ?? [], axis.width);
  const [left, right] = loop ? [xOfSec(axis, loop.startSec), xOfSec(axis, loop.endSec)] : [0, 0];
  const pathOf = (looped: boolean) =>
    bars
      .filter(({ x }) => (x >= left && x <= right) === looped)
      .map(({ path }) => path)
      .join('');
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      {loop && (
        <View
          testID="loop-region"
          className="absolute inset-y-0 bg-chosen opacity-15"
          style={{ left, width: Math.max(2, right - left) }}
        />
      )}
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${axis.width} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path
          testID="waveform"
          d={pathOf(false)}
          stroke={muted}
          strokeOpacity={0.7}
          strokeWidth={BAR_WIDTH}
        />
        <Path d={pathOf(true)} stroke={chosen} strokeWidth={BAR_WIDTH} />
      </Svg>
    </View>
  );
});

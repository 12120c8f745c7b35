import type { LoopRegion } from '@musical-eq/audio/messages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { loopRegion, SHORTEST_LOOP_SEC } from '../../stores/song/loop-actions';
import { TOUCH } from '../../theme/theme';
import { xOfSec, type TimeAxis } from './time-axis';
import { TimeMarker } from './time-marker';

export type LoopEdge = keyof LoopRegion;

interface LoopHandlesProps {
  axis: TimeAxis;
  region: LoopRegion;
  /** The region as a drag has it. */
  shown: LoopRegion;
  /** The handles hang below the waveform, and leave all of it for seeking. */
  hanging: boolean;
  onPreview: (edge: LoopEdge, atSec: number | null) => void;
}

export function LoopHandles({ axis, region, shown, hanging, onPreview }: LoopHandlesProps) {
  const { t } = useTranslation('seek');
  const [startX, endX] = [xOfSec(axis, shown.startSec), xOfSec(axis, shown.endSec)];
  // In a short region the two targets move apart, so that each stays in reach.
  const apart = Math.max(0, TOUCH - (endX - startX)) / 2;
  const handles = [
    {
      edge: 'startSec',
      x: startX,
      shift: -apart,
      range: { min: 0, max: Math.max(0, region.endSec - SHORTEST_LOOP_SEC) },
    },
    {
      edge: 'endSec',
      x: endX,
      shift: apart,
      range: {
        min: Math.min(axis.durationSec, region.startSec + SHORTEST_LOOP_SEC),
        max: axis.durationSec,
      },
    },
  ] as const;
  return handles.map(({ edge, x, shift, range }) => {
    const isStart = edge === 'startSec';
    return (
      <TimeMarker
        key={edge}
        label={t(isStart ? 'loopStart' : 'loopEnd')}
        axis={axis}
        atSec={region[edge]}
        range={range}
        left={x + shift - TOUCH / 2}
        className={hanging ? 'top-full' : 'bottom-0'}
        onPreview={(atSec) => onPreview(edge, atSec)}
        onChange={(atSec) => loopRegion({ ...region, [edge]: atSec })}
      >
        {hanging && (
          <View
            className={`absolute -top-0.5 h-5 w-3 bg-chosen ${isStart ? 'rounded-l-md' : 'rounded-r-md'}`}
            style={{ left: TOUCH / 2 - shift + (isStart ? -11 : -1) }}
          />
        )}
      </TimeMarker>
    );
  });
}

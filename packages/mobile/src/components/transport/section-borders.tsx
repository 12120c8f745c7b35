import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSongHarmony } from '../../stores/song/song-harmony';
import { moveChange } from '../../stores/song/timeline-actions';
import { TOUCH } from '../../theme/theme';
import { sectionName } from './key-sections';
import { uncrowded, xOfSec, type TimeAxis } from './time-axis';
import { TimeMarker } from './time-marker';

/** A border stops this far from its neighbours, so sections keep their order. */
const SHORTEST_SECTION_SEC = 0.25;

interface SectionBordersProps {
  axis: TimeAxis;
  onPreview: (atSec: number | null) => void;
}

/** A knob above each key change that has room for one. The timeline's list has them all. */
export function SectionBorders({ axis, onPreview }: SectionBordersProps) {
  const { t } = useTranslation('seek');
  const timeline = useSongHarmony((harmony) => harmony.timeline);
  const scaleSlots = useSongHarmony((harmony) => harmony.scaleSlots);
  return uncrowded(axis, timeline).map((change) => {
    const { atSec, slot } = change;
    const at = timeline.indexOf(change);
    if (atSec === 0) return null;
    const min = (timeline[at - 1]?.atSec ?? 0) + SHORTEST_SECTION_SEC;
    const max = (timeline[at + 1]?.atSec ?? axis.durationSec) - SHORTEST_SECTION_SEC;
    return (
      <TimeMarker
        key={at}
        label={t('border', { name: sectionName(scaleSlots[slot]) })}
        axis={axis}
        atSec={atSec}
        range={{ min: Math.min(min, atSec), max: Math.max(max, atSec) }}
        left={xOfSec(axis, atSec) - TOUCH / 2}
        className="-top-8 items-center pt-2.5"
        onPreview={onPreview}
        onChange={(toSec) => moveChange(atSec, toSec)}
      >
        <View className="h-4 w-4 rounded-full bg-key-fill" />
        <View className="h-[18px] w-px bg-key-fill" />
      </TimeMarker>
    );
  });
}

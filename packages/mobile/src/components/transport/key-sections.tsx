import { formatClock, pitchClassName, type ScaleSlot } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { keyName } from '../../locales/key-name';
import { useHeard } from '../../stores/listening/heard-state';
import { useSongHarmony } from '../../stores/song/song-harmony';
import { Label, TextGrowth } from '../label';
import { uncrowded, xOfSec, type TimeAxis } from './time-axis';

const POINTS_PER_LETTER = 6.5;

export const sectionName = ({ label, scale }: ScaleSlot): string => label || keyName(scale);

/** The stretches of the track that each play one slot. None while its key is not known. */
function useSections(axis: TimeAxis) {
  const timeline = useSongHarmony((harmony) => harmony.timeline);
  const activeSlot = useSongHarmony((harmony) => harmony.activeSlot);
  const source = useSongHarmony(({ sources }) => sources[activeSlot]);
  if (timeline.length === 0 && source === 'none') return [];
  const opening = { atSec: 0, slot: timeline.length > 0 ? 0 : activeSlot };
  const all = timeline[0]?.atSec === 0 ? timeline : [opening, ...timeline];
  const starts = uncrowded(axis, all);
  return starts.map((start, at) => ({
    ...start,
    endSec: starts[at + 1]?.atSec ?? axis.durationSec,
    isChange: start !== opening,
  }));
}

/** Each section's name above the waveform, shortened to its root if need be, and a line below. */
export function KeySections({ axis }: { axis: TimeAxis }) {
  const { t } = useTranslation('seek');
  const slots = useSongHarmony((harmony) => harmony.scaleSlots);
  const heardSlot = useHeard((state) => state.activeSlot);
  return (
    <TextGrowth value={1}>
      {useSections(axis).map(({ atSec, endSec, slot, isChange }) => {
        const { scale } = slots[slot];
        const left = xOfSec(axis, atSec);
        const width = Math.max(2, xOfSec(axis, endSec) - left - 2);
        const name = sectionName(slots[slot]);
        const fits = (text: string) => text.length * POINTS_PER_LETTER + 4 <= width;
        return (
          <View
            key={atSec}
            testID={isChange ? 'timeline-mark' : undefined}
            accessible
            role="img"
            aria-label={t('section', { name, time: formatClock(atSec) })}
            pointerEvents="none"
            className="absolute inset-y-0"
            style={{ left, width }}
          >
            <Label
              size="axis"
              tone="key"
              numberOfLines={1}
              className={`font-semibold leading-[12px] ${isChange ? 'pl-1' : ''}`}
            >
              {[name, pitchClassName(scale.root, scale)].find(fits)}
            </Label>
            <View
              className={`absolute inset-x-0 bottom-[3px] h-[3px] rounded-full bg-key-fill ${slot === heardSlot ? '' : 'opacity-50'}`}
            />
          </View>
        );
      })}
    </TextGrowth>
  );
}

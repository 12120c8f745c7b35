import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSongStore } from '../../stores/song-store';
import { formatClock } from '@musical-eq/core';
import { Label, TextGrowth } from '../label';

/** A tick and a slot number at each scale change, across a box as wide as the track is long. */
export function TimelineMarks({ durationSec }: { durationSec: number }) {
  const { t } = useTranslation('player');
  const changes = useSongStore((song) => song.timeline);
  return (
    <TextGrowth value={1}>
      {changes
        .filter(({ atSec }) => atSec <= durationSec)
        .map(({ atSec, slot }, index) => (
          <View
            key={index}
            testID="timeline-mark"
            accessible
            role="img"
            aria-label={t('mark', { slot: slot + 1, time: formatClock(atSec) })}
            className="absolute bottom-0.5 -ml-2 w-4 items-center"
            style={{ left: `${(atSec / durationSec) * 100}%` }}
          >
            <Label size="axis" tone="key">
              {slot + 1}
            </Label>
            <View className="h-4 w-0.5 rounded-full bg-key" />
          </View>
        ))}
    </TextGrowth>
  );
}

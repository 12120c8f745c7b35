import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { Pill } from '../../components/pill';
import { SectionTitle } from '../../components/section-title';
import { usePlayerStore } from '../../stores/player-store';
import { useSongStore } from '../../stores/song-store';
import { addChange } from '../../stores/timeline-actions';
import { TimelineRow } from './timeline-row';

/** The slot changes along the current track. */
export function TimelineList() {
  const { t } = useTranslation('panels');
  const changes = useSongStore((song) => song.timeline);
  const live = usePlayerStore((player) => player.live);
  const loaded = usePlayerStore(({ track }) => track.durationSec > 0);
  return (
    <View role="group" aria-label={t('timeline.title')} className="pt-1">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <SectionTitle>{t('timeline.title')}</SectionTitle>
        <Pill
          icon="plus"
          label={t('timeline.add')}
          disabled={live || !loaded}
          onPress={() => addChange()}
        />
      </View>
      {(live || changes.length === 0) && (
        <Label size="caption" tone="muted" className="pb-2">
          {t(live ? 'timeline.live' : 'timeline.empty')}
        </Label>
      )}
      {changes.map((change) => (
        <TimelineRow key={change.atSec} change={change} />
      ))}
    </View>
  );
}

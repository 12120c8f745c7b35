import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { Label } from '../../components/label';
import { Pill } from '../../components/pill';
import { SectionTitle } from '../../components/section-title';
import { playheadSec } from '../../services/audio/frames';
import { usePlayerStore } from '../../stores/player/player-store';
import { songHarmony, useSongHarmony } from '../../stores/song/song-harmony';
import { addChange } from '../../stores/song/timeline-actions';
import { TimelineRow } from './timeline-row';

const PAGE_ROWS = 6;

/** The page with the change that is in force at the playhead. */
function pageAtPlayhead() {
  const passed = songHarmony().timeline.filter(({ atSec }) => atSec <= playheadSec());
  return Math.floor(Math.max(0, passed.length - 1) / PAGE_ROWS);
}

/** The slot changes along the current track, a page at a time. */
export function TimelineList() {
  const { t } = useTranslation(['panels', 'player']);
  const changes = useSongHarmony((harmony) => harmony.timeline);
  const live = usePlayerStore((player) => player.live);
  const loaded = usePlayerStore(({ track }) => track.durationSec > 0);
  const [wantedPage, setPage] = useState(pageAtPlayhead);
  const pageCount = Math.ceil(changes.length / PAGE_ROWS);
  const page = Math.min(wantedPage, pageCount - 1);
  const first = page * PAGE_ROWS;
  const rows = changes.slice(first, first + PAGE_ROWS);

  function add() {
    addChange();
    setPage(pageAtPlayhead());
  }

  return (
    <View role="group" aria-label={t('timeline.title')} className="pt-1">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <SectionTitle>{t('timeline.title')}</SectionTitle>
        <Pill icon="plus" label={t('timeline.add')} disabled={live || !loaded} onPress={add} />
      </View>
      {(live || changes.length === 0) && (
        <Label size="caption" tone="muted" className="pb-2">
          {t(live ? 'timeline.live' : 'timeline.empty')}
        </Label>
      )}
      {rows.map((change) => (
        <TimelineRow key={change.atSec} change={change} />
      ))}
      {pageCount > 1 && (
        <View className="flex-row items-center justify-center">
          <IconButton
            icon="chevron-left"
            label={t('player:timelinePage.earlier')}
            disabled={page === 0}
            onPress={() => setPage(page - 1)}
          />
          <Label size="caption" tone="muted">
            {t('player:timelinePage.range', {
              first: first + 1,
              last: first + rows.length,
              total: changes.length,
            })}
          </Label>
          <IconButton
            icon="chevron-right"
            label={t('player:timelinePage.later')}
            disabled={page === pageCount - 1}
            onPress={() => setPage(page + 1)}
          />
        </View>
      )}
    </View>
  );
}

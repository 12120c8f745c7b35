import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DialogButtons } from '../../components/dialog-buttons';
import { DialogCard } from '../../components/dialog-card';
import { IconButton } from '../../components/icon-button';
import { Label } from '../../components/label';
import { Pill } from '../../components/pill';
import { Tappable } from '../../components/tappable';
import { keyName } from '../../locales/key-name';
import { openRecent, removeSong } from '../../stores/song/recent-songs';
import { MAX_CACHE_BYTES } from '../../stores/song/song-cache';
import { loadDetected, useDetectedStore } from '../../stores/analysis/detected-store';
import { layKeys, playedSlots } from '../../stores/song/key-choices';
import { detectedFor } from '../../stores/song/song-harmony';
import { useSongStore, type Song } from '../../stores/song/song-store';
import { listSongs, type ListedSong } from '../../stores/stored/song-library';
import { Actions, Note, Section } from './parts';

const FIRST_ROWS = 5;
const MORE_ROWS = 25;

const nameOf = (song: Song) => song.file?.name ?? '';

/** The song's keys, in the order in which they first play. Empty if none is known. */
function useKeyNames(song: Song): string {
  useEffect(() => void loadDetected(song.id), [song.id]);
  const keys = layKeys(
    song,
    useDetectedStore(() => detectedFor(song)),
  );
  const known = playedSlots(keys).filter((slot) => keys.sources[slot] !== 'none');
  return [...new Set(known.map((slot) => keyName(keys.scaleSlots[slot].scale)))].join(' → ');
}

function SongRow({ song, onRemove }: { song: Song; onRemove: () => void }) {
  const { t } = useTranslation('player', { keyPrefix: 'songs' });
  const isOpen = useSongStore(({ id }) => id === song.id);
  const name = nameOf(song);
  const keys = useKeyNames(song) || t('keyUnknown');
  return (
    <View className="-mr-3 flex-row items-center">
      <Tappable
        on={isOpen}
        className="flex-1 justify-center gap-0.5 py-1"
        onPress={() => !isOpen && song.file && openRecent(song.file)}
      >
        <Label size={isOpen ? 'value' : undefined} numberOfLines={2}>
          {name}
        </Label>
        <Label size="caption" tone="muted">
          {isOpen ? t('isOpen', { keys }) : keys}
        </Label>
      </Tappable>
      <IconButton icon="trash-2" tone="muted" label={t('remove', { name })} onPress={onRemove} />
    </View>
  );
}

export function RecentSection() {
  const { t } = useTranslation('player', { keyPrefix: 'songs' });
  const openSong = useSongStore();
  const [stored, setStored] = useState<ListedSong[]>([]);
  const [rowCount, setRowCount] = useState(FIRST_ROWS);
  const [removing, setRemoving] = useState<Song | null>(null);

  const reload = () => listSongs().then(setStored);
  useEffect(() => void reload(), [openSong.id]);

  function remove(song: Song) {
    setRemoving(null);
    void removeSong(song.id).then(reload);
  }

  const songs = stored.filter(({ file }) => file);
  const shown = songs
    .slice(0, rowCount)
    .map(({ id, read }) => (id === openSong.id ? openSong : read().song));
  return (
    <Section title={t('title')}>
      {shown.map((song) => (
        <SongRow key={song.id} song={song} onRemove={() => setRemoving(song)} />
      ))}
      {songs.length > rowCount && (
        <Actions>
          <Pill label={t('showMore')} onPress={() => setRowCount(rowCount + MORE_ROWS)} />
        </Actions>
      )}
      <Note>{songs.length > 0 ? t('limit', { megabytes: MAX_CACHE_BYTES / 1e6 }) : t('none')}</Note>
      {removing && (
        <DialogCard title={t('removeTitle')} onClose={() => setRemoving(null)}>
          <Label>{t('removeQuestion', { name: nameOf(removing) })}</Label>
          <DialogButtons
            destructive
            action={t('removeAction')}
            onAction={() => remove(removing)}
            onCancel={() => setRemoving(null)}
          />
        </DialogCard>
      )}
    </Section>
  );
}

import { TRACK_MIXES } from '@musical-eq/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DialogCard } from '../../components/dialog-card';
import { Icon } from '../../components/icon';
import { Label } from '../../components/label';
import { MenuItem } from '../../components/menu-item';
import { Pill } from '../../components/pill';
import { PillChoice } from '../../components/pill-choice';
import { Tappable } from '../../components/tappable';
import { useListeningStore } from '../../stores/listening/listening-store';
import {
  chooseSecondTrack,
  removeSecondTrack,
  setUsesSecondHarmony,
  useMissingSecondTrack,
} from '../../stores/song/second-track';
import {
  matchSecondTrack,
  setTrackMix,
  takeSecondHarmony,
} from '../../stores/song/second-track-actions';
import { useSongStore } from '../../stores/song/song-store';

export const useHasSecondTrack = () => useSongStore((song) => song.secondTrack !== null);

/** What plays, Match, and the second track's name, which opens its menu. */
export function SecondTrackRow() {
  const { t } = useTranslation('second');
  const mix = useListeningStore((listening) => listening.mix);
  const name = useSongStore((song) => song.secondTrack?.name ?? '');
  const tone = useMissingSecondTrack() === undefined ? 'second' : 'alert';
  const [isMenuOpen, setMenuOpen] = useState(false);
  return (
    <View
      role="group"
      aria-label={t('title')}
      className="flex-1 flex-row items-center gap-1.5 px-1"
    >
      <PillChoice
        label={t('hear')}
        options={TRACK_MIXES}
        value={mix}
        nameOf={(option) => t(`mixes.${option}`)}
        className="!shrink-0"
        onChange={setTrackMix}
      />
      <Pill label={t('match')} tone="second" onPress={matchSecondTrack} />
      <Tappable
        aria-label={t('menu', { name })}
        className="shrink flex-row items-center gap-1 px-1"
        onPress={() => setMenuOpen(true)}
      >
        <Label size="pill" tone={tone} numberOfLines={1} className="shrink">
          {name}
        </Label>
        <Icon name="chevron-down" size={14} tone={tone} />
      </Tappable>
      {isMenuOpen && <SecondTrackMenu name={name} onClose={() => setMenuOpen(false)} />}
    </View>
  );
}

function SecondTrackMenu({ name, onClose }: { name: string; onClose: () => void }) {
  const { t } = useTranslation('second');
  const usesHarmony = useSongStore((song) => song.usesSecondHarmony);
  const closing = (action: () => void) => () => {
    onClose();
    action();
  };
  return (
    <DialogCard title={name} onClose={onClose}>
      <MenuItem
        icon="music"
        label={t(usesHarmony ? 'useOwnHarmony' : 'useHarmony')}
        onPress={closing(usesHarmony ? () => setUsesSecondHarmony(false) : takeSecondHarmony)}
      />
      <SecondTrackMenuItems onClose={onClose} />
    </DialogCard>
  );
}

/** The menu closes after the file picker: iOS can't present that while it dismisses a dialog. */
export function SecondTrackMenuItems({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('second');
  const hasOne = useHasSecondTrack();
  const remove = () => {
    onClose();
    removeSecondTrack();
  };
  return (
    <>
      <MenuItem
        icon="folder-plus"
        label={t(hasOne ? 'replace' : 'choose')}
        onPress={() => void chooseSecondTrack().finally(onClose)}
      />
      {hasOne && <MenuItem icon="x" label={t('remove')} onPress={remove} />}
    </>
  );
}

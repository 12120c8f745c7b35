// The messages that offer another EQ when a song opens.
import { sameEq } from '@musical-eq/core';
import i18next from 'i18next';
import type { FileIdentity } from '../../services/files/types';
import { loadEq } from '../eq/eq-actions';
import { heardSide, sideOf, type AbSide } from '../eq/eq-store';
import { v2IdOf } from '../stored/migrate-v2';
import { listSongs, loadedRecord } from '../stored/song-library';
import { notify } from '../view/notice-store';
import { editSong } from './song-actions';
import { currentSong, type Song } from './song-store';

export function offerEq(side: AbSide, text: string, label: string) {
  if (sameEq(side.eq, heardSide().eq)) return;
  notify(text, 'info', { label, run: () => loadEq(side), topic: 'eq' });
}

/** A new sound under a known name is most likely a new bounce, so it offers the last one's EQ. */
export async function offerNamesakeEq(id: string, name: string) {
  const namesake = (await listSongs()).find(
    (song) => song.id !== id && song.file?.name.normalize() === name.normalize(),
  );
  const sides = namesake?.read().sides;
  if (!sides || currentSong().id !== id) return;
  const { t } = i18next;
  offerEq(sideOf(sides), t('player:songs.newBounce', { name }), t('player:songs.useEarlierEq'));
}

/** Earlier releases kept a record for each name of one sound. Those not adopted are offered. */
export function offerV2Record(file: FileIdentity) {
  const { song, sides } = loadedRecord(v2IdOf(file)) ?? {};
  if (!song) return;
  function run({ slots, activeSlot, timeline, loopRegion }: Song) {
    editSong({ slots, activeSlot, timeline, loopRegion });
    if (sides) loadEq(sideOf(sides));
  }
  notify(i18next.t('analysis:sameSound.text', { name: file.name }), 'info', {
    label: i18next.t('analysis:sameSound.use'),
    run: () => run(song),
  });
}

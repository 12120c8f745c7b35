import {
  betterScale,
  noteAmount,
  pitchClassName,
  setNoteAmount,
  strayNote,
  type KeySection,
  type Scale,
} from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { Pill } from '../../components/pill';
import { SectionTitle } from '../../components/section-title';
import { keyName } from '../../locales/key-name';
import { useHeard, useScale } from '../../stores/listening/heard-state';
import { chooseKey, editKeys, toKey } from '../../stores/song/song-actions';
import { NoteBars } from './note-bars';
import { useHeardNoteShares, useHeardSection } from './use-heard-key';

/** What to do about notes that the scale lacks. Its height holds, so no control under it moves. */
function Offers({ scale, section }: { scale: Scale; section: KeySection }) {
  const { t } = useTranslation('analysis');
  const slot = useHeard((state) => state.activeSlot);
  const better = betterScale(scale, section.noteShares, section.root);
  const stray = strayNote(scale, section.noteShares);
  const name = stray === null ? null : pitchClassName(stray, better ?? scale);
  const isLeftAlone = stray !== null && noteAmount(scale, stray) === 0;

  return (
    <>
      <View className="min-h-9 justify-center">
        {name && (
          <Label size="caption" tone="muted">
            {t(isLeftAlone ? 'notes.leftAlone' : 'notes.stray', { name })}
          </Label>
        )}
        {(better || !name) && (
          <Label size="caption" tone="muted">
            {better ? t('notes.better', { key: keyName(better) }) : t('notes.fit')}
          </Label>
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        <Pill
          label={t('notes.use')}
          disabled={!better}
          onPress={() => better && chooseKey(slot, toKey(better))}
        />
        {stray !== null && !isLeftAlone && (
          <Pill
            label={t('notes.leave', { name })}
            onPress={() => editKeys(slot, (keys) => setNoteAmount(keys, stray, 0))}
          />
        )}
      </View>
    </>
  );
}

/** The notes of the section that is playing, against the scale. A sound with no key has none. */
export function NotesHeard() {
  const { t } = useTranslation('analysis');
  const scale = useScale();
  const section = useHeardSection();
  const noteShares = useHeardNoteShares();
  if (!section || !noteShares) return null;
  return (
    <View testID="notes-heard">
      <SectionTitle>{t('notes.title')}</SectionTitle>
      <NoteBars scale={scale} noteShares={noteShares} />
      <Offers scale={scale} section={{ ...section, noteShares }} />
    </View>
  );
}

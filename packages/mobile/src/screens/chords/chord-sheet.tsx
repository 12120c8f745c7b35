import { chordName, formatClock, parseChord } from '@musical-eq/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DialogCard } from '../../components/dialog-card';
import { EntryForm } from '../../components/entry-form';
import { Icon } from '../../components/icon';
import { BOXED_TEXT_GROWTH, Label, TextGrowth } from '../../components/label';
import { Pill } from '../../components/pill';
import { PillChoice } from '../../components/pill-choice';
import { Tappable } from '../../components/tappable';
import { playheadSec } from '../../services/audio/frames';
import { chooseChords, dropChordChoices } from '../../stores/song/chord-actions';
import type { ChordSpan } from '../../stores/song/chord-choices';
import { useSongHarmony } from '../../stores/song/song-harmony';
import { useSongStore } from '../../stores/song/song-store';
import { ChordFace, chordTexts, keyDuring } from './chord-face';
import { join, placesLike, split } from './corrections';
import { likelyChords } from './likely-chords';

/** The lane as it was at the tap, since the song plays on under the sheet. */
export interface TappedChord {
  spans: ChordSpan[];
  index: number;
}

const SCOPES = ['here', 'after', 'all'] as const;

/** Corrects one chord: another in its place or in every place like it, a split or a join. */
export function ChordSheet({ spans, index, onClose }: TappedChord & { onClose: () => void }) {
  const { t } = useTranslation(['chords', 'panels']);
  const span = spans[index];
  const key = useSongHarmony((harmony) => keyDuring(harmony, span));
  const isChosen = useSongStore(({ chords }) =>
    chords.some(({ fromSec, toSec }) => fromSec < span.toSec && toSec > span.fromSec),
  );
  const [places] = useState(() => placesLike(spans, index));
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('here');
  const [typed, setTyped] = useState<string | null>(null);

  const nameAt = (at: number) => chordName(spans[at].notes, key);
  const { after, all } = places;
  const scopes = SCOPES.filter(
    (each) => each !== 'after' || (after.length > 1 && after.length < all.length),
  );
  const replaceWith = (notes: number[]) =>
    chooseChords(places[scope].map((place) => ({ ...place, notes })));
  const andClose = (correct: () => void) => () => {
    correct();
    onClose();
  };

  function submitName() {
    const notes = parseChord(typed ?? '');
    if (notes) replaceWith(notes);
    return notes ? null : t('unknown');
  }

  const joinPill = (at: number, side: 'left' | 'right') =>
    at in spans && (
      <Pill
        icon={`arrow-${side}`}
        label={t('join', { name: nameAt(at) })}
        aria-label={t(`joins.${side}`, { name: nameAt(at) })}
        onPress={andClose(() => chooseChords(join(span, spans[at])))}
      />
    );

  const title = t('title', { name: nameAt(index), time: formatClock(span.fromSec) });
  if (typed !== null) {
    return (
      <DialogCard title={title} onClose={onClose}>
        <EntryForm
          label={t('name')}
          placeholder={t('examples')}
          autoCorrect={false}
          value={typed}
          action={t('panels:typing.set')}
          onChangeText={setTyped}
          onSubmit={submitName}
          onClose={onClose}
        />
      </DialogCard>
    );
  }
  return (
    <DialogCard sheet title={title} onClose={onClose}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-1">
        <View className="shrink flex-row flex-wrap gap-x-1.5">
          {joinPill(index - 1, 'left')}
          <Pill
            icon="scissors"
            label={t('split')}
            aria-label={t('split')}
            disabled={split(span, 0).length === 0}
            onPress={andClose(() => chooseChords(split(span, playheadSec())))}
          />
          {joinPill(index + 1, 'right')}
          {isChosen && (
            <Pill
              label={t('reset')}
              aria-label={t('resetLabel')}
              onPress={andClose(() => dropChordChoices(span))}
            />
          )}
        </View>
        {all.length > 1 && (
          <PillChoice
            label={t('where')}
            className="grow"
            options={scopes}
            value={scope}
            nameOf={(each) =>
              t(`scopes.${each}`, {
                places: places[each].length,
                name: nameAt(each === 'after' ? index - 1 : index),
              })
            }
            onChange={setScope}
          />
        )}
      </View>
      <TextGrowth value={BOXED_TEXT_GROWTH}>
        <View role="group" aria-label={t('likely')} className="h-[52px] flex-row gap-1">
          {likelyChords(span, key).map((notes) => (
            <Tappable
              key={notes.join()}
              aria-label={t('change', chordTexts(notes, key))}
              className="flex-1"
              onPress={andClose(() => replaceWith(notes))}
            >
              <ChordFace notes={notes} scale={key} />
            </Tappable>
          ))}
          <Tappable aria-label={t('byName')} className="flex-1" onPress={() => setTyped('')}>
            <View className="flex-1 items-center justify-center gap-0.5 rounded-lg border border-edge bg-raised">
              <Icon name="edit-2" size={15} />
              <Label size="axis">{t('byName')}</Label>
            </View>
          </Tappable>
        </View>
      </TextGrowth>
    </DialogCard>
  );
}

import { diatonicTriads, pitchClassName, type Triad } from '@musical-eq/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { useScale } from '../../stores/listening/heard-state';
import { useListeningStore } from '../../stores/listening/listening-store';
import { areSameNotes, useHeldNotesStore } from '../../stores/listening/held-notes';
import { NoteSurface, type NoteZone } from './note-surface';

/** The key's seven triads, in one row or two. */
export function ChordPads({ rowCount }: { rowCount: 1 | 2 }) {
  const { t } = useTranslation('notes');
  const scale = useScale();
  const triads = useMemo(() => diatonicTriads(scale), [scale]);
  const heldNotes = useListeningStore((listening) => listening.heldNotes) ?? [];
  const pressed = Object.values(useHeldNotesStore((held) => held.pressed));
  const perRow = Math.ceil(triads.length / rowCount);

  function pad({ notes, quality, symbol, numeral }: Triad, degree: number): NoteZone {
    const row = Math.floor(degree / perRow);
    const inRow = Math.min(perRow, triads.length - row * perRow);
    const isPlayed = [heldNotes, ...pressed].some((list) => areSameNotes(notes, list));
    const isOn = isPlayed && notes.every((note) => heldNotes.includes(note));
    const root = pitchClassName(notes[0], scale);
    return {
      left: (degree % perRow) / inRow,
      top: row / rowCount,
      width: 1 / inRow,
      height: 1 / rowCount,
      notes,
      label: t('play.chord', { symbol, numeral, root, quality: t(`play.qualities.${quality}`) }),
      isOn,
      face: (
        <View
          className={`flex-1 items-center justify-center rounded-lg ${isOn ? 'bg-key-fill' : 'bg-key-soft'}`}
        >
          <Label size={rowCount === 1 ? 'value' : 'title'} tone={isOn ? 'on-key' : 'ink'}>
            {symbol}
          </Label>
          <Label size="axis" tone={isOn ? 'on-key' : 'ink'}>
            {numeral}
          </Label>
        </View>
      ),
    };
  }

  return <NoteSurface name="pads" label={t('play.chords')} zones={triads.map(pad)} />;
}

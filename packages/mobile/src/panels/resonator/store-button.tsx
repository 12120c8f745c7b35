import {
  diatonicTriads,
  pitchClassName,
  scaleOfNotes,
  setScale,
  setSlotLabel,
  type Scale,
  type ScaleSlot,
} from '@musical-eq/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/pill';
import { heardScale, useHeard } from '../../stores/listening/heard-state';
import { notify } from '../../stores/view/notice-store';
import { notifyWithUndo } from '../../stores/history/offer-undo';
import { editKeys } from '../../stores/song/song-actions';
import { currentSong } from '../../stores/song/song-store';
import { slotName } from '../key/slot-name';
import { Picker } from '../parts/picker';
import { areSameNotes, useHeldNotesStore } from '../../stores/listening/held-notes';

/** "Em" for a triad of the key, else the notes: "C E♭ F♯". */
const chordName = (notes: readonly number[], key: Scale): string =>
  diatonicTriads(key).find((triad) => areSameNotes(triad.notes, notes))?.symbol ??
  notes.map((note) => pitchClassName(note, key)).join(' ');

const fillSlot = ({ slot, scale, label }: ScaleSlot) =>
  editKeys(slot, (keys) => setSlotLabel(setScale(keys, slot, scale), slot, label));

/** Stores the latched notes as the scale of a slot, where they are saved and exported. */
export function StoreButton() {
  const { t } = useTranslation('notes');
  const latched = useHeldNotesStore((held) => held.latched);
  const [chord, setChord] = useState<Omit<ScaleSlot, 'slot'> | null>(null);
  const slots = useHeard((state) => state.scaleSlots);

  function store(stored: ScaleSlot) {
    const song = currentSong();
    fillSlot(stored);
    const message = t('play.stored', { number: stored.slot + 1, name: stored.label });
    if (song === currentSong()) notify(message);
    else notifyWithUndo(message, () => fillSlot(slots[stored.slot]));
  }

  return (
    <>
      <Pill
        label={t('play.store')}
        aria-label={t('play.storeLabel')}
        disabled={!latched?.length}
        onPress={() => {
          if (!latched?.length) return;
          const key = heardScale();
          setChord({
            label: chordName(latched, key),
            scale: scaleOfNotes(latched, key.tuningA4Hz),
          });
        }}
      />
      {chord && (
        <Picker
          title={t('play.storeTitle', { name: chord.label })}
          groups={[{ options: slots.map(({ slot }) => slot) }]}
          columns={2}
          value={null}
          nameOf={(slot) => `${slot + 1}  ${slotName(slots[slot])}`}
          onPick={(slot) => store({ ...chord, slot })}
          onClose={() => setChord(null)}
        />
      )}
    </>
  );
}

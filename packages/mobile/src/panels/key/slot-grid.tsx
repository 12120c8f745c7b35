import { MAX_SLOT_LABEL_LENGTH, setSlotLabel, type ScaleSlot } from '@musical-eq/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntryDialog } from '../../components/entry-dialog';
import { IconButton } from '../../components/icon-button';
import { Label } from '../../components/label';
import { SectionTitle } from '../../components/section-title';
import { Tappable } from '../../components/tappable';
import { keyName } from '../../locales/key-name';
import { useHeard } from '../../stores/listening/heard-state';
import { isSetByHand } from '../../stores/song/key-choices';
import { editKeys, pickSlot } from '../../stores/song/song-actions';
import { useSongHarmony } from '../../stores/song/song-harmony';
import { useSongStore } from '../../stores/song/song-store';
import { columnsForText } from '../../theme/text-scale';
import { slotName } from './slot-name';

export function SlotGrid() {
  const { t } = useTranslation(['panels', 'analysis']);
  const slots = useHeard((state) => state.scaleSlots);
  const active = useHeard((state) => state.activeSlot);
  const choices = useSongStore((song) => song.slots);
  const timeline = useSongHarmony((harmony) => harmony.timeline);
  const played = [0, active, ...timeline.map(({ slot }) => slot)];
  const isInUse = ({ slot }: ScaleSlot) => played.includes(slot) || isSetByHand(choices[slot]);
  const free = slots.find((each) => !isInUse(each));
  // Held here, since the timeline may switch slots while a label is being typed.
  const [renaming, setRenaming] = useState<ScaleSlot | null>(null);

  const cell = (each: ScaleSlot) => {
    const on = each.slot === active;
    return (
      <Tappable
        key={each.slot}
        aria-label={t('slots.named', { number: each.slot + 1, name: slotName(each) })}
        on={on}
        className="p-0.5"
        style={{ width: `${100 / columnsForText(4)}%` }}
        onPress={() => pickSlot(each.slot)}
      >
        <View
          className={`grow items-center justify-center rounded-lg p-0.5 ${on ? 'bg-chosen' : 'bg-raised'}`}
        >
          <Label
            size="value"
            tone={on ? 'on-chosen' : 'ink'}
            numberOfLines={1}
            className="max-w-full"
          >
            {each.label ? `${each.slot + 1} ${each.label}` : each.slot + 1}
          </Label>
          <Label size="axis" tone={on ? 'on-chosen' : 'muted'} className="max-w-full text-center">
            {keyName(each.scale)}
          </Label>
        </View>
      </Tappable>
    );
  };

  return (
    <>
      <View className="-mr-3 flex-row items-center">
        <SectionTitle>{t('slots.title')}</SectionTitle>
        <IconButton
          icon="edit-2"
          tone="muted"
          label={t('slots.rename', { number: active + 1 })}
          onPress={() => setRenaming(slots[active])}
        />
        <IconButton
          icon="plus"
          tone="muted"
          label={t('analysis:addSlot')}
          disabled={!free}
          onPress={() => free && pickSlot(free.slot)}
        />
      </View>
      <View role="group" aria-label={t('slots.title')} className="-mx-0.5 flex-row flex-wrap">
        {slots.filter(isInUse).map(cell)}
      </View>
      {renaming && (
        <EntryDialog
          title={t('slots.rename', { number: renaming.slot + 1 })}
          field={{
            label: t('slots.label'),
            placeholder: keyName(renaming.scale),
            maxLength: MAX_SLOT_LABEL_LENGTH,
          }}
          initialText={renaming.label}
          apply={(label) => {
            editKeys(renaming.slot, (keys) => setSlotLabel(keys, renaming.slot, label));
            return null;
          }}
          onClose={() => setRenaming(null)}
        />
      )}
    </>
  );
}

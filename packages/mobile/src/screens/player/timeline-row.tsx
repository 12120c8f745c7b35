import { formatValue, type TimelineChange } from '@musical-eq/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { Pill } from '../../components/pill';
import { ValueDialog } from '../../components/value-dialog';
import { playheadSec } from '../../services/audio/frames';
import { useHeard } from '../../stores/listening/heard-state';
import { usePlayerStore } from '../../stores/player/player-store';
import {
  moveChange,
  removeChange,
  setChangeSlot,
  setChangeTime,
} from '../../stores/song/timeline-actions';
import { MenuButton } from '../../panels/parts/menu-button';
import { Picker } from '../../panels/parts/picker';
import { slotName } from '../../panels/key/slot-name';

export const TimelineRow = memo(function TimelineRow({ change }: { change: TimelineChange }) {
  const { t } = useTranslation('panels');
  const [typing, setTyping] = useState(false);
  const slots = useHeard((state) => state.scaleSlots);
  const durationSec = usePlayerStore(({ track }) => track.durationSec);
  const time = formatValue(change.atSec, 'clock');
  const nameOf = (slot: number) => `${slot + 1} · ${slotName(slots[slot])}`;

  return (
    <View className="-mr-3 flex-row items-center">
      <Pill
        label={time}
        aria-label={`${t('timeline.time')}: ${time}`}
        onPress={() => setTyping(true)}
      />
      <View className="flex-1 flex-row pl-2">
        <MenuButton
          size="value"
          label={t('timeline.slot', { time })}
          text={nameOf(change.slot)}
          picker={(close) => (
            <Picker
              title={t('timeline.slot', { time })}
              columns={2}
              groups={[{ options: slots.map(({ slot }) => slot) }]}
              value={change.slot}
              nameOf={nameOf}
              onPick={(slot) => setChangeSlot(change.atSec, slot)}
              onClose={close}
            />
          )}
        />
      </View>
      <IconButton
        icon="crosshair"
        tone="muted"
        label={t('timeline.move', { time })}
        onPress={() => moveChange(change.atSec, playheadSec())}
      />
      <IconButton
        icon="trash-2"
        tone="muted"
        label={t('timeline.delete', { time })}
        onPress={() => removeChange(change.atSec)}
      />
      {typing && (
        <ValueDialog
          title={t('timeline.time')}
          unit="clock"
          range={{ min: 0, max: durationSec }}
          value={change.atSec}
          onChange={(atSec) => setChangeTime(change.atSec, atSec)}
          onClose={() => setTyping(false)}
        />
      )}
    </View>
  );
});

import {
  activeScale,
  baseScaleType,
  pitchClassName,
  SCALE_TYPES,
  scaleTypeOf,
  setKey,
  setRoot,
  type ScaleType,
} from '@musical-eq/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useScale, heardSlot, useHeard } from '../../stores/listening/heard-state';
import { chooseKey } from '../../stores/song/song-actions';
import { MenuButton } from '../parts/menu-button';
import { Picker } from '../parts/picker';

const ROOTS = Array.from({ length: 12 }, (_, root) => root);

/** Each group runs from its first entry of the scale list to the next group's. */
const GROUP_STARTS = [
  ['keys', 'major'],
  ['modes', 'dorian'],
  ['others', 'majorPentatonic'],
  ['chords', 'majorTriad'],
] as const satisfies [string, ScaleType][];

/** A list stays with the slot that was heard when it opened, even if the timeline moves on. */
function useSlotAtOpening() {
  const [slot] = useState(heardSlot);
  const scaleSlots = useHeard((state) => state.scaleSlots);
  return { slot, scale: scaleSlots[slot].scale, keys: { scaleSlots, activeSlot: slot } };
}

function RootPicker({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('panels');
  const { slot, scale, keys } = useSlotAtOpening();
  return (
    <Picker
      title={t('key.root')}
      columns={4}
      groups={[{ options: ROOTS }]}
      value={scale.root}
      // Spelled as it would be once chosen: D♭ major, but C♯ minor.
      nameOf={(root) => pitchClassName(root, activeScale(setRoot(keys, root)))}
      onPick={(root) => chooseKey(slot, (each) => setRoot(each, root))}
      onClose={onClose}
    />
  );
}

function ScalePicker({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['panels', 'common']);
  const { slot, scale } = useSlotAtOpening();
  const starts = GROUP_STARTS.map(([, first]) => SCALE_TYPES.indexOf(first));
  return (
    <Picker
      title={t('key.scale')}
      columns={2}
      groups={GROUP_STARTS.map(([group], i) => ({
        title: t(`key.groups.${group}`),
        options: SCALE_TYPES.slice(starts[i], starts[i + 1]),
      }))}
      value={scaleTypeOf(scale)}
      nameOf={(type) => t(`common:scales.${type}`)}
      onPick={(type) => chooseKey(slot, (keys) => setKey(keys, scale.root, type))}
      onClose={onClose}
    />
  );
}

/** The root and the scale, each with its list. */
export function KeyMenus() {
  const { t } = useTranslation(['panels', 'common']);
  const scale = useScale();
  const listed = scaleTypeOf(scale);
  const scaleName = (type: ScaleType) => t(`common:scales.${type}`);

  return (
    <View className="shrink flex-row flex-wrap gap-x-1">
      <MenuButton
        label={t('key.root')}
        text={pitchClassName(scale.root, scale)}
        picker={(close) => <RootPicker onClose={close} />}
      />
      <MenuButton
        label={t('key.scale')}
        text={
          listed ? scaleName(listed) : t('key.edited', { name: scaleName(baseScaleType(scale)) })
        }
        picker={(close) => <ScalePicker onClose={close} />}
      />
    </View>
  );
}

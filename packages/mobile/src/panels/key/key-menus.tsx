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
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { currentEq, editEq, useScale } from '../../stores/eq-store';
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

/** Spelled as it would be once chosen: D♭ major, but C♯ minor. */
const rootName = (root: number) => pitchClassName(root, activeScale(setRoot(currentEq(), root)));

/** The root and the scale, each with its list. */
export function KeyMenus() {
  const { t } = useTranslation(['panels', 'common']);
  const scale = useScale();
  const listed = scaleTypeOf(scale);
  const scaleName = (type: ScaleType) => t(`common:scales.${type}`);
  const starts = GROUP_STARTS.map(([, first]) => SCALE_TYPES.indexOf(first));

  return (
    <View className="shrink flex-row gap-1">
      <MenuButton
        label={t('key.root')}
        text={pitchClassName(scale.root, scale)}
        picker={(close) => (
          <Picker
            title={t('key.root')}
            columns={4}
            groups={[{ options: ROOTS }]}
            value={scale.root}
            nameOf={rootName}
            onPick={(root) => editEq((state) => setRoot(state, root))}
            onClose={close}
          />
        )}
      />
      <MenuButton
        label={t('key.scale')}
        text={
          listed ? scaleName(listed) : t('key.edited', { name: scaleName(baseScaleType(scale)) })
        }
        picker={(close) => (
          <Picker
            title={t('key.scale')}
            columns={2}
            groups={GROUP_STARTS.map(([group], i) => ({
              title: t(`key.groups.${group}`),
              options: SCALE_TYPES.slice(starts[i], starts[i + 1]),
            }))}
            value={listed}
            nameOf={scaleName}
            onPick={(type) => editEq((state) => setKey(state, scale.root, type))}
            onClose={close}
          />
        )}
      />
    </View>
  );
}

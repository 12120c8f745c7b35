import { setBandType, type BandType } from '@musical-eq/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { DialogCard } from '../../components/dialog-card';
import { Label } from '../../components/label';
import { Tappable } from '../../components/tappable';
import { editEq } from '../../stores/eq/eq-actions';
import { useViewStore } from '../../stores/view/view-store';
import { textScale } from '../../theme/text-scale';
import { useBand, type BandProps } from './band-state';
import { TypeGlyph } from './type-glyph';

const HARMONIC = [
  'harmonicBell',
  'harmonicShelfLow',
  'harmonicShelfHigh',
  'harmonicResonator',
] as const;
// prettier-ignore
const PLAIN = [
  'bell', 'lowShelf', 'highShelf', 'lowCut', 'highCut',
  'tilt', 'magicLowShelf', 'magicHighShelf', 'notch', 'bandPass',
] as const;

/** The widths from which the two groups stand side by side, in two rows and in one. */
const TWO_ROWS = 560;
const ONE_ROW = 800;

/** A low sheet, so that the curve stays in view. One tap picks and closes. */
export function TypePicker({ index, onClose }: BandProps & { onClose: () => void }) {
  const { t } = useTranslation(['panels', 'common']);
  const current = useBand(index, (band) => band.type);
  const room = useWindowDimensions().width / textScale();
  const wide = room >= TWO_ROWS;
  const largeText = textScale() > 1.05;
  useEffect(() => useViewStore.setState({ typesSeen: true }), []);

  const cell = (type: BandType, columns: number) => {
    const chosen = type === current;
    return (
      <View key={type} className="p-0.5" style={{ width: `${100 / columns}%` }}>
        <Tappable
          on={chosen}
          className={`grow items-center justify-center rounded-lg p-0.5 ${chosen ? 'bg-chosen' : 'bg-raised'}`}
          onPress={() => {
            onClose();
            editEq((eq) => setBandType(eq, index, type));
          }}
        >
          <TypeGlyph type={type} chosen={chosen} />
          <Label size="axis" tone={chosen ? 'on-chosen' : 'ink'} className="text-center">
            {t(`common:bandTypes.${type}`)}
          </Label>
        </Tappable>
      </View>
    );
  };

  const group = (types: readonly BandType[], title: string, columns: number) => (
    <View role="group" aria-label={title} style={wide ? { flex: columns } : undefined}>
      <Label
        aria-hidden
        size="section"
        tone={types === HARMONIC ? 'key' : 'muted'}
        className="px-1 pb-0.5"
      >
        {title}
      </Label>
      <View className="flex-row flex-wrap">
        {types.map((type) => cell(type, largeText && !wide ? 2 : columns))}
      </View>
    </View>
  );

  return (
    <DialogCard sheet title={t('band.type')} onClose={onClose}>
      <View className={wide ? 'flex-row gap-3' : 'gap-1.5'}>
        {group(HARMONIC, t('band.groups.harmonic'), wide && room < ONE_ROW ? 2 : 4)}
        {group(PLAIN, t('band.groups.plain'), room < ONE_ROW ? 5 : 10)}
      </View>
    </DialogCard>
  );
}

import { gainField, isHarmonic, widthField } from '@musical-eq/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { Label, TextGrowth } from '../../components/label';
import { Tappable } from '../../components/tappable';
import { createBand } from '../../stores/band-actions';
import { openPanel } from '../../stores/view-store';
import { TOUCH } from '../../theme/theme';
import { AddBandPill, BandBadge, DeleteButton, SoloButton } from './band-buttons';
import { useBand, useSelectedIndex, type BandProps } from './band-state';
import { BAR_VALUE_WIDTH, BarValue, OUT_OF_KEY_WIDTH } from './bar-value';
import { TypeGlyph } from './type-glyph';
import { TypePicker } from './type-picker';

const TYPE_NAME_WIDTH = 68;

// The widths from which the bar has room for each extra.
const FITS_ADD = 5 * TOUCH + BAR_VALUE_WIDTH;
const FITS_TYPE_NAME = FITS_ADD + TYPE_NAME_WIDTH;
const FITS_VALUES = FITS_TYPE_NAME + 2 * BAR_VALUE_WIDTH;
const FITS_OUT_OF_KEY = FITS_VALUES + OUT_OF_KEY_WIDTH;

/** The selected band in one row, which shows more as it gets wider. */
export function BandBar() {
  const { t } = useTranslation('panels');
  const index = useSelectedIndex();
  const [width, setWidth] = useState(0);
  return (
    <View
      role="group"
      aria-label={t('band.bar')}
      className="h-touch flex-1 flex-row items-center"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <TextGrowth value={1.2}>
        {index === undefined ? (
          <View className="px-2">
            <AddBandPill />
          </View>
        ) : (
          <Controls key={index} index={index} width={width} />
        )}
      </TextGrowth>
    </View>
  );
}

function Controls({ index, width }: BandProps & { width: number }) {
  const { t } = useTranslation(['panels', 'common']);
  const [picking, setPicking] = useState(false);
  const type = useBand(index, (band) => band.type) ?? 'bell';
  const shape = useBand(index, widthField) ?? 'q';
  const gain = gainField(type);
  const typeName = t(`common:bandTypes.${type}`);

  return (
    <>
      <Tappable
        aria-label={t('band.edit', { number: index + 1 })}
        className="items-center justify-center"
        onPress={() => openPanel('band')}
      >
        <BandBadge index={index} />
      </Tappable>
      <Tappable
        aria-label={`${t('band.type')}: ${typeName}`}
        className="max-w-[164px] flex-1 flex-row items-center gap-1.5 pl-2"
        onPress={() => setPicking(true)}
      >
        <TypeGlyph type={type} />
        {width >= FITS_TYPE_NAME && (
          <Label size="pill" numberOfLines={2} className="shrink">
            {typeName}
          </Label>
        )}
      </Tappable>
      {width >= FITS_VALUES && <BarValue index={index} field="freqHz" />}
      {width >= FITS_VALUES && gain && <BarValue key={gain} index={index} field={gain} />}
      {width >= FITS_OUT_OF_KEY && isHarmonic(type) && (
        <BarValue index={index} field="outKeyGainDb" />
      )}
      <BarValue key={shape} index={index} field={shape} />
      <SoloButton index={index} />
      <DeleteButton index={index} />
      {width >= FITS_ADD && (
        <IconButton icon="plus" label={t('band.add')} onPress={() => createBand()} />
      )}
      {picking && <TypePicker index={index} onClose={() => setPicking(false)} />}
    </>
  );
}

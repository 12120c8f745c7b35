import { gainField, isCut, isHarmonic, shapeFields, widthField } from '@musical-eq/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { Label } from '../../components/label';
import { shieldLastTap } from '../../components/tap-shield';
import { Tappable } from '../../components/tappable';
import { createBand } from '../../stores/eq/band-actions';
import { openPanel } from '../../stores/view/view-store';
import { usePrimaryIndex, useSelectedIndices } from '../../stores/view/selected-bands';
import {
  AddBandPill,
  BandBadge,
  ChannelChoice,
  DeleteButton,
  DuplicateButton,
  PowerButton,
  SoloButton,
} from './band-buttons';
import { useBand, type BandProps, type BandsProps } from './band-state';
import { BarValue } from './bar-value';
import { useHarmonicHint } from './harmonic-hint';
import { TypeGlyph } from './type-glyph';
import { TypePicker } from './type-picker';

/** The bar's width from which each extra has room. The type and the main values always have. */
const FITS = {
  delete: 316,
  solo: 366,
  number: 424,
  add: 470,
  typeName: 570,
  units: 640,
  harmonicWidth: 720,
  power: 780,
  duplicate: 830,
};

interface Fit {
  fits: (extra: keyof typeof FITS) => boolean;
}

/** The selection in one row: one band's type and values, or what several bands can share. */
export function BandBar({ width }: { width: number }) {
  const { t } = useTranslation('panels');
  const index = usePrimaryIndex();
  const indices = useSelectedIndices();
  const fits: Fit['fits'] = (extra) => width >= FITS[extra];
  return (
    <View
      role="group"
      aria-label={index === null ? t('band.bar') : t('band.barOf', { number: index + 1 })}
      className="flex-1 flex-row items-center px-1"
    >
      {index === null ? (
        <View className="px-0.5">
          <AddBandPill />
        </View>
      ) : indices.length > 1 ? (
        <SeveralBands indices={indices} fits={fits} />
      ) : (
        <OneBand key={index} index={index} fits={fits} />
      )}
      {index !== null && (
        <>
          {fits('solo') && <SoloButton indices={indices} />}
          {fits('power') && <PowerButton indices={indices} />}
          {fits('duplicate') && <DuplicateButton indices={indices} />}
          {fits('delete') && <DeleteButton indices={indices} />}
          {fits('add') && (
            <IconButton icon="plus" label={t('band.add')} onPress={() => createBand()} />
          )}
        </>
      )}
    </View>
  );
}

function SeveralBands({ indices, fits }: BandsProps & Fit) {
  const { t } = useTranslation('bars');
  return (
    <View className="flex-1 flex-row items-center">
      <Label size="pill" className="w-[52px] px-1 text-center">
        {t('selected', { count: indices.length })}
      </Label>
      <ChannelChoice indices={indices} />
      <View className="flex-1" />
      {!fits('power') && <PowerButton indices={indices} />}
    </View>
  );
}

function OneBand({ index, fits }: BandProps & Fit) {
  const { t } = useTranslation('panels');
  const type = useBand(index, (band) => band.type) ?? 'bell';
  const shape = useBand(index, widthField) ?? 'q';
  const harmonic = isHarmonic(type);
  const fields = [
    'freqHz' as const,
    gainField(type),
    harmonic && ('outKeyGainDb' as const),
    // A cut has no gain: its node's height is its Q.
    useBand(index, (band) => isCut(band.type) && shapeFields(band).includes('q')) && ('q' as const),
    shape,
    harmonic && fits('harmonicWidth') && ('harmonicWidthCents' as const),
  ];
  return (
    <>
      {fits('number') && (
        <Tappable
          aria-label={t('band.edit', { number: index + 1 })}
          className="items-center justify-center"
          onPress={() => {
            // On a phone the editor takes the bar's place.
            shieldLastTap();
            openPanel('band');
          }}
        >
          <BandBadge index={index} />
        </Tappable>
      )}
      <TypeButton index={index} named={fits('typeName')} />
      <View className="flex-1 flex-row">
        {fields.map(
          (field) =>
            field && <BarValue key={field} index={index} field={field} withUnit={fits('units')} />,
        )}
      </View>
    </>
  );
}

function TypeButton({ index, named }: BandProps & { named: boolean }) {
  const { t } = useTranslation(['panels', 'common']);
  const [picking, setPicking] = useState(false);
  const type = useBand(index, (band) => band.type) ?? 'bell';
  const name = t(`common:bandTypes.${type}`);
  const outline = useHarmonicHint() ? 'border-key' : 'border-edge';
  return (
    <>
      <Tappable
        aria-label={`${t('band.type')}: ${name}`}
        className={`justify-center px-px ${named ? 'w-[148px]' : 'w-12'}`}
        onPress={() => setPicking(true)}
      >
        <View
          className={`h-10 items-center rounded-lg border bg-raised ${outline} ${named ? 'flex-row gap-2 pl-2 pr-1' : 'flex-col-reverse justify-center'}`}
        >
          <TypeGlyph type={type} />
          <View className={`flex-row items-center ${named ? 'flex-1 justify-between' : ''}`}>
            <Label size={named ? 'pill' : 'axis'} tone={named ? 'ink' : 'muted'} className="shrink">
              {named ? name : t('band.type')}
            </Label>
            <Icon name="chevron-down" size={named ? 14 : 11} tone="muted" />
          </View>
        </View>
      </Tappable>
      {picking && <TypePicker index={index} onClose={() => setPicking(false)} />}
    </>
  );
}

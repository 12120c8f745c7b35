import { hasGainAmount, isHarmonic } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { editedEq } from '../../stores/eq/eq-actions';
import { useHeard } from '../../stores/listening/heard-state';
import { usePrimaryIndex, useSelectedIndices } from '../../stores/view/selected-bands';
import { textScale } from '../../theme/text-scale';
import { MenuButton } from '../parts/menu-button';
import { ValueRow } from '../parts/value-row';
import { Warning } from '../parts/warning';
import { amountBinding } from './amount';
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
import { DynamicsSection } from './dynamics-section';
import { ShapeRows } from './shape-rows';
import { TypePicker } from './type-picker';

/** Room for the number and the longest word of a type's name. With less, the buttons go below. */
const TYPE_WIDTH = 140;

export function BandEditor() {
  const index = usePrimaryIndex();
  const indices = useSelectedIndices();
  if (index === null) return <NoBand />;
  // The key ends a drag or a dialog that belongs to the band selected before.
  return (
    <View key={index}>
      <TitleRow index={index} indices={indices} />
      <ShapeRows index={index} />
      <AmountRow key={indices.join()} index={index} indices={indices} />
      <ChannelRow indices={indices} />
      <DynamicsSection index={index} />
    </View>
  );
}

function NoBand() {
  const { t } = useTranslation('panels');
  const hasBands = useHeard((state) => state.bands.length > 0);
  return (
    <View className="items-center gap-1 pb-1 pt-3">
      <Label size="title">{t(hasBands ? 'band.noneSelected' : 'band.none')}</Label>
      <Label size="caption" tone="muted" className="text-center">
        {t(hasBands ? 'band.noneSelectedHint' : 'band.noneHint')}
      </Label>
      <AddBandPill />
    </View>
  );
}

function TitleRow({ index, indices }: BandProps & BandsProps) {
  const { t } = useTranslation(['panels', 'common', 'bars']);
  const type = useBand(index, (band) => band.type) ?? 'bell';
  const enabled = useBand(index, (band) => band.enabled);
  return (
    <>
      <View className="-mr-3 flex-row flex-wrap items-center justify-end">
        <View
          className="max-w-full grow flex-row items-center gap-2.5"
          style={{ flexBasis: TYPE_WIDTH * textScale() }}
        >
          <BandBadge index={index} />
          <MenuButton
            label={t('band.type')}
            text={t(`common:bandTypes.${type}`)}
            picker={(close) => <TypePicker index={index} onClose={close} />}
          />
        </View>
        <View className="flex-row">
          <SoloButton indices={indices} />
          <PowerButton indices={indices} />
        </View>
      </View>
      {!enabled && <Warning>{t('band.off')}</Warning>}
      {indices.length > 1 && (
        <Label size="caption" tone="muted">
          {t('bars:actsOnAll', { count: indices.length })}
        </Label>
      )}
    </>
  );
}

/** A single plain band has none, since its Gain does the same. */
function AmountRow({ index, indices }: BandProps & BandsProps) {
  const harmonic = useBand(index, ({ type }) => isHarmonic(type));
  const acts = useHeard(
    () => (harmonic || indices.length > 1) && hasGainAmount(editedEq(), indices),
  );
  return acts && <ValueRow {...amountBinding(indices)} />;
}

function ChannelRow({ indices }: BandsProps) {
  return (
    <View className="-mr-3 flex-row flex-wrap items-center">
      <ChannelChoice indices={indices} />
      <View className="grow flex-row justify-end">
        <DuplicateButton indices={indices} />
        <DeleteButton indices={indices} />
      </View>
    </View>
  );
}

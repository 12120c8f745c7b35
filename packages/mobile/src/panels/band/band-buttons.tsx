import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { Label, TextGrowth } from '../../components/label';
import { Pill } from '../../components/pill';
import { createBand, deleteBand } from '../../stores/band-actions';
import { setSolo } from '../../stores/listening-store';
import { useBand, type BandProps } from './band-state';

/** The band's number, as on its node. It is hollow while the band is off. */
export function BandBadge({ index }: BandProps) {
  const enabled = useBand(index, (band) => band.enabled);
  return (
    <View
      className={`h-7 w-7 items-center justify-center rounded-full border ${enabled ? 'border-chosen bg-chosen' : 'border-muted bg-transparent'}`}
    >
      <TextGrowth value={1.2}>
        <Label size="value" tone={enabled ? 'on-chosen' : 'muted'}>
          {index + 1}
        </Label>
      </TextGrowth>
    </View>
  );
}

export function SoloButton({ index }: BandProps) {
  const { t } = useTranslation('panels');
  const solo = useBand(index, (band) => band.solo);
  return (
    <IconButton
      icon="headphones"
      label={t('band.solo')}
      on={solo}
      onPress={() => setSolo([index], !solo)}
    />
  );
}

export function DeleteButton({ index }: BandProps) {
  const { t } = useTranslation('panels');
  return <IconButton icon="trash-2" label={t('band.delete')} onPress={() => deleteBand(index)} />;
}

export function AddBandPill() {
  const { t } = useTranslation('panels');
  return <Pill icon="plus" label={t('band.add')} onPress={() => createBand()} />;
}

import { BAND_CHANNELS } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { Label, TextGrowth } from '../../components/label';
import { Pill } from '../../components/pill';
import { PillChoice } from '../../components/pill-choice';
import { createBand, deleteBands, duplicateBands } from '../../stores/eq/band-actions';
import { setSolo } from '../../stores/listening/listening-store';
import { editBands, useBand, useShared, type BandProps, type BandsProps } from './band-state';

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

export function SoloButton({ indices }: BandsProps) {
  const { t } = useTranslation('panels');
  const solo = useShared(indices, (band) => band.solo) ?? false;
  return (
    <IconButton
      icon="headphones"
      label={t('band.solo')}
      on={solo}
      onPress={() => setSolo(indices, !solo)}
    />
  );
}

/** Bands of which only some are on all turn off. */
export function PowerButton({ indices }: BandsProps) {
  const { t } = useTranslation('bars');
  const enabled = useShared(indices, (band) => band.enabled) ?? true;
  return (
    <IconButton
      icon="power"
      label={t('enable', { count: indices.length })}
      role="switch"
      aria-checked={enabled}
      tone={enabled ? 'ink' : 'alert'}
      onPress={() => editBands(indices, { enabled: !enabled })}
    />
  );
}

export function DuplicateButton({ indices }: BandsProps) {
  const { t } = useTranslation('bars');
  const label = t('duplicate', { count: indices.length });
  return <IconButton icon="layers" label={label} onPress={() => duplicateBands(indices)} />;
}

export function DeleteButton({ indices }: BandsProps) {
  const { t } = useTranslation('bars');
  const label = t('delete', { count: indices.length });
  return <IconButton icon="trash-2" label={label} onPress={() => deleteBands(indices)} />;
}

export function ChannelChoice({ indices }: BandsProps) {
  const { t } = useTranslation('panels');
  return (
    <PillChoice
      label={t('band.channel')}
      options={BAND_CHANNELS}
      value={useShared(indices, (band) => band.channel)}
      nameOf={(channel) => t(`band.channels.${channel}`)}
      onChange={(channel) => editBands(indices, { channel })}
    />
  );
}

export function AddBandPill() {
  const { t } = useTranslation('panels');
  return <Pill icon="plus" label={t('band.add')} onPress={() => createBand()} />;
}

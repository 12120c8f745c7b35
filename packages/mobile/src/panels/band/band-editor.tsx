import { CHANNELS } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { Label } from '../../components/label';
import { PillChoice } from '../../components/pill-choice';
import { useHeard } from '../../stores/heard-state';
import { MenuButton } from '../parts/menu-button';
import { Warning } from '../parts/warning';
import { AddBandPill, BandBadge, DeleteButton, SoloButton } from './band-buttons';
import { editBand, useBand, useSelectedIndex, type BandProps } from './band-state';
import { DynamicsSection } from './dynamics-section';
import { ShapeRows } from './shape-rows';
import { TypePicker } from './type-picker';

export function BandEditor() {
  const index = useSelectedIndex();
  if (index === undefined) return <NoBand />;
  // The key ends a drag or a dialog that belongs to the band selected before.
  return (
    <View key={index}>
      <TitleRow index={index} />
      <ShapeRows index={index} />
      <ChannelRow index={index} />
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

function TitleRow({ index }: BandProps) {
  const { t } = useTranslation(['panels', 'common']);
  const type = useBand(index, (band) => band.type) ?? 'bell';
  const enabled = useBand(index, (band) => band.enabled);
  return (
    <>
      <View className="-mr-3 flex-row items-center">
        <View className="flex-1 flex-row items-center gap-2.5">
          <BandBadge index={index} />
          <MenuButton
            label={t('band.type')}
            text={t(`common:bandTypes.${type}`)}
            picker={(close) => <TypePicker index={index} onClose={close} />}
          />
        </View>
        <SoloButton index={index} />
        <IconButton
          icon="power"
          label={t('band.enable')}
          role="switch"
          aria-checked={enabled}
          tone={enabled ? 'ink' : 'alert'}
          onPress={() => editBand(index, { enabled: !enabled })}
        />
      </View>
      {!enabled && <Warning>{t('band.off')}</Warning>}
    </>
  );
}

function ChannelRow({ index }: BandProps) {
  const { t } = useTranslation('panels');
  return (
    <View className="-mr-3 flex-row items-center justify-between">
      <PillChoice
        label={t('band.channel')}
        options={CHANNELS}
        value={useBand(index, (band) => band.channel) ?? 'stereo'}
        nameOf={(channel) => t(`band.channels.${channel}`)}
        onChange={(channel) => editBand(index, { channel })}
      />
      <DeleteButton index={index} />
    </View>
  );
}

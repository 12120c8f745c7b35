import { activeScale } from '@musical-eq/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { Label } from '../../components/label';
import { Tappable } from '../../components/tappable';
import { keyName } from '../../locales/key-name';
import { loadPreset } from '../../stores/presets/preset-actions';
import { useLoadedPresetId, type AnyPreset } from '../../stores/presets/preset-store';

interface PresetRowProps {
  preset: AnyPreset;
  onMore: (preset: AnyPreset) => void;
}

/** A tap loads the preset and stays in the list, so that one after another can be heard. */
export const PresetRow = memo(function PresetRow({ preset, onMore }: PresetRowProps) {
  const { t } = useTranslation('library', { keyPrefix: 'presets' });
  const loaded = useLoadedPresetId() === preset.id;
  const detail =
    'state' in preset
      ? t('summary', { count: preset.state.bands.length, key: keyName(activeScale(preset.state)) })
      : preset.description;
  return (
    <View
      className={`mx-2 flex-row items-center rounded-xl ${loaded ? 'bg-raised' : 'bg-transparent'}`}
    >
      <Tappable
        on={loaded}
        onPress={() => loadPreset(preset)}
        className="flex-1 flex-row items-center gap-2 p-2"
      >
        <View className="flex-1 gap-0.5">
          <Label size="title" numberOfLines={2}>
            {preset.name}
          </Label>
          <Label size="caption" tone="muted">
            {detail}
          </Label>
        </View>
        {loaded && <Icon name="check" />}
      </Tappable>
      <IconButton
        icon="more-horizontal"
        tone="muted"
        label={t('more', { name: preset.name })}
        onPress={() => onMore(preset)}
      />
    </View>
  );
});

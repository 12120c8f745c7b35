import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../../components/pill';
import { keyName } from '../../../locales/key-name';
import { useScale } from '../../../stores/heard-state';
import { PANELS, togglePanel, useViewStore } from '../../../stores/view-store';

export function KeyChip() {
  return (
    <Pill
      testID="key-chip"
      icon="music"
      tone="key"
      label={keyName(useScale())}
      className="mx-1 shrink"
      onPress={() => togglePanel('key')}
    />
  );
}

export function PanelToggles({ onToggle }: { onToggle?: () => void }) {
  const { t } = useTranslation('graph');
  const openPanels = useViewStore((view) => view.openPanels);
  return (
    <View className="flex-row gap-1 px-1">
      {PANELS.map((name) => (
        <Pill
          key={name}
          label={t(`panels.${name}`)}
          on={openPanels.includes(name)}
          onPress={() => {
            togglePanel(name);
            onToggle?.();
          }}
        />
      ))}
    </View>
  );
}

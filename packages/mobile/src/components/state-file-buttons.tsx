import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePresetTitle } from '../stores/preset-store';
import { exportState, importState } from '../stores/state-file-actions';
import { Pill } from './pill';

export function StateFileButtons() {
  const { t } = useTranslation('library');
  const { name } = usePresetTitle();
  return (
    <View className="shrink flex-row flex-wrap gap-x-1.5">
      <Pill icon="download" label={t('file.import')} onPress={importState} />
      <Pill icon="upload" label={t('file.export')} onPress={() => exportState(name)} />
    </View>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePresetTitle } from '../stores/presets/preset-store';
import {
  exportState,
  importState,
  pickStateFile,
  replacesSongKeys,
  type StateFile,
} from '../stores/presets/state-file-actions';
import { DialogCard } from './dialog-card';
import { Label } from './label';
import { Pill } from './pill';

function KeysQuestion({ file, onClose }: { file: StateFile; onClose: () => void }) {
  const { t } = useTranslation('library', { keyPrefix: 'file' });
  function answer(withKeys: boolean) {
    importState(file, withKeys);
    onClose();
  }
  return (
    <DialogCard title={t('keysTitle')} onClose={onClose}>
      <Label>{t('keysQuestion', { name: file.name })}</Label>
      <View className="flex-row flex-wrap justify-end gap-x-2 pt-3">
        <Pill label={t('keepKeys')} onPress={() => answer(false)} />
        <Pill primary label={t('replaceKeys')} onPress={() => answer(true)} />
      </View>
    </DialogCard>
  );
}

export function StateFileButtons() {
  const { t } = useTranslation('library');
  const { name } = usePresetTitle();
  const [asking, setAsking] = useState<StateFile | null>(null);

  async function pick() {
    const file = await pickStateFile();
    if (file && replacesSongKeys(file)) setAsking(file);
    else if (file) importState(file, true);
  }

  return (
    <View className="shrink flex-row flex-wrap gap-x-1.5">
      <Pill icon="download" label={t('file.import')} onPress={pick} />
      <Pill icon="upload" label={t('file.export')} onPress={() => exportState(name)} />
      {asking && <KeysQuestion file={asking} onClose={() => setAsking(null)} />}
    </View>
  );
}

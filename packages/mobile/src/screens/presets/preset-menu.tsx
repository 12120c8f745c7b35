import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogCard } from '../../components/dialog-card';
import { DialogButtons } from '../../components/dialog-buttons';
import { EntryForm } from '../../components/entry-form';
import { Label } from '../../components/label';
import { MenuItem } from '../../components/menu-item';
import {
  deletePreset,
  duplicatePreset,
  renamePreset,
  updatePreset,
} from '../../stores/presets/preset-actions';
import { notify } from '../../stores/view/notice-store';
import { type AnyPreset } from '../../stores/presets/preset-store';
import { exportState } from '../../stores/presets/state-file-actions';

/** Its steps share one dialog: iOS can't present a modal while another is being dismissed. */
export function PresetMenu({ preset, onClose }: { preset: AnyPreset; onClose: () => void }) {
  const { t } = useTranslation('library', { keyPrefix: 'presets' });
  const [step, setStep] = useState<'update' | 'rename' | 'delete' | null>(null);
  const [name, setName] = useState(preset.name);

  function finish(problem: string | null) {
    if (problem) notify(problem, 'error');
    onClose();
  }

  function remove() {
    deletePreset(preset);
    onClose();
  }

  return (
    <DialogCard title={step ? t(`${step}Title`) : preset.name} onClose={onClose}>
      {!step && (
        <MenuItem
          icon="copy"
          label={t('duplicate')}
          onPress={() => finish(duplicatePreset(preset))}
        />
      )}
      {preset.factory && (
        <Label size="caption" tone="muted">
          {t('readOnly')}
        </Label>
      )}
      {!step && 'state' in preset && (
        <>
          <MenuItem icon="save" label={t('update')} onPress={() => setStep('update')} />
          <MenuItem
            icon="upload"
            label={t('export')}
            onPress={() => exportState(preset.name, preset.state)}
          />
          <MenuItem icon="edit-2" label={t('rename')} onPress={() => setStep('rename')} />
          <MenuItem
            icon="trash-2"
            tone="alert"
            label={t('delete')}
            onPress={() => setStep('delete')}
          />
        </>
      )}
      {step === 'update' && (
        <>
          <Label>{t('updateQuestion', { name: preset.name })}</Label>
          <DialogButtons
            action={t('update')}
            onAction={() => finish(updatePreset(preset))}
            onCancel={onClose}
          />
        </>
      )}
      {step === 'rename' && (
        <EntryForm
          label={t('name')}
          value={name}
          action={t('rename')}
          onChangeText={setName}
          onSubmit={() => renamePreset(preset.id, name)}
          onClose={onClose}
        />
      )}
      {step === 'delete' && (
        <>
          <Label>{t('deleteQuestion', { name: preset.name })}</Label>
          <DialogButtons destructive action={t('delete')} onAction={remove} onCancel={onClose} />
        </>
      )}
    </DialogCard>
  );
}

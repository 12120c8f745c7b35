import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogCard } from '../../components/dialog-card';
import { EntryForm } from '../../components/entry-form';
import { Pill } from '../../components/pill';
import { savePresetAs } from '../../stores/presets/preset-actions';

export function SaveAsButton({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation('library', { keyPrefix: 'presets' });
  const [open, setOpen] = useState(false);
  // The name outlives the dialog, so that a stray tap beside it loses nothing.
  const [name, setName] = useState('');
  const close = () => setOpen(false);

  function save() {
    const problem = savePresetAs(name);
    if (problem) return problem;
    setName('');
    onSaved();
    return null;
  }

  return (
    <>
      <Pill primary icon="plus" label={t('saveAs')} onPress={() => setOpen(true)} />
      {open && (
        <DialogCard title={t('saveTitle')} onClose={close}>
          <EntryForm
            label={t('name')}
            value={name}
            action={t('save')}
            onChangeText={setName}
            onSubmit={save}
            onClose={close}
          />
        </DialogCard>
      )}
    </>
  );
}

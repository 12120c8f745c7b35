import { MAX_PRESET_NAME_LENGTH } from '@musical-eq/core';
import i18next from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogButtons } from '../../components/dialog-buttons';
import { TextField } from '../../components/text-field';
import type { PresetProblem } from '../../stores/preset-actions';

interface NameFormProps {
  name: string;
  action: string;
  onChange: (name: string) => void;
  /** Returns why it was refused, or null when it is done. */
  onSubmit: () => PresetProblem | null;
  onClose: () => void;
}

export const problemText = (problem: PresetProblem) =>
  i18next.t(`library:presets.problems.${problem}`, { max: MAX_PRESET_NAME_LENGTH });

export function NameForm({ name, action, onChange, onSubmit, onClose }: NameFormProps) {
  const { t } = useTranslation('library');
  const [problem, setProblem] = useState<PresetProblem | null>(null);

  function submit() {
    const refusal = onSubmit();
    if (refusal) setProblem(refusal);
    else onClose();
  }

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('presets.name')}
        value={name}
        error={problem && problemText(problem)}
        returnKeyType="done"
        blurOnSubmit={false}
        onChangeText={(typed) => {
          setProblem(null);
          onChange(typed);
        }}
        onSubmitEditing={submit}
      />
      <DialogButtons action={action} onAction={submit} onCancel={onClose} />
    </>
  );
}

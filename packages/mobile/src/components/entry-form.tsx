import { useState, type ComponentProps } from 'react';
import { DialogButtons } from './dialog-buttons';
import { TextField } from './text-field';

interface EntryFormProps extends ComponentProps<typeof TextField> {
  action: string;
  /** Returns what is wrong with the text, or null when it is taken. */
  onSubmit: () => string | null;
  onClose: () => void;
}

/** The inside of a dialog that asks for one line of text. */
export function EntryForm({ action, onSubmit, onClose, onChangeText, ...field }: EntryFormProps) {
  const [error, setError] = useState<string | null>(null);

  function submit() {
    const problem = onSubmit();
    if (problem) setError(problem);
    else onClose();
  }

  return (
    <>
      <TextField
        {...field}
        autoFocus
        selectTextOnFocus
        autoComplete="off"
        returnKeyType="done"
        blurOnSubmit={false}
        error={error}
        onChangeText={(text) => {
          setError(null);
          onChangeText?.(text);
        }}
        onSubmitEditing={submit}
      />
      <DialogButtons action={action} onAction={submit} onCancel={onClose} />
    </>
  );
}

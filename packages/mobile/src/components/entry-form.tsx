import { useContext, useEffect, useRef, useState, type ComponentProps } from 'react';
import type { TextInput } from 'react-native';
import { DialogButtons } from './dialog-buttons';
import { DialogShown } from './dialog-card';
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
  const input = useRef<TextInput>(null);
  const shown = useContext(DialogShown);
  useEffect(() => {
    if (shown) input.current?.focus();
  }, [shown]);

  function submit() {
    const problem = onSubmit();
    if (problem) setError(problem);
    else onClose();
  }

  return (
    <>
      <TextField
        {...field}
        ref={input}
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

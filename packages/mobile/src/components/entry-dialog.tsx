import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dialog } from './dialog';
import { Pill } from './pill';
import { TextField } from './text-field';

interface EntryDialogProps {
  title: string;
  field: ComponentProps<typeof TextField>;
  initialText: string;
  /** Takes the text and returns null, or returns what is wrong with it. */
  apply: (text: string) => string | null;
  onClose: () => void;
}

/** Edits one line of text. Untouched text is not applied, since it may show a rounded value. */
export function EntryDialog({ title, field, initialText, apply, onClose }: EntryDialogProps) {
  const { t } = useTranslation(['panels', 'common']);
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);

  const submit = () => {
    const problem = typed === null ? null : apply(typed);
    if (problem) setError(problem);
    else onClose();
  };

  return (
    <Dialog title={title} onClose={onClose}>
      <TextField
        {...field}
        autoFocus
        selectTextOnFocus
        autoComplete="off"
        returnKeyType="done"
        blurOnSubmit={false}
        value={typed ?? initialText}
        error={error}
        onChangeText={(text) => {
          setTyped(text);
          setError(null);
        }}
        onSubmitEditing={submit}
      />
      <View className="mt-2 flex-row justify-end gap-2">
        <Pill label={t('common:cancel')} onPress={onClose} />
        <Pill primary label={t('typing.set')} className="min-w-[64px]" onPress={submit} />
      </View>
    </Dialog>
  );
}

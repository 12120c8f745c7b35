import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogCard } from './dialog-card';
import { EntryForm } from './entry-form';
import type { TextField } from './text-field';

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
  const { t } = useTranslation('panels');
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <DialogCard title={title} onClose={onClose}>
      <EntryForm
        {...field}
        value={typed ?? initialText}
        action={t('typing.set')}
        onChangeText={setTyped}
        onSubmit={() => (typed === null ? null : apply(typed))}
        onClose={onClose}
      />
    </DialogCard>
  );
}

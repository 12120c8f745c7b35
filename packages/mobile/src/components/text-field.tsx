import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette, useScheme } from '../theme/theme';
import { Label } from './label';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  error?: string | null;
}

export function TextField({ label, error, ...input }: TextFieldProps) {
  const palette = usePalette();
  return (
    <View className="gap-1.5">
      <Label size="caption" tone="muted">
        {label}
      </Label>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        keyboardAppearance={useScheme()}
        placeholderTextColor={palette.muted}
        className={`min-h-touch rounded-lg border bg-well px-3 text-[1rem] text-ink ${error ? 'border-alert' : 'border-track'}`}
        {...input}
      />
      {error ? (
        <Label role="alert" size="caption" tone="alert">
          {error}
        </Label>
      ) : null}
    </View>
  );
}

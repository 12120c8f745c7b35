import type { KeyboardEvent, MouseEvent } from 'react';
import { Platform, type ViewProps } from 'react-native';

/** Makes a view a button for screen readers and the keyboard, on a surface that reads touches itself. */
export function touchlessButton(label: string, onPress: () => void, isOn?: boolean): ViewProps {
  const named = { role: 'button', 'aria-label': label } as const;
  if (Platform.OS === 'web') {
    const onClick = ({ detail }: MouseEvent) => detail === 0 && onPress();
    // The gesture would also take these keys, for a touch in the middle of the button.
    const onKeyDownCapture = (event: KeyboardEvent) =>
      ['Enter', ' '].includes(event.key) && event.stopPropagation();
    return { ...named, ...({ 'aria-pressed': isOn, onClick, onKeyDownCapture } as object) };
  }
  return {
    ...named,
    accessible: true,
    'aria-selected': isOn,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onPress,
  };
}

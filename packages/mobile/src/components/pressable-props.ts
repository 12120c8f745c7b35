import type { Ref } from 'react';
import type { View, ViewProps } from 'react-native';

/** Where in the window a finger or the mouse was, and when. */
export interface Contact {
  x: number;
  y: number;
  timeMs: number;
}

export interface PressableProps extends Omit<ViewProps, 'hitSlop'> {
  ref?: Ref<View>;
  disabled?: boolean;
  onPress?: () => void;
  /** Every press has these two, and so has a touch that is cancelled. A key has no `contact`. */
  onPressIn?: (contact?: Contact) => void;
  onPressOut?: (contact?: Contact) => void;
}

import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Pressable } from './pressable';
import type { PressableProps } from './pressable-props';
import { notePressIn, noteTap, shieldLastTap } from './tap-shield';

export interface TappableProps extends PressableProps {
  /** Makes it a toggle button, which says whether it is on. */
  on?: boolean;
}

/**
 * A button of at least 44 points that dims while it is pressed. If a tap makes it go away, a
 * second tap doesn't reach what takes its place.
 */
export function Tappable({
  on,
  className = '',
  onPress,
  onPressIn,
  onPressOut,
  ...button
}: TappableProps) {
  const [pressed, setPressed] = useState(false);
  const [identity] = useState({});
  useLayoutEffect(() => () => shieldLastTap(identity), [identity]);

  const state = Platform.OS === 'web' ? { 'aria-pressed': on } : { 'aria-selected': on };
  const opacity = button.disabled ? 'opacity-35' : pressed ? 'opacity-60' : 'opacity-100';
  return (
    <Pressable
      role="button"
      className={`min-h-touch min-w-touch ${opacity} ${className}`}
      {...state}
      {...button}
      onPress={() => {
        noteTap(identity);
        onPress?.();
      }}
      onPressIn={(contact) => {
        setPressed(true);
        notePressIn(contact);
        onPressIn?.(contact);
      }}
      onPressOut={(contact) => {
        setPressed(false);
        onPressOut?.(contact);
      }}
    />
  );
}

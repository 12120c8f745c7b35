import { useContext, useLayoutEffect, useRef, useState } from 'react';
import { Platform, type View } from 'react-native';
import { isPaired, noteLanding, noteLift, OverPlot } from './over-plot';
import { Pressable } from './pressable';
import type { PressableProps } from './pressable-props';
import { notePressIn, noteTap, shieldLastTap } from './tap-shield';

export interface TappableProps extends PressableProps {
  /** Makes it a toggle button, which says whether it is on. */
  on?: boolean;
}

/**
 * A button of at least 44 points that dims while it is pressed. If a tap makes it move or go
 * away, a second tap doesn't reach what takes its place.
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
  const isOverPlot = useContext(OverPlot);
  const view = useRef<View>(null);
  useLayoutEffect(() => () => shieldLastTap(view), []);

  const state = Platform.OS === 'web' ? { 'aria-pressed': on } : { 'aria-selected': on };
  const opacity = button.disabled ? 'opacity-35' : pressed ? 'opacity-60' : 'opacity-100';
  return (
    <Pressable
      role="button"
      className={`min-h-touch min-w-touch ${opacity} ${className}`}
      {...state}
      {...button}
      ref={view}
      onPress={() => {
        if (isOverPlot && isPaired()) return;
        noteTap(view);
        onPress?.();
      }}
      onPressIn={(contact) => {
        setPressed(true);
        notePressIn(contact);
        if (isOverPlot) noteLanding(view);
        onPressIn?.(contact);
      }}
      onPressOut={(contact) => {
        setPressed(false);
        noteLift(view);
        onPressOut?.(contact);
      }}
    />
  );
}

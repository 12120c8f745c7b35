import { Platform, Pressable, type PressableProps } from 'react-native';

export interface TappableProps extends PressableProps {
  /** Makes it a toggle button, which says whether it is on. */
  on?: boolean;
}

/** A button of at least 44 points that dims while it is pressed. */
export function Tappable({ on, disabled, className = '', ...pressable }: TappableProps) {
  const state = Platform.OS === 'web' ? { 'aria-pressed': on } : { 'aria-selected': on };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`min-h-touch min-w-touch ${disabled ? 'opacity-35' : 'active:opacity-60'} ${className}`}
      {...state}
      {...pressable}
    />
  );
}

import { cssInterop } from 'nativewind';
import type { ComponentProps } from 'react';
import { Platform } from 'react-native';
import { Pressable as GesturePressable } from 'react-native-gesture-handler';
import type { Contact, PressableProps } from './pressable-props';

cssInterop(GesturePressable, { className: 'style' });

type PressEvent = Parameters<NonNullable<ComponentProps<typeof GesturePressable>['onPressIn']>>[0];

const contactOf = ({ nativeEvent }: PressEvent): Contact => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
  timeMs: nativeEvent.timestamp,
});

/** A second button ignores touches while an `exclusive` one is held. */
const BESIDE_OTHER_BUTTONS = { exclusive: false };

/** On iOS this button ignores `checked`, and VoiceOver reads a switch's state from its value. */
const switchValue = (checked?: boolean | 'mixed') =>
  Platform.OS === 'ios' && checked !== undefined ? { text: checked ? '1' : '0' } : undefined;

/**
 * Takes a press while another finger drags. React Native's own Pressable can't: on Android an
 * active gesture keeps every touch from the responder system.
 */
export function Pressable({ onPress, onPressIn, onPressOut, ...props }: PressableProps) {
  // This button is no `View`, which is what turns `aria-` props into the native ones.
  const {
    'aria-label': accessibilityLabel,
    'aria-checked': checked,
    'aria-selected': selected,
    'aria-expanded': expanded,
    'aria-hidden': hidden,
    ...view
  } = props;
  return (
    <GesturePressable
      {...BESIDE_OTHER_BUTTONS}
      accessible={!hidden}
      importantForAccessibility={hidden ? 'no-hide-descendants' : 'auto'}
      accessibilityLabel={accessibilityLabel}
      accessibilityState={{ checked, selected, expanded, disabled: view.disabled }}
      accessibilityValue={switchValue(checked)}
      {...view}
      onPress={() => onPress?.()}
      onPressIn={(event) => onPressIn?.(contactOf(event))}
      onPressOut={(event) => onPressOut?.(contactOf(event))}
    />
  );
}

import '../locales/i18n';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, TextInput } from 'react-native';
import { EntryDialog } from './entry-dialog';
import { IconButton } from './icon-button';

jest.unmock('react-native-gesture-handler/src/components/Pressable/Pressable');
jest.unmock('react-native-gesture-handler/lib/commonjs/components/Pressable');

it('focuses a dialog’s field only once its window is shown', () => {
  const field = { label: 'Name' };
  render(
    <EntryDialog
      title="Rename"
      field={field}
      initialText=""
      apply={() => null}
      onClose={() => {}}
    />,
  );
  const input = screen.UNSAFE_getByType(TextInput);
  expect(input.props.autoFocus).toBeUndefined();
  expect(input.instance.focus).not.toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  expect(input.instance.focus).toHaveBeenCalledTimes(1);
});

it('makes buttons of gesture-handler’s Pressable, with their name and state', () => {
  render(<IconButton icon="power" label="Power" role="switch" aria-checked />);
  expect(screen.getByRole('switch').type).toBe('RNGestureHandlerButton');
  expect(screen.getByRole('switch').props).toMatchObject({
    exclusive: false,
    accessibilityLabel: 'Power',
    accessibilityState: { checked: true },
    ...(Platform.OS === 'ios' && { accessibilityValue: { text: '1' } }),
  });
});

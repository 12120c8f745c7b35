import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/render-app';

jest.useFakeTimers();

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

it('saves a preset and changes a setting, on native views', async () => {
  await renderApp();
  fireEvent.press(await screen.findByTestId('preset-name'));
  await press('Save as');
  fireEvent.changeText(screen.getByLabelText('Name'), ' Vocal Air ');
  await press('Save');
  await screen.findByText('Saved “Vocal Air”');
  expect(JSON.parse(await AsyncStorage.getItem('presets'))).toMatchObject([{ name: 'Vocal Air' }]);

  await press('Back');
  await press('More');
  await press('Settings');
  await press('Light');
  expect(screen.getByRole('button', { name: 'Light' })).toBeSelected();
});

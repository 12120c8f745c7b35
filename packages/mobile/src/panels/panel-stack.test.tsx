import '../locales/i18n';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { BackHandler, Platform, View } from 'react-native';
import { createBand } from '../stores/eq/band-actions';
import { heardState } from '../stores/listening/heard-state';
import { openPanel, useViewStore } from '../stores/view/view-store';
import { PanelStack } from './panel-stack';
import { useBackToClose } from './use-back-to-close';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const openPanels = () => useViewStore.getState().openPanels;

function Panels() {
  useBackToClose();
  return <PanelStack size={{ width: 390, height: 400 }} />;
}

async function mount() {
  ['band', 'key', 'master'].forEach((name) => openPanel(name));
  await renderAsync(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="MainEq" component={Panels} />
        <Stack.Screen name="Settings" component={View} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

it('takes a typed value, with all panels open', async () => {
  createBand();
  await mount();
  fireEvent.press(screen.getByLabelText(/^Frequency: /));
  const field = screen.getByDisplayValue('1.00 kHz');
  fireEvent.changeText(field, 'A4');
  fireEvent(field, 'submitEditing');
  expect(heardState().bands[0].freqHz).toBe(440);
});

if (Platform.OS === 'android') {
  it('back closes the newest panel, but only while the Main EQ is in front', async () => {
    const listeners = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    const pressBack = () => {
      let handled;
      act(() => void (handled = [...listeners].reverse().some((listener) => listener())));
      return handled;
    };
    await mount();

    act(() => navigation.navigate('Settings'));
    pressBack();
    expect(navigation.getCurrentRoute().name).toBe('MainEq');
    expect(openPanels()).toEqual(['band', 'key', 'master']);

    pressBack();
    expect(openPanels()).toEqual(['band', 'key']);
    expect([pressBack(), pressBack(), pressBack()]).toEqual([true, true, false]);
  });
}

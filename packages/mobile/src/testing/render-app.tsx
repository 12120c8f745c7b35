import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../app';

/** Mounts the app, and gives its main screen the size that a phone's layout would. */
export async function renderApp() {
  render(<App />);
  const main = await screen.findByTestId('main-screen', {}, { timeout: 60_000 });
  fireEvent(main, 'layout', { nativeEvent: { layout: { width: 390, height: 763 } } });
}

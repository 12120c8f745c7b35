import { render, screen } from '@testing-library/react-native';
import { App } from './app';

it('mounts', async () => {
  render(<App />);
  expect(await screen.findByTestId('eq-graph', {}, { timeout: 60_000 })).toBeTruthy();
});

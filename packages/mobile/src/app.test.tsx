import { screen } from '@testing-library/react-native';
import { renderApp } from './testing/render-app';

it('mounts', async () => {
  await renderApp();
  expect(screen.getByTestId('eq-graph')).toBeTruthy();
});

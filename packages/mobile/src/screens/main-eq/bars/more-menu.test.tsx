import { fireEvent, render, screen } from '@testing-library/react-native';
import i18next from 'i18next';
import { Modal } from 'react-native';
import { App } from '../../../app';

it('goes from More to the guide in one modal, since iOS can’t swap two', async () => {
  render(<App />);
  fireEvent.press(await screen.findByLabelText(i18next.t('bars:more'), {}, { timeout: 60_000 }));
  const modal = screen.UNSAFE_getByType(Modal).instance;
  fireEvent.press(screen.getByText(i18next.t('bars:guide')));
  expect(screen.getByText(i18next.t('graph:guide.bands.title'))).toBeTruthy();
  expect(screen.UNSAFE_getByType(Modal).instance === modal).toBe(true);
});

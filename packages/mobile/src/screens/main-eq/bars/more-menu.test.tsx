import { fireEvent, screen } from '@testing-library/react-native';
import i18next from 'i18next';
import { Modal } from 'react-native';
import { renderApp } from '../../../testing/render-app';

it('goes from More to the guide in one modal, since iOS can’t swap two', async () => {
  await renderApp();
  fireEvent.press(screen.getByLabelText(i18next.t('bars:more')));
  const modal = screen.UNSAFE_getByType(Modal).instance;
  fireEvent.press(screen.getByText(i18next.t('bars:guide')));
  expect(screen.getByText(i18next.t('gestures:guide.bands.title'))).toBeTruthy();
  expect(screen.UNSAFE_getByType(Modal).instance === modal).toBe(true);
});

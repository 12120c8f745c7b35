import '../../locales/i18n';
import { addBand } from '@musical-eq/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { editEq } from '../../stores/eq/eq-actions';
import { useHeard } from '../../stores/listening/heard-state';
import { openPanel, useViewStore } from '../../stores/view/view-store';
import { ErrorBoundary } from './error-boundary';

function BreaksWithAPanel() {
  const count = useHeard(({ bands }) => bands.length);
  if (useViewStore(({ openPanels }) => openPanels.length > 0)) throw new Error('broken panel');
  return <Text>{count} band</Text>;
}

it('shows an error screen whose way back leaves what threw, and keeps the EQ', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  editEq((eq) => addBand(eq, {}));
  render(
    <ErrorBoundary>
      <BreaksWithAPanel />
    </ErrorBoundary>,
  );
  act(() => openPanel('master'));
  expect(screen.getByText('Something went wrong')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Back to the equalizer' }));
  expect(screen.getByText('1 band')).toBeTruthy();
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import '../../locales/i18n';
import { press, stopPlaying } from '../../stores/listening/held-notes';
import { DEMO_TRACK, usePlayerStore } from '../../stores/player/player-store';
import { chooseChords } from '../../stores/song/chord-actions';
import { songHarmony } from '../../stores/song/song-harmony';
import { ChordLane } from './chord-lane';

const perform = (label, actionName) =>
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });

function showLane(player) {
  usePlayerStore.setState({ track: { ...DEMO_TRACK, durationSec: 4 }, ...player });
  render(<ChordLane />);
  fireEvent(screen.getByTestId('chord-lane'), 'layout', {
    nativeEvent: { layout: { width: 386 } },
  });
}

it('lets a screen reader move a boundary and change a chord', () => {
  chooseChords([
    { fromSec: 0, toSec: 2, notes: [9, 0, 4] },
    { fromSec: 2, toSec: 4, notes: [5, 9, 0] },
  ]);
  showLane({ live: false });
  perform('End of Am', 'increment');
  perform(/^F VI, at 0:02.05/, 'activate');
  fireEvent.press(screen.getByLabelText('Change to Dm iv'));
  expect(songHarmony().chords[1]).toEqual({ atSec: 2.05, notes: [2, 5, 9] });
});

it('lights a held chord in place of the song’s, if they differ', () => {
  chooseChords([{ fromSec: 0, toSec: 4, notes: [9, 0, 4] }]);
  showLane({ live: false });
  act(() => press('finger', [2, 5, 9]));
  expect(screen.getByTestId('held-chord')).toHaveTextContent('Dmheld');
  expect(screen.queryByLabelText(/sounding/)).toBeNull();
  act(() => press('finger', [9, 0, 4]));
  expect(screen.queryByTestId('held-chord')).toBeNull();
  expect(screen.getByLabelText(/^Am.*sounding/)).toBeTruthy();
  act(stopPlaying);
});

it('says that live input has no chords', () => {
  showLane({ live: true });
  expect(screen.getByText(/Live input has no chords/)).toBeTruthy();
});

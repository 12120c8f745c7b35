import { act, renderHook } from '@testing-library/react-native';
import { useAnalysisStore } from '../../stores/analysis/analysis-store';
import { useSongStore } from '../../stores/song/song-store';
import { useDetectedSection } from './use-heard-key';

it('rates a key by the track that it was detected in', () => {
  const summary = (confidence) => ({ sections: [{ atSec: 0, confidence }] });
  useAnalysisStore.setState({ summary: summary(0.2), second: { summary: summary(0.9) } });
  const { result } = renderHook(useDetectedSection);
  expect(result.current.confidence).toBe(0.2);
  act(() => useSongStore.setState({ usesSecondHarmony: true }));
  expect(result.current.confidence).toBe(0.9);
});

import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface Notice {
  text: string;
  kind: 'info' | 'error';
}

const SHORTEST_MS = 3000;
const READING_MS_PER_CHARACTER = 60;

export const useNoticeStore = create<{ notices: Notice[] }>(() => ({ notices: [] }));

/** Shows a message for 3 s, or as long as it takes to read. A repeat replaces its twin. */
export function notify(text: string, kind: Notice['kind'] = 'info') {
  const notice = { text, kind };
  useNoticeStore.setState(({ notices }) => ({
    notices: [...notices.filter((each) => each.text !== text).slice(-2), notice],
  }));
  AccessibilityInfo.announceForAccessibility(text);
  setTimeout(
    () =>
      useNoticeStore.setState(({ notices }) => ({
        notices: notices.filter((each) => each !== notice),
      })),
    Math.max(SHORTEST_MS, text.length * READING_MS_PER_CHARACTER),
  );
}

import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** A button on a message. */
export interface NoticeAction {
  label: string;
  run: () => void;
}

export interface Notice {
  text: string;
  kind: 'info' | 'error';
  action?: NoticeAction;
}

const SHORTEST_MS = 3000;
const SHORTEST_WITH_ACTION_MS = 10_000;
const READING_MS_PER_CHARACTER = 60;

export const useNoticeStore = create<{ notices: Notice[] }>(() => ({ notices: [] }));

const dismissWhere = (matches: (notice: Notice) => boolean) =>
  useNoticeStore.setState(({ notices }) => ({ notices: notices.filter((each) => !matches(each)) }));

export const dismiss = (notice: Notice) => dismissWhere((each) => each === notice);

/** An action is about what was open when it was offered, so call this when that is replaced. */
export const withdrawActions = () => dismissWhere(({ action }) => action !== undefined);

/**
 * Shows a message for 3 s, or as long as it takes to read. A repeat replaces its twin, and a
 * message with an action replaces the last one that had one.
 */
export function notify(text: string, kind: Notice['kind'] = 'info', action?: NoticeAction) {
  const notice = { text, kind, action };
  if (action) withdrawActions();
  useNoticeStore.setState(({ notices }) => ({
    notices: [...notices.filter((each) => each.text !== text).slice(-2), notice],
  }));
  AccessibilityInfo.announceForAccessibility(text);
  const shortestMs = action ? SHORTEST_WITH_ACTION_MS : SHORTEST_MS;
  setTimeout(() => dismiss(notice), Math.max(shortestMs, text.length * READING_MS_PER_CHARACTER));
}

export function runAction(notice: Notice) {
  dismiss(notice);
  notice.action?.run();
}

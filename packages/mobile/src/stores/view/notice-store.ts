import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** A button on a message. */
export interface NoticeAction {
  label: string;
  run: () => void;
  /** `eq` is for an offer that comes with a loaded EQ, and ends when another is loaded. */
  topic?: 'eq' | 'secondTrack';
}

export interface Notice {
  text: string;
  kind: 'info' | 'error';
  action?: NoticeAction;
}

const MAX_NOTICES = 3;
const SHORTEST_MS = 3000;
const SHORTEST_WITH_ACTION_MS = 10_000;
const READING_MS_PER_CHARACTER = 60;

export const useNoticeStore = create<{ notices: Notice[] }>(() => ({ notices: [] }));

/** For each storage key, whether its last write failed. */
export const useUnsavedStore = create<Record<string, boolean>>(() => ({}));

const dismissWhere = (matches: (notice: Notice) => boolean) =>
  useNoticeStore.setState(({ notices }) => ({ notices: notices.filter((each) => !matches(each)) }));

export const dismiss = (notice: Notice) => dismissWhere((each) => each === notice);

/** An action is about what was open when it was offered, so call this when that is replaced. */
export const withdrawActions = () => dismissWhere(({ action }) => action !== undefined);

export const withdrawTopic = (topic: NoticeAction['topic']) =>
  dismissWhere(({ action }) => action !== undefined && action.topic === topic);

/** A button can't be had again, so the oldest message without one makes room. */
function withRoomForOne(notices: Notice[]): Notice[] {
  const leaving = notices.length >= MAX_NOTICES && notices.find(({ action }) => !action);
  return notices.filter((each) => each !== leaving);
}

/**
 * Shows a message for 3 s, or as long as it takes to read. A repeat replaces its twin, and a
 * message with an action replaces the last one whose action had the same topic, or also none.
 */
export function notify(text: string, kind: Notice['kind'] = 'info', action?: NoticeAction) {
  const notice = { text, kind, action };
  if (action) withdrawTopic(action.topic);
  useNoticeStore.setState(({ notices }) => ({
    notices: [...withRoomForOne(notices.filter((each) => each.text !== text)), notice],
  }));
  AccessibilityInfo.announceForAccessibility(text);
  const shortestMs = action ? SHORTEST_WITH_ACTION_MS : SHORTEST_MS;
  setTimeout(() => dismiss(notice), Math.max(shortestMs, text.length * READING_MS_PER_CHARACTER));
}

export function runAction(notice: Notice) {
  dismiss(notice);
  notice.action?.run();
}

import { AppState, Platform } from 'react-native';
import { useHostStore } from '../stores/player/host-store';
import { isHostBusy, onActivity } from './activity';
import { replaceHost } from './recovery';

/**
 * After a lock, iOS may leave a web view silent although its audio clock runs, which no watchdog
 * can see (react-native-webview#3799). So each return from the background gets a new host, once
 * that interrupts nothing.
 */
export function renewAfterBackground() {
  if (Platform.OS !== 'ios') return [];
  let wasAway = false;
  function renewIfIdle() {
    if (!wasAway || AppState.currentState !== 'active') return;
    if (isHostBusy() || useHostStore.getState().phase !== 'ready') return;
    wasAway = false;
    replaceHost();
  }
  // Not from within a store's change: the action that made it may go on to play.
  const renewSoon = () => wasAway && queueMicrotask(renewIfIdle);
  const subscription = AppState.addEventListener('change', (state) => {
    wasAway ||= state === 'background';
    renewSoon();
  });
  return [() => subscription.remove(), ...onActivity(renewSoon), useHostStore.subscribe(renewSoon)];
}

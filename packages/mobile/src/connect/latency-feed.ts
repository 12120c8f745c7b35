import { onHost, send } from '../services/audio/link';
import { useViewStore } from '../stores/view/view-store';

const showsKeyboard = (view = useViewStore.getState()) => view.openPanels.includes('keyboard');

const sendLatency = () => send({ type: 'lowLatency', enabled: showsKeyboard() });

/** Asks for low latency while the resonator's keys are on screen, so before the first is pressed. */
export const feedLatency = () => [
  useViewStore.subscribe(
    (now, before) => showsKeyboard(now) !== showsKeyboard(before) && sendLatency(),
  ),
  onHost('ready', () => showsKeyboard() && sendLatency()),
];

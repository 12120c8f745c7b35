import { onHost, send } from '../services/audio/link';
import { useViewStore } from '../stores/view-store';

const showsKeys = (view = useViewStore.getState()) => view.openPanels.includes('play');

const sendLatency = () => send({ type: 'lowLatency', enabled: showsKeys() });

/** Asks for low latency while the resonator's keys are on screen, so before the first is pressed. */
export const feedLatency = () => [
  useViewStore.subscribe((now, before) => showsKeys(now) !== showsKeys(before) && sendLatency()),
  onHost('ready', () => showsKeys() && sendLatency()),
];

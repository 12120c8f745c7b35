import { onPlayhead } from '../services/audio/frames';
import { onHost, send } from '../services/audio/link';
import { heardHarmony, onHarmonyChange } from '../stores/listening/heard-state';
import { endAuditionIfLeft } from '../stores/song/song-actions';

const sendHarmony = () => send({ type: 'harmony', harmony: heardHarmony() });

/** Keeps the host at the harmony that is heard. */
export const feedHarmony = () => [
  onHarmonyChange(sendHarmony),
  onHost('ready', sendHarmony),
  onPlayhead(endAuditionIfLeft),
];

/** Chromium asks for lasting focus only for media of more than five seconds. */
const SILENCE_BYTES = 6 * 8000;
/** The 44-byte header of a WAV file of that length: 8 kHz, 8 bits, mono. */
const WAV_HEADER = 'UklGRqS7AABXQVZFZm10IBAAAAABAAEAQB8AAEAfAAABAAgAZGF0YYC7AAA=';

/**
 * Holds Android's audio focus, which Web Audio never asks for and a media element does. The system
 * pauses that element for a call or for another app's music, and `onLost` is then called.
 */
export function createAudioFocus(onLost: () => void): (wanted: boolean) => void {
  const header = Uint8Array.from(atob(WAV_HEADER), (byte) => byte.charCodeAt(0));
  const silence = new Blob([header, new Uint8Array(SILENCE_BYTES).fill(128)], {
    type: 'audio/wav',
  });
  const element = new Audio(URL.createObjectURL(silence));
  let held = false;
  element.loop = true;
  element.onpause = () => held && element.paused && onLost();
  return (wanted) => {
    held = wanted;
    // `play` rejects when a pause overtakes it. A refusal of focus comes as that pause.
    if (wanted) element.play().catch(() => undefined);
    else element.pause();
  };
}

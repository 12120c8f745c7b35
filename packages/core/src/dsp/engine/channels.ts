import type { Channel } from '../../state';

/** Copies what a band on `channel` hears. Mid and side go to the left, with silence on the right. */
export function takeChannel(
  channel: Channel,
  audio: Float64Array,
  out: Float64Array,
  from: number,
  to: number,
): void {
  if (channel === 'stereo') return out.set(audio);
  const sign = channel === 'mid' ? 1 : -1;
  for (let i = 2 * from; i < 2 * to; i += 2) {
    out[i] = (audio[i] + sign * audio[i + 1]) / 2;
    out[i + 1] = 0;
  }
}

/**
 * Puts back what `takeChannel` took, now filtered. It replaces the channel, or with `subtracts` is
 * taken away from it.
 */
export function returnChannel(
  channel: Channel,
  audio: Float64Array,
  filtered: Float64Array,
  subtracts: boolean,
  from: number,
  to: number,
): void {
  if (channel === 'stereo') {
    for (let i = 2 * from; i < 2 * to; i++)
      audio[i] = subtracts ? audio[i] - filtered[i] : filtered[i];
    return;
  }
  const sign = channel === 'mid' ? 1 : -1;
  for (let i = 2 * from; i < 2 * to; i += 2) {
    const change = subtracts ? -filtered[i] : filtered[i] - (audio[i] + sign * audio[i + 1]) / 2;
    audio[i] += change;
    audio[i + 1] += sign * change;
  }
}

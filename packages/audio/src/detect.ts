import { createKeyListener, type KeyDetection } from '@musical-eq/core';
import type { TimeSpan } from './messages';
import { readFrames, type ReportProgress, type Track } from './track/track';
import type { TappedAudio } from './worklet/wire';

/** Live detection ends once it has heard this much signal, or has waited this long for more. */
const LIVE_SIGNAL_SEC = 20;
const LIVE_PATIENCE_SEC = 6;
/** Half way through, a result this confident is not worth more waiting. */
const CLEAR_CONFIDENCE = 0.75;

const READ_SEC = 5;

export async function detectInTrack(
  track: Track,
  span: TimeSpan | undefined,
  report: ReportProgress,
): Promise<KeyDetection> {
  const { sampleRate, durationSec } = track.info;
  const listener = createKeyListener(sampleRate);
  const first = Math.max(0, Math.round((span?.fromSec ?? 0) * sampleRate));
  const end = Math.round(Math.min(span?.toSec ?? Infinity, durationSec) * sampleRate);
  const step = READ_SEC * sampleRate;
  for (let start = first; start < end; start += step) {
    report((start - first) / (end - first));
    listener.push(await readFrames(track, start, Math.min(step, end - start)));
  }
  return listener.result();
}

export function detectInLiveInput(
  taps: MessagePort,
  sampleRate: number,
  report: ReportProgress,
): Promise<KeyDetection> {
  const listener = createKeyListener(sampleRate);
  let waitedSec = 0;
  return new Promise((resolve) => {
    taps.onmessage = ({ data: tap }: MessageEvent<TappedAudio>) => {
      if (!tap) return;
      const heardSec = listener.signalSec;
      listener.push(tap.before);
      waitedSec = listener.signalSec > heardSec ? 0 : waitedSec + tap.before[0].length / sampleRate;
      report(listener.signalSec / LIVE_SIGNAL_SEC);
      const halfWay = heardSec < LIVE_SIGNAL_SEC / 2 && listener.signalSec >= LIVE_SIGNAL_SEC / 2;
      const clear = halfWay && listener.result().confidence >= CLEAR_CONFIDENCE;
      if (!clear && listener.signalSec < LIVE_SIGNAL_SEC && waitedSec < LIVE_PATIENCE_SEC) return;
      taps.close();
      resolve(listener.result());
    };
  });
}

import { MIN_SIGNAL_SEC, NO_SIGNAL } from '@musical-eq/core';
import i18next from 'i18next';
import { runJob } from '../../services/audio/jobs';
import {
  beginDetection,
  cancelDetection,
  failDetection,
  finishDetection,
  showDetectionProgress,
  type DetectionSource,
} from './detection-store';

const describeError = (error: string) =>
  error === NO_SIGNAL
    ? i18next.t('panels:detect.noSignal')
    : i18next.t('panels:detect.moreSignal', { seconds: MIN_SIGNAL_SEC });

/** Has the host find the key of a source, for the slot that is heard now. */
export async function runDetection(source: DetectionSource) {
  const signal = beginDetection(source);
  const span = 'fromSec' in source ? { fromSec: source.fromSec, toSec: source.toSec } : undefined;
  const result = await runJob('detected', (id) => ({ type: 'detect', id, span }), {
    signal,
    onProgress: showDetectionProgress,
  });
  if (signal.aborted) return;
  if (result.type === 'detected') {
    const { error } = result.detection;
    if (error) failDetection(describeError(error));
    else finishDetection(result.detection);
  } else if (result.code === 'cancelled') cancelDetection();
  else failDetection(i18next.t('player:detectionFailed'));
}

import { fitSpectrumTopDb } from '@musical-eq/core';
import { useEffect } from 'react';
import { anyOf } from '../../../../services/frame-loop';
import { watchingFrames } from '../../../../services/frame-throttle';
import { inputSummary, useAnalysisStore } from '../../../../stores/analysis/analysis-store';
import { changeGraph, useGraphStore } from '../../../../stores/view/graph-store';
import { onSummary } from './shown-spectrum';

/** Live input is analysed several times as it comes, and a smaller difference leaves the axis alone. */
const LEAST_LIVE_CHANGE_DB = 10;

function fit() {
  const analysis = useAnalysisStore.getState();
  const topDb = fitSpectrumTopDb(inputSummary(analysis)?.spectrum ?? []);
  const isTouched = watchingFrames.getState();
  if (topDb === null || isTouched) return;
  const changeDb = Math.abs(topDb - useGraphStore.getState().spectrumTopDb);
  if (changeDb >= (analysis.live ? LEAST_LIVE_CHANGE_DB : 1)) changeGraph({ spectrumTopDb: topDb });
}

/** Fits the spectrum's axis to the input when its analysis arrives, or when the finger lifts after that. */
export function useSpectrumFit() {
  useEffect(() => {
    fit();
    return anyOf(onSummary, watchingFrames.subscribe)(fit);
  }, []);
}

// Spectrum and playhead arrive 30 times a second or more. Keep them out of React state.
import type { SpectrumFrame } from '@musical-eq/core';
import { createStore } from 'zustand';
import { onHost } from './link';

export const onSpectrum = (listener: (frame: SpectrumFrame) => void) =>
  onHost('spectrum', ({ spectrum }) => listener(spectrum));

const playhead = createStore(() => 0);

/** Where the track is, in seconds. */
export const playheadSec = () => playhead.getState();

export const onPlayhead = (listener: (positionSec: number, beforeSec: number) => void) =>
  playhead.subscribe(listener);

/** Moves what is shown. To move the sound, use `seekTo`. */
export const showPlayhead = (positionSec: number) => playhead.setState(positionSec);

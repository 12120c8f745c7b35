// The worker that runs beside the worklet: it feeds it pages of the tracks, and analyses its sound.
import type { TrackRole } from '../messages';
import type { Track } from '../track/track';
import { servePages } from './serve-pages';
import { serveSpectrum } from './serve-spectrum';

export type StreamCommand =
  | { type: 'spectrum'; sampleRate: number; taps: MessagePort }
  | { type: 'track'; role: TrackRole; sampleRate: number; track: Track; pages: MessagePort }
  | { type: 'closeSidechain' };

const pagePorts: Partial<Record<TrackRole, MessagePort>> = {};

onmessage = ({ data: command }: MessageEvent<StreamCommand>) => {
  switch (command.type) {
    case 'spectrum':
      return serveSpectrum(command.taps, command.sampleRate, (spectrum) => postMessage(spectrum));
    case 'track':
      pagePorts[command.role]?.close();
      pagePorts[command.role] = command.pages;
      return servePages(command.pages, command.track, command.sampleRate, reportError);
    case 'closeSidechain':
      pagePorts.sidechain?.close();
      delete pagePorts.sidechain;
  }
};

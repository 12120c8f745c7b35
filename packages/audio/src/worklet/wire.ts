// What the worklet says to the host and to the workers. The app never sees these.
import type { TrackMix } from '@musical-eq/core';
import type { Command, HostEvent, TrackRole } from '../messages';
import type { Block } from '../track/track';

export const PROCESSOR_NAME = 'musical-equalizer';
/** Web Audio's render quantum. */
export const BLOCK_FRAMES = 128;
/** A track reaches the worklet in pages of this many frames, at the context's rate. */
export const PAGE_FRAMES = 2 ** 14;

export type WorkletCommand =
  | Extract<Command, { type: 'state' | 'harmony' | 'play' | 'pause' | 'seek' | 'loop' }>
  | Extract<
      Command,
      { type: 'listening' | 'live' | 'monitor' | 'closeSidechain' | 'resetLoudness' }
    >
  /** `pages` takes a `PageRequest` and answers with a `Page`. */
  | {
      type: 'track';
      role: TrackRole;
      frames: number;
      channels: number;
      startSec: number;
      pages: MessagePort;
    }
  /** `aloneGainDb` makes the second track as loud as the song. */
  | { type: 'mix'; mix: TrackMix; aloneGainDb: number }
  /** Stop with no fade: the device has already gone silent. */
  | { type: 'halt' }
  /** Each port is sent a `TappedAudio` with each frame. Null ends that. */
  | { type: 'tap'; listener: TapListener; port: MessagePort | null };

export type TapListener = 'spectrum' | 'key' | 'analysis';

export type WorkletEvent =
  | Extract<HostEvent, { type: 'frame' }>
  | { type: 'ended' }
  /** Nothing has sounded for a while, and frames have stopped. */
  | { type: 'quiet' };

export type PageRequest = number;

export interface Page {
  index: number;
  block: Block;
  /** The file's highest sample in this stretch. Resampling finds higher ones between them. */
  filePeak: number;
}

/** The stereo sound since the last frame, before and after the engine. Null when it goes quiet. */
export type TappedAudio = { before: Block; after: Block; sidechain?: Block } | null;

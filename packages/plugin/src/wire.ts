// What the instance and the processor say to each other, beside the SDK's own messages.
import type { WorkletCommand } from '@musical-eq/audio/parts';
import type { PluginEvent } from '@musical-eq/audio/plugin-messages';

export type ProcessorCommand =
  | Extract<WorkletCommand, { type: 'state' | 'listening' | 'tap' | 'resetLoudness' }>
  /** Auto gain goes on from here. It follows the state that it was saved with. */
  | { type: 'resumeGain'; gainDb: number };

export type ProcessorEvent =
  | Extract<PluginEvent, { type: 'frame' | 'automated' | 'sidechain' | 'chord' }>
  /** Auto gain, before each answer to the host. Null while it is off or has heard nothing. */
  | { type: 'gain'; gainDb: number | null };

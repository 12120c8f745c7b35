// What the instance and the processor say to each other, beside the SDK's own messages.
import type { WorkletCommand } from '@musical-eq/audio/parts';
import type { PluginEvent } from '@musical-eq/audio/plugin-messages';

export type ProcessorCommand = Extract<
  WorkletCommand,
  { type: 'state' | 'listening' | 'tap' | 'resetLoudness' }
>;

export type ProcessorEvent = Extract<PluginEvent, { type: 'frame' | 'automated' | 'sidechain' }>;

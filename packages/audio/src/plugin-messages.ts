// What the plugin and its editor say to each other: the audio host's messages, and a few more,
// because here the plugin owns the state and its host can change it.
import type { PluginState } from '@musical-eq/core';
import type { Command, HostEvent } from './messages';

/** What a host can automate. `bypass` is 0 or 1. */
export type ParameterValues = Record<
  'activeSlot' | 'bypass' | 'inputGainDb' | 'outputGainDb',
  number
>;

/** Send the last `serial` with each later `state`, as its `seenSerial`. */
export type PluginEvent =
  | HostEvent
  /** Comes before `ready`, and whenever the host sets a state. Answer with `loaded`. */
  | { type: 'load'; state: PluginState; sides: unknown; serial: number }
  | { type: 'automated'; values: Partial<ParameterValues>; serial: number }
  /** The pitch classes that the host's MIDI notes hold. */
  | { type: 'chord'; notes: number[] }
  | { type: 'sidechain'; connected: boolean };

export type EditorCommand =
  | Command
  | { type: 'loaded' }
  /** The other side of A/B and the presets' names. The plugin saves them unread, for each `load`. */
  | { type: 'sides'; sides: unknown };

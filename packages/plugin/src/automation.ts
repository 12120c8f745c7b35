import type { ParameterValues } from '@musical-eq/audio/plugin-messages';
import { LIMITS, SLOT_COUNT, type PluginState } from '@musical-eq/core';
import type { WamParameterConfiguration } from '@webaudiomodules/api';

export type ParameterId = keyof ParameterValues;

const gain = (label: string, { min, max }: typeof LIMITS.gainDb) => ({
  label,
  minValue: min,
  maxValue: max,
  units: 'dB',
});

export const PARAMETERS: Record<ParameterId, WamParameterConfiguration> = {
  activeSlot: {
    label: 'Scale slot',
    type: 'choice',
    choices: Array.from({ length: SLOT_COUNT }, (_, slot) => `Slot ${slot + 1}`),
  },
  bypass: { label: 'Bypass', type: 'boolean' },
  inputGainDb: gain('Input gain', LIMITS.inputGainDb),
  outputGainDb: gain('Output gain', LIMITS.outputGainDb),
};

export const parametersOf = ({ activeSlot, bypass, master }: PluginState): ParameterValues => ({
  activeSlot,
  bypass: Number(bypass),
  inputGainDb: master.inputGainDb,
  outputGainDb: master.outputGainDb,
});

export function withParameters(state: PluginState, values: Partial<ParameterValues>): PluginState {
  const { activeSlot, bypass, ...gains } = { ...parametersOf(state), ...values };
  return { ...state, activeSlot, bypass: bypass === 1, master: { ...state.master, ...gains } };
}

/**
 * The values that the host has set and the editor may not know yet. Each report of them has a serial
 * number, so that a state that the editor sent before it heard of one can't undo it.
 */
export class AutomationLog {
  private readonly entries = new Map<string, { value: number; serial: number }>();

  record(values: Partial<ParameterValues>, serial: number): void {
    for (const [id, value] of Object.entries(values)) this.entries.set(id, { value, serial });
  }

  /** The state, with all that was set after the report that its sender had seen. */
  update(state: PluginState, seenSerial: number): PluginState {
    const values: Record<string, number> = {};
    for (const [id, { value, serial }] of this.entries) {
      if (serial > seenSerial) values[id] = value;
      else this.entries.delete(id);
    }
    return withParameters(state, values);
  }
}

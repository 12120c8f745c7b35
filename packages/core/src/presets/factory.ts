import { defaultBand, defaultDynamics, defaultState } from '../state';
import type { Band, Dynamics, MasterSettings, PluginState } from '../state';
import recipes from './factory-presets.json' with { type: 'json' };

/** A factory preset has no key of its own. Its bands and master list what differs from the default. */
export interface FactoryPreset {
  id: string;
  name: string;
  category: string;
  factory: true;
  description: string;
  bands: (Partial<Omit<Band, 'dynamics'>> & { dynamics?: Partial<Dynamics> })[];
  master?: Partial<MasterSettings>;
}

export const FACTORY_PRESETS = recipes as FactoryPreset[];

/** The preset's sound, in the key and with the scale slots of `current`. */
export function factoryState({ bands, master }: FactoryPreset, current: PluginState): PluginState {
  return {
    ...current,
    bands: bands.map(({ dynamics, ...band }, index) => ({
      ...defaultBand(index),
      ...band,
      dynamics: dynamics ? { ...defaultDynamics(), ...dynamics } : null,
    })),
    master: { ...defaultState().master, ...master },
    bypass: false,
  };
}

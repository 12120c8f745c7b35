import { defaultBand, defaultDynamics, defaultState } from '../state';
import type { Band, Dynamics, Eq, MasterSettings } from '../state';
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

export const factoryEq = ({ bands, master }: FactoryPreset): Eq => ({
  bands: bands.map(({ dynamics, ...band }, index) => ({
    ...defaultBand(index),
    ...band,
    dynamics: dynamics ? { ...defaultDynamics(), ...dynamics } : null,
  })),
  master: { ...defaultState().master, ...master },
});

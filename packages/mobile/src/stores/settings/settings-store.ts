import type { ExportBits } from '@musical-eq/audio/messages';
import i18next from 'i18next';
import * as v from 'valibot';
import { create } from 'zustand';
import { keep } from '../stored/keep';

export const THEMES = ['dark', 'light', 'system'] as const;
export const GRAPH_RANGES_DB = [6, 12, 24] as const;
export const METER_RELEASES = ['fast', 'medium', 'slow'] as const;
export const EXPORT_BITS: ExportBits[] = [24, 16];

export interface AppSettings {
  theme: (typeof THEMES)[number];
  graphRangeDb: (typeof GRAPH_RANGES_DB)[number];
  meterRelease: (typeof METER_RELEASES)[number];
  phoneZoomDefault: boolean;
  exportBits: ExportBits;
}

export const DEFAULT_SETTINGS: AppSettings = {
  theme: 'dark',
  graphRangeDb: 24,
  meterRelease: 'medium',
  phoneZoomDefault: false,
  exportBits: 24,
};

export const useSettingsStore = create<AppSettings>(() => DEFAULT_SETTINGS);

export const changeSettings = (patch: Partial<AppSettings>) => useSettingsStore.setState(patch);

const CHOICES: Partial<Record<string, readonly unknown[]>> = {
  theme: THEMES,
  graphRangeDb: GRAPH_RANGES_DB,
  meterRelease: METER_RELEASES,
  phoneZoomDefault: [false, true],
  exportBits: EXPORT_BITS,
} satisfies Record<keyof AppSettings, unknown>;

/** One bad setting doesn't cost the others. */
function readSettings(json: unknown, lostPart: () => void): AppSettings {
  const stored = Object.entries(v.parse(v.record(v.string(), v.unknown()), json));
  const known = stored.filter(([name, value]) => CHOICES[name]?.includes(value));
  if (known.length < stored.length) lostPart();
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(known) };
}

export const keepSettings = () =>
  keep(i18next.t('library:stored.settings'), {
    key: 'settings',
    store: useSettingsStore,
    select: (settings) => settings,
    read: readSettings,
    apply: changeSettings,
  });

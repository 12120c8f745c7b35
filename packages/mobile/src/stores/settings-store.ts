import { create } from 'zustand';

export const THEMES = ['dark', 'light', 'system'] as const;
export const GRAPH_RANGES_DB = [6, 12, 24] as const;
export const METER_RELEASES = ['fast', 'medium', 'slow'] as const;

export interface AppSettings {
  theme: (typeof THEMES)[number];
  graphRangeDb: (typeof GRAPH_RANGES_DB)[number];
  meterRelease: (typeof METER_RELEASES)[number];
  phoneZoomDefault: boolean;
}

export const DEFAULT_SETTINGS: AppSettings = {
  theme: 'dark',
  graphRangeDb: 24,
  meterRelease: 'medium',
  phoneZoomDefault: false,
};

export const useSettingsStore = create<AppSettings>(() => DEFAULT_SETTINGS);

export const changeSettings = (patch: Partial<AppSettings>) => useSettingsStore.setState(patch);

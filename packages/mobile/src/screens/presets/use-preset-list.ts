import { FACTORY_PRESETS, matcher, USER_CATEGORY } from '@musical-eq/core';
import { useMemo } from 'react';
import { type AnyPreset, usePresetStore } from '../../stores/presets/preset-store';

export const ALL = 'All';
const GROUPS = [USER_CATEGORY, ...new Set(FACTORY_PRESETS.map(({ category }) => category))];
export const CATEGORIES = [ALL, ...GROUPS];

/** The collator is made here, since the first one loads locale data, which would slow the start. */
function sortedByName<T extends AnyPreset>(presets: T[]): T[] {
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  return [...presets].sort((a, b) => compare(a.name, b.name));
}

const searchText = (preset: AnyPreset) =>
  'description' in preset ? `${preset.name} ${preset.category} ${preset.description}` : preset.name;

/** The rows to show: each category's name, then its presets that match the query. */
export function usePresetList(category: string, query: string): (string | AnyPreset)[] {
  const presets = usePresetStore((store) => store.presets);
  const own = useMemo(() => sortedByName(presets), [presets]);
  return useMemo(() => {
    const matches = matcher(query);
    return (category === ALL ? GROUPS : [category]).flatMap((group) => {
      const members: AnyPreset[] =
        group === USER_CATEGORY ? own : FACTORY_PRESETS.filter((each) => each.category === group);
      const found = members.filter((preset) => matches(searchText(preset)));
      return found.length > 0 ? [group, ...found] : [];
    });
  }, [own, category, query]);
}

import { USER_CATEGORY } from '@musical-eq/core';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { PillChoice } from '../../components/pill-choice';
import { SectionTitle } from '../../components/section-title';
import { StateFileButtons } from '../../components/state-file-buttons';
import { SubScreen } from '../../components/sub-screen';
import { TextField } from '../../components/text-field';
import type { AnyPreset } from '../../stores/preset-actions';
import { PresetMenu } from './preset-menu';
import { PresetRow } from './preset-row';
import { SaveAsButton } from './save-as-button';
import { ALL, CATEGORIES, usePresetList } from './use-preset-list';

/** Otherwise the list scrolls by itself, to keep a row in place, when a search changes the rows. */
const STAY_PUT = { disabled: true };

export function PresetsScreen() {
  const { t } = useTranslation('library', { keyPrefix: 'presets' });
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(ALL);
  const [menuFor, setMenuFor] = useState<AnyPreset | null>(null);
  const rows = usePresetList(category, query);
  const nameOf = (group: string) =>
    ({ [ALL]: t('all'), [USER_CATEGORY]: t('own') })[group] ?? group;

  function showOwn() {
    setQuery('');
    if (category !== ALL) setCategory(USER_CATEGORY);
  }

  const controls = (
    <View className="gap-1 px-4">
      <View className="flex-row flex-wrap justify-between gap-x-1.5">
        <SaveAsButton onSaved={showOwn} />
        <StateFileButtons />
      </View>
      <TextField
        label={t('search')}
        placeholder={t('searchHint')}
        inputMode="search"
        autoCapitalize="none"
        value={query}
        onChangeText={setQuery}
      />
      <PillChoice
        label={t('categories')}
        options={CATEGORIES}
        value={category}
        nameOf={nameOf}
        onChange={setCategory}
      />
    </View>
  );

  return (
    <SubScreen title={t('title')}>
      <FlashList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? `group ${row}` : row.id)}
        getItemType={(row) => typeof row}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <View className="px-4 pt-2">
              <SectionTitle>{nameOf(item)}</SectionTitle>
            </View>
          ) : (
            <PresetRow preset={item} onMore={setMenuFor} />
          )
        }
        ListHeaderComponent={controls}
        ListEmptyComponent={
          <Label tone="muted" className="px-4 py-8 text-center">
            {t(query.trim() ? 'noMatch' : 'noneOwn')}
          </Label>
        }
        maintainVisibleContentPosition={STAY_PUT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      />
      {menuFor && <PresetMenu preset={menuFor} onClose={() => setMenuFor(null)} />}
    </SubScreen>
  );
}

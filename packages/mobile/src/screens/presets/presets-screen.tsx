import { USER_CATEGORY } from '@musical-eq/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, View } from 'react-native';
import { Label } from '../../components/label';
import { Pill } from '../../components/pill';
import { SectionTitle } from '../../components/section-title';
import { StateFileButtons } from '../../components/state-file-buttons';
import { SubScreen } from '../../components/sub-screen';
import { TextField } from '../../components/text-field';
import { type AnyPreset } from '../../stores/presets/preset-store';
import { PresetMenu } from './preset-menu';
import { PresetRow } from './preset-row';
import { SaveAsButton } from './save-as-button';
import { ALL, CATEGORIES, usePresetList } from './use-preset-list';

/** A phone's keyboard covers the last rows. A browser would take any scroll for a drag. */
const KEYBOARD_DISMISS = Platform.OS === 'web' ? 'none' : 'on-drag';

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
      <View role="group" aria-label={t('categories')} className="flex-row flex-wrap gap-x-1.5">
        {CATEGORIES.map((group) => (
          <Pill
            key={group}
            label={nameOf(group)}
            on={group === category}
            onPress={() => setCategory(group)}
          />
        ))}
      </View>
    </View>
  );

  return (
    <SubScreen title={t('title')}>
      {/* A list that recycles its rows would shuffle their order for the Tab key. */}
      <FlatList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? `group ${row}` : row.id)}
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
        initialNumToRender={14}
        windowSize={5}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS}
      />
      {menuFor && <PresetMenu preset={menuFor} onClose={() => setMenuFor(null)} />}
    </SubScreen>
  );
}

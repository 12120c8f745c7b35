import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/icon';
import { Label, TextGrowth } from '../../../components/label';
import { Tappable } from '../../../components/tappable';
import { usePresetTitle } from '../../../stores/presets/preset-store';

/** A generous width for a character of the title, and the room for the marks beside it. */
const CHARACTER_WIDTH = 8.2;
const MARKS_WIDTH = 34;

/** Takes the toolbar's spare width. A name too long for one line gets smaller type on several. */
export function PresetButton() {
  const { t } = useTranslation('bars');
  const navigation = useNavigation();
  const { name, edited } = usePresetTitle();
  const [width, setWidth] = useState(Infinity);
  const fits = name.length * CHARACTER_WIDTH + MARKS_WIDTH <= width;
  return (
    <View
      className="min-w-[88px] flex-1 flex-row"
      onLayout={({ nativeEvent }) => setWidth((before) => nativeEvent.layout.width || before)}
    >
      <Tappable
        aria-label={t(edited ? 'editedPreset' : 'preset', { name })}
        className="shrink flex-row items-center gap-0.5 pl-2"
        onPress={() => navigation.navigate('Presets')}
      >
        <TextGrowth value={1}>
          <Label
            testID="preset-name"
            size={fits ? 'title' : 'pill'}
            numberOfLines={fits ? 1 : 3}
            className="shrink"
          >
            {name}
          </Label>
        </TextGrowth>
        {edited && (
          <View testID="preset-edited" className="ml-0.5 h-1.5 w-1.5 rounded-full bg-ink" />
        )}
        <Icon name="chevron-down" size={14} tone="muted" />
      </Tappable>
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './icon-button';
import { Label } from './label';
import { SafeScreen } from './safe-screen';
import { Toasts } from './toasts';
import { UnsavedMark } from './unsaved-mark';

/** A screen above the Main EQ: a way back, a title and one readable column. */
export function SubScreen({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SafeScreen>
      <View className="w-full max-w-[680px] flex-1 self-center">
        <View className="flex-row items-center gap-1 p-1">
          <IconButton icon="arrow-left" label={t('back')} onPress={() => navigation.goBack()} />
          <Label role="heading" aria-level={1} size="title">
            {title}
          </Label>
        </View>
        <View className="flex-1">{children}</View>
        <UnsavedMark className="my-1.5 self-center" />
        <Toasts />
      </View>
    </SafeScreen>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnsavedStore } from '../stores/view/notice-store';
import { Icon } from './icon';
import { Label } from './label';

/** Stays for as long as saving fails. */
export function UnsavedMark({ className = '' }: { className?: string }) {
  const { t } = useTranslation('library');
  if (!useUnsavedStore((keys) => Object.values(keys).includes(true))) return null;
  return (
    <View
      className={`flex-row items-center gap-1.5 rounded-full border border-alert bg-raised px-2.5 py-1 ${className}`}
    >
      <Icon name="alert-circle" size={14} tone="alert" />
      <Label size="pill">{t('storage.unsaved')}</Label>
    </View>
  );
}

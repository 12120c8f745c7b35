import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from './pill';

interface DialogButtonsProps {
  action: string;
  /** The action removes something. */
  destructive?: boolean;
  onAction: () => void;
  onCancel: () => void;
}

/** The foot of a dialog: a way out, and its one action. */
export function DialogButtons({ action, destructive, onAction, onCancel }: DialogButtonsProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-end gap-x-2 pt-3">
      <Pill label={t('cancel')} onPress={onCancel} />
      <Pill
        label={action}
        primary={!destructive}
        tone={destructive ? 'alert' : undefined}
        onPress={onAction}
      />
    </View>
  );
}

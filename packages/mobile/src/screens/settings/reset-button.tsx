import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogCard } from '../../components/dialog-card';
import { DialogButtons } from '../../components/dialog-buttons';
import { Label } from '../../components/label';
import { Pill } from '../../components/pill';
import { resetApp } from '../../stores/settings/reset';
import { notify } from '../../stores/view/notice-store';

export function ResetButton() {
  const { t } = useTranslation('library', { keyPrefix: 'settings' });
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);

  function reset() {
    resetApp();
    close();
    notify(t('resetDone'));
  }

  return (
    <>
      <Pill label={t('reset')} tone="alert" onPress={() => setAsking(true)} />
      {asking && (
        <DialogCard title={t('resetTitle')} onClose={close}>
          <Label>{t('resetQuestion')}</Label>
          <DialogButtons destructive action={t('reset')} onAction={reset} onCancel={close} />
        </DialogCard>
      )}
    </>
  );
}

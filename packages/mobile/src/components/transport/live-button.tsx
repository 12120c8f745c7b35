import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setLive, setMonitoring } from '../../stores/player/live-actions';
import { usePlayerStore } from '../../stores/player/player-store';
import { DialogCard } from '../dialog-card';
import { IconButton } from '../icon-button';
import { LiveError } from './live-error';

/** Turns live input on and off. If it won't start, a dialog says why. */
export function LiveButton() {
  const { t } = useTranslation('player');
  const live = usePlayerStore((player) => player.live);
  const failed = usePlayerStore((player) => player.liveError !== null);
  const [asked, setAsked] = useState(false);
  const toggle = () => {
    setAsked(!live);
    void setLive(!live);
  };
  return (
    <>
      <IconButton
        icon={failed ? 'mic-off' : 'mic'}
        label={t('live.title')}
        on={live}
        onPress={toggle}
      />
      {asked && failed && (
        <DialogCard title={t('live.title')} onClose={() => setAsked(false)}>
          <LiveError />
        </DialogCard>
      )}
    </>
  );
}

/** Lets live input reach the output. */
export function MonitorButton() {
  const { t } = useTranslation('player');
  const monitoring = usePlayerStore((player) => player.monitoring);
  return (
    <IconButton
      icon="headphones"
      label={t('live.monitor')}
      on={monitoring}
      onPress={() => setMonitoring(!monitoring)}
    />
  );
}

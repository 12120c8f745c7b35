import { useTranslation } from 'react-i18next';
import { ToggleRow } from '../../components/toggle-row';
import { LiveError } from '../../components/transport/live-error';
import { setLive, setMonitoring } from '../../stores/player/live-actions';
import { usePlayerStore } from '../../stores/player/player-store';
import { Note, Section } from './parts';

export function LiveSection() {
  const { t } = useTranslation('player');
  const { live, monitoring } = usePlayerStore();
  return (
    <Section title={t('live.section')}>
      <ToggleRow label={t('live.title')} value={live} onChange={setLive} />
      <LiveError />
      {live && <ToggleRow label={t('live.monitor')} value={monitoring} onChange={setMonitoring} />}
      <Note>{t(live ? 'live.headphones' : 'live.about')}</Note>
    </Section>
  );
}

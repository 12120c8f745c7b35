import { hasResonator } from '@musical-eq/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlayerParts } from '../components/player-parts';
import { useHeard } from '../stores/listening/heard-state';
import { setPanelInView } from '../stores/view/view-store';
import { Panel } from './panel';
import { ResonatorPanel } from './resonator/resonator-panel';

/** The resonator's keys are outside the stack, whose scrolling would take their touches. */
export function KeyboardPanel({ inView }: { inView: boolean }) {
  const { RecordButton } = usePlayerParts();
  const { t } = useTranslation('panels');
  const title = useHeard(({ bands }) => hasResonator(bands)) ? undefined : t('harmonic.pads');
  useEffect(() => setPanelInView('keyboard', inView), [inView]);
  return (
    <Panel bare name="keyboard" title={title} tools={RecordButton && <RecordButton />}>
      <ResonatorPanel />
    </Panel>
  );
}

import { useEffect } from 'react';
import { usePlayerParts } from '../components/player-parts';
import { setPanelInView } from '../stores/view/view-store';
import { Panel } from './panel';
import { ResonatorPanel } from './resonator/resonator-panel';

/** The resonator's keys are outside the stack, whose scrolling would take their touches. */
export function KeyboardPanel({ inView }: { inView: boolean }) {
  const { RecordButton } = usePlayerParts();
  useEffect(() => setPanelInView('keyboard', inView), [inView]);
  return (
    <Panel bare name="keyboard" tools={RecordButton && <RecordButton />}>
      <ResonatorPanel />
    </Panel>
  );
}

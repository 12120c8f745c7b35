import { useEffect } from 'react';
import { setPanelInView } from '../stores/view/view-store';
import { Panel } from './panel';
import { ResonatorPanel } from './resonator/resonator-panel';

/** The resonator's keys are outside the stack, whose scrolling would take their touches. */
export function KeyboardPanel({ inView }: { inView: boolean }) {
  useEffect(() => setPanelInView('keyboard', inView), [inView]);
  return (
    <Panel bare name="keyboard">
      <ResonatorPanel />
    </Panel>
  );
}

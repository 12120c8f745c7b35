import { findBand, NODE_RADIUS, xOfHz } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components/pill';
import { useHeard } from '../../../stores/heard-state';
import { useViewStore } from '../../../stores/view-store';
import { focusBand } from './nudge-band';
import type { PlotProps } from './use-plot';

/** Points to the selected band when it is out of view, and pans there on a tap. */
export function StrayBand({ plot }: PlotProps) {
  const { t } = useTranslation('graph');
  const index = useViewStore((view) => view.selection.primary);
  const side = useHeard((state) => {
    const band = findBand(state, index);
    const x = band ? xOfHz(plot, band.freqHz) : 0;
    return x < -NODE_RADIUS ? 'left' : x > plot.width + NODE_RADIUS ? 'right' : null;
  });
  if (index === null || !side) return null;
  return (
    <Pill
      primary
      icon={`arrow-${side}`}
      label={`${index + 1}`}
      aria-label={t('showBand', { number: index + 1 })}
      className={`absolute top-4 ${side === 'left' ? 'left-1' : 'right-8'}`}
      onPress={() => focusBand(index)}
    />
  );
}

import { findBand, NODE_RADIUS, xOfHz, type Plot } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../../components/pill';
import { useHeard } from '../../../../stores/listening/heard-state';
import { usePrimaryIndex } from '../../../../stores/view/selected-bands';
import { TOUCH } from '../../../../theme/theme';
import { focusBand } from './nudge-band';
import { LEGEND_HEIGHT } from '../captions/plot-legend';
import { useTapAreas } from '../touch/tap-areas';
import type { PlotProps } from '../use-plot';

/** The button's width. */
export const STRAY_BUTTON = 60;

/** The selected band if it is out of view, with the centre of the button that points to it. */
export function useStrayBand(plot: Plot) {
  const index = usePrimaryIndex();
  const side = useHeard((state) => {
    const band = findBand(state, index);
    const x = band ? xOfHz(plot, band.freqHz) : 0;
    return x < -NODE_RADIUS ? 'left' : x > plot.width + NODE_RADIUS ? 'right' : null;
  });
  if (index === null || !side) return null;
  const x = side === 'left' ? STRAY_BUTTON / 2 : plot.width - STRAY_BUTTON / 2;
  return { index, icon: `arrow-${side}` as const, x, y: LEGEND_HEIGHT + TOUCH / 2 };
}

/** Points to the selected band when it is out of view, and pans there on a tap. */
export function StrayBand({ plot }: PlotProps) {
  const { t } = useTranslation('graph');
  const stray = useStrayBand(plot);
  useTapAreas('stray', stray ? [{ ...stray, width: STRAY_BUTTON, height: TOUCH }] : []);
  if (!stray) return null;
  const { index, icon, x, y } = stray;
  return (
    <Pill
      primary
      icon={icon}
      label={`${index + 1}`}
      aria-label={t('showBand', { number: index + 1 })}
      className="absolute"
      style={{ left: x - STRAY_BUTTON / 2, top: y - TOUCH / 2, width: STRAY_BUTTON }}
      onPress={() => focusBand(index)}
    />
  );
}

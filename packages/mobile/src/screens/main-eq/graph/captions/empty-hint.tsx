import { acrossPlot, controlAt, HIDING_COST, type Obstacle, type Plot } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { Label } from '../../../../components/label';
import { useHeard } from '../../../../stores/listening/heard-state';
import type { PlotProps } from '../use-plot';
import { Caption } from './caption';

/** The room that it takes above the 0 dB line. */
const ROOM = { width: 180, height: 30 };
/** How far from the 0 dB line the first tap is likely to land. */
const ON_LINE = 12;

/** The hint, and the line that it asks the user to tap. */
export function hintObstacles({ width, height }: Plot): Obstacle[] {
  const [x, y] = [width / 2, height / 2];
  return [
    {
      ...controlAt({ x, y: y - ROOM.height / 2 }, ROOM.width, ROOM.height),
      cost: HIDING_COST.text,
    },
    acrossPlot(y - ON_LINE, y + ON_LINE, HIDING_COST.control),
  ];
}

export const useIsEmpty = () => useHeard(({ bands }) => bands.length === 0);

export function EmptyHint({ plot }: PlotProps) {
  const { t } = useTranslation('graph');
  if (!useIsEmpty()) return null;
  const top = plot.height / 2 - ROOM.height;
  return (
    <Caption plot={plot} corner={({ width }) => ({ left: (plot.width - width) / 2, top })}>
      <Label size="title" tone="muted">
        {t('hint')}
      </Label>
    </Caption>
  );
}

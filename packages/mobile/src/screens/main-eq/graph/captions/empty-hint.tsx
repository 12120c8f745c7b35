import { useTranslation } from 'react-i18next';
import { Label } from '../../../../components/label';
import { useHeard } from '../../../../stores/listening/heard-state';
import type { PlotProps } from '../use-plot';
import { Caption } from './caption';

/** The room that it takes above the 0 dB line. */
export const EMPTY_HINT_HEIGHT = 30;

export const useIsEmpty = () => useHeard(({ bands }) => bands.length === 0);

export function EmptyHint({ plot }: PlotProps) {
  const { t } = useTranslation('graph');
  if (!useIsEmpty()) return null;
  const top = plot.height / 2 - EMPTY_HINT_HEIGHT;
  return (
    <Caption plot={plot} corner={({ width }) => ({ left: (plot.width - width) / 2, top })}>
      <Label size="title" tone="muted">
        {t('hint')}
      </Label>
    </Caption>
  );
}

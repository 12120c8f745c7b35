import { mod } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/icon-button';
import { heardState, useHeard } from '../../stores/listening/heard-state';
import { selectBand } from '../../stores/view/view-store';
import { usePrimaryIndex } from '../../stores/view/selected-bands';

/** Goes round the bands by number, so that each can be reached without the graph. */
export function BandStepper() {
  const { t } = useTranslation('panels');
  const selected = usePrimaryIndex();
  const count = useHeard((state) => state.bands.length);
  const disabled = count <= (selected === null ? 0 : 1);

  const step = (by: 1 | -1) => {
    const { bands } = heardState();
    const position = bands.findIndex(({ index }) => index === selected);
    const next = position < 0 ? Math.min(0, by) : position + by;
    selectBand(bands[mod(next, bands.length)].index);
  };

  return (
    <>
      <IconButton
        icon="chevron-left"
        label={t('band.previous')}
        disabled={disabled}
        onPress={() => step(-1)}
      />
      <IconButton
        icon="chevron-right"
        label={t('band.next')}
        disabled={disabled}
        onPress={() => step(1)}
      />
    </>
  );
}

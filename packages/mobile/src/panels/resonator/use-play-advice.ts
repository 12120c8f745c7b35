import { findBand, isResonator, isTooMildToSing, makeResonatorSing } from '@musical-eq/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { METER_FLOOR_DB } from '../../services/audio/meter-model';
import { editEq } from '../../stores/eq/eq-actions';
import { heardState } from '../../stores/listening/heard-state';
import { useListeningStore } from '../../stores/listening/listening-store';
import { useMeterStore } from '../../stores/listening/meter-store';
import { notify, type NoticeAction } from '../../stores/view/notice-store';

/** The meter holds its peak, so a gap between two drum hits is not silence. */
const inputSounds = () =>
  useMeterStore.getState().input.peaks.some(({ heldDb }) => heldDb > METER_FLOOR_DB);

/** When a note is played and can't be heard well, says why. Each cause is told once. */
export function usePlayAdvice(index: number) {
  const { t } = useTranslation('notes');
  useEffect(() => {
    const told = new Set<string>();

    function findCause() {
      const state = heardState();
      const band = findBand(state, index);
      if (state.bypass || !state.bands.some((each) => isResonator(each) && each.enabled)) {
        return 'off';
      }
      if (band && isTooMildToSing(band)) return 'mild';
      return inputSounds() ? null : 'silent';
    }

    return useListeningStore.subscribe(({ heldNotes }, before) => {
      const cause = heldNotes?.length && heldNotes !== before.heldNotes && findCause();
      if (!cause || told.has(cause)) return;
      told.add(cause);
      const run = () => editEq((eq) => makeResonatorSing(eq, index));
      const sing: NoticeAction = { label: t('play.makeItSing'), run, topic: 'eq' };
      notify(t(`play.${cause}`), 'info', cause === 'mild' ? sing : undefined);
    });
  }, [index, t]);
}

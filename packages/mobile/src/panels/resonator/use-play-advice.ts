import { findBand, isResonator, isTooMildToSing, makeResonatorSing } from '@musical-eq/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { onMeters } from '../../services/audio/frames';
import { isSilent } from '../../services/audio/meter-model';
import { editEq } from '../../stores/eq-actions';
import { heardState } from '../../stores/heard-state';
import { useListeningStore } from '../../stores/listening-store';
import { notify, type NoticeAction } from '../../stores/notice-store';

const LONGEST_GAP_MS = 2000;

/** When a note is played and can't be heard well, says why. Each cause is told once. */
export function usePlayAdvice(index: number) {
  const { t } = useTranslation('notes');
  useEffect(() => {
    let lastSoundMs = -Infinity;
    const told = new Set<string>();

    function findCause() {
      const state = heardState();
      const band = findBand(state, index);
      if (state.bypass || !state.bands.some((each) => isResonator(each) && each.enabled)) {
        return 'off';
      }
      if (band && isTooMildToSing(band)) return 'mild';
      return Date.now() - lastSoundMs > LONGEST_GAP_MS ? 'silent' : null;
    }

    const stops = [
      onMeters(({ input }) => {
        if (!isSilent(input)) lastSoundMs = Date.now();
      }),
      useListeningStore.subscribe(({ heldNotes }, before) => {
        const cause = heldNotes?.length && heldNotes !== before.heldNotes && findCause();
        if (!cause || told.has(cause)) return;
        told.add(cause);
        const run = () => editEq((eq) => makeResonatorSing(eq, index));
        const sing: NoticeAction = { label: t('play.makeItSing'), run, topic: 'eq' };
        notify(t(`play.${cause}`), 'info', cause === 'mild' ? sing : undefined);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [index, t]);
}

// What the user can do with the second track once it is analysed.
import {
  createSpectrumFilter,
  formatClock,
  matchBands,
  MAX_BANDS,
  MAX_MATCH_BANDS,
  type TrackMix,
} from '@musical-eq/core';
import i18next from 'i18next';
import { useAnalysisStore } from '../analysis/analysis-store';
import {
  requireComparable,
  requireSecondSummary,
  secondTrackName,
} from '../analysis/second-analysis';
import { createBands, sayFull } from '../eq/band-actions';
import { editedEq } from '../eq/eq-actions';
import { heardScale } from '../listening/heard-state';
import { changeListening } from '../listening/listening-store';
import { useHostStore } from '../player/host-store';
import { trackName, usePlayerStore } from '../player/player-store';
import { notify } from '../view/notice-store';
import { offerChordsToResonators } from './chord-actions';
import { setUsesSecondHarmony } from './second-track';

/** Stems of one song may differ in length by this much. */
const SAME_LENGTH_SEC = 2;

export function setTrackMix(mix: TrackMix) {
  if (mix === 'second') {
    const durationSec = requireSecondSummary()?.durationSec;
    if (!durationSec) return;
    if (durationSec < usePlayerStore.getState().track.durationSec - SAME_LENGTH_SEC) {
      notify(
        i18next.t('second:endsEarly', { name: secondTrackName(), time: formatClock(durationSec) }),
      );
    }
  }
  changeListening({ mix });
}

/** Adds the bands that give the song, through those that it has, the second track's balance. */
export function matchSecondTrack() {
  const { status, summary } = useAnalysisStore.getState();
  const reference = requireSecondSummary();
  const songName = trackName(usePlayerStore.getState().track.file);
  const song =
    reference && requireComparable(songName, status === 'listening' ? undefined : summary);
  if (!reference || !song) return;

  const { bands } = editedEq();
  const free = Math.min(MAX_MATCH_BANDS, MAX_BANDS - bands.length);
  if (free === 0) return sayFull();
  const filter = createSpectrumFilter(useHostStore.getState().sampleRate);
  const added = matchBands(
    { spectrum: filter(song.spectrum, bands, heardScale()) },
    reference,
    free,
  );
  const details = { name: secondTrackName(), count: added.length };
  if (added.length === 0) return notify(i18next.t('second:alreadyMatched', details));
  // The fit ignores the overall level, so its bands can all be cuts or all be boosts.
  createBands(added, { autoGain: true });
  const isCramped = added.length === free && free < MAX_MATCH_BANDS;
  notify(i18next.t(isCramped ? 'second:fewBands' : 'second:matched', details));
}

export function takeSecondHarmony() {
  const summary = requireSecondSummary();
  const name = secondTrackName();
  if (!summary) return;
  if (summary.sections.length === 0) return notify(i18next.t('second:problems.noKey', { name }));
  setUsesSecondHarmony(true);
  notify(i18next.t('second:usingHarmony', { name }));
  offerChordsToResonators();
}

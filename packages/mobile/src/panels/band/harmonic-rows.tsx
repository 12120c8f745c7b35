import { FOLLOWS } from '@musical-eq/core';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Label } from '../../components/label';
import { usePlayerParts } from '../../components/player-parts';
import { ToggleRow } from '../../components/toggle-row';
import { useAnalysisStore } from '../../stores/analysis/analysis-store';
import { heardHarmony, onHarmonyChange } from '../../stores/listening/heard-state';
import { ChoiceRow } from '../parts/choice-row';
import { editBands, useBand, type BandProps } from './band-state';

export function FollowsRow({ index }: BandProps) {
  const { t } = useTranslation('panels');
  const follows = useBand(index, (band) => band.follows) ?? 'key';
  return (
    <>
      <ChoiceRow
        label={t('harmonic.follows')}
        options={FOLLOWS}
        value={follows}
        nameOf={(each) => t(`harmonic.followed.${each}`)}
        className="min-w-[160px]"
        onChange={(next) => editBands([index], { follows: next })}
      />
      {follows === 'chords' && <NoChordsLine />}
    </>
  );
}

const hasChords = () => heardHarmony().chords.some(({ notes }) => notes.length > 0);

/** What the input is, if it brings no chords to follow. */
function useChordlessInput(): 'plugin' | 'live' | 'song' | null {
  const { Transport } = usePlayerParts();
  const isLive = useAnalysisStore(({ live }) => live !== null);
  const isAnalysed = useAnalysisStore(({ status }) => status === 'done');
  const songHasChords = useSyncExternalStore(onHarmonyChange, hasChords);
  if (!Transport) return 'plugin';
  if (isLive) return 'live';
  return isAnalysed && !songHasChords ? 'song' : null;
}

function NoChordsLine() {
  const { t } = useTranslation('panels');
  const input = useChordlessInput();
  return (
    input && (
      <Label role="status" size="caption" tone="muted">
        {t(`harmonic.noChords.${input}`)}
      </Label>
    )
  );
}

export function KeepRow({ index, field }: BandProps & { field: 'keepAttacks' | 'keepTone' }) {
  const { t } = useTranslation('panels');
  return (
    <ToggleRow
      label={t(`harmonic.${field}`)}
      hint={t(`harmonic.${field}Hint`)}
      value={useBand(index, (band) => band[field]) ?? false}
      onChange={(on) => editBands([index], { [field]: on })}
    />
  );
}

import type { EqEffect } from '@musical-eq/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../../../components/label';
import { useSetterRef } from '../../../../components/direct/direct';
import { DirectText } from '../../../../components/direct/direct-text';
import { useRedraw } from '../../../../hooks/use-redraw';
import { yielding } from '../../../../services/frame-throttle';
import { useAnalysisStore } from '../../../../stores/analysis/analysis-store';

const onShare = yielding(useAnalysisStore.subscribe);
const percent = (share: number) => `${Math.round(100 * share)}%`;

const shareOf = (effect: EqEffect | null) => effect?.inChord ?? effect?.inKey;

/**
 * The part of the song's pitched energy that is on the scale's notes, before and after the EQ.
 * While a band follows chords, it is the part on the chords' notes.
 */
export const InKeyShare = memo(function InKeyShare() {
  const { t } = useTranslation('plot');
  const shareBefore = useAnalysisStore(({ effect }) => shareOf(effect)?.before);
  const name = useAnalysisStore(({ effect }) => (effect?.inChord ? 'inChord' : 'inKey'));
  const after = useSetterRef<string>();

  useRedraw(onShare, () => {
    const share = shareOf(useAnalysisStore.getState().effect);
    if (share) after.current?.(percent(share.after));
  });

  if (shareBefore === undefined) return null;
  return (
    <View testID="in-key-share" className="flex-row items-center rounded-md bg-well">
      <Label size="value" tone="muted">
        {`${t(name)} `}
        <Label size="value">{percent(shareBefore)}</Label>
        {' → '}
      </Label>
      <View className="w-touch self-stretch">
        <View className="absolute inset-0 justify-center web:[contain:strict]">
          <DirectText ref={after} size="value" tone="key" box={{ width: 44, textAlign: 'left' }} />
        </View>
      </View>
    </View>
  );
});

import { pitchClassName, type Scale } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label, TextGrowth } from '../../components/label';

const HEIGHT = 64;
const LEAST_HEIGHT = 3;

/** A bar for each of the twelve notes. Those outside the scale are hollow as well as violet. */
export function NoteBars({ scale, noteShares }: { scale: Scale; noteShares: number[] }) {
  const { t } = useTranslation('analysis');
  const most = Math.max(...noteShares);

  const bar = (share: number, note: number) => {
    const isInKey = scale.notes[note];
    const name = pitchClassName(note, scale);
    const percent = Math.round(100 * share);
    return (
      <View
        key={note}
        accessible
        role="img"
        aria-label={t(isInKey ? 'notes.bar' : 'notes.barOutside', { name, percent })}
        className="flex-1 items-center gap-1"
      >
        <View className="w-full justify-end px-0.5" style={{ height: HEIGHT }}>
          <View
            className={`rounded-sm ${isInKey ? 'bg-key-fill' : 'border-[1.5px] border-off-key bg-off-key-soft'}`}
            style={{ height: Math.max(LEAST_HEIGHT, (HEIGHT * share) / most) }}
          />
        </View>
        <Label size={isInKey ? 'pill' : 'axis'} tone={isInKey ? 'ink' : 'off-key'}>
          {name}
        </Label>
      </View>
    );
  };

  return (
    <View className="-mx-0.5 flex-row pb-1">
      <TextGrowth value={1.2}>{noteShares.map(bar)}</TextGrowth>
    </View>
  );
}

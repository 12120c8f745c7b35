import { chordName, chordNumeral, harmonyAt, type Scale } from '@musical-eq/core';
import i18next from 'i18next';
import { memo } from 'react';
import { View } from 'react-native';
import { Label } from '../../components/label';
import type { ChordSpan } from '../../stores/song/chord-choices';
import type { SongHarmony } from '../../stores/song/song-harmony';

/** The key that a chord is spelled for: the one at its middle. */
export function keyDuring(harmony: SongHarmony, { fromSec, toSec }: ChordSpan): Scale {
  const { slot } = harmonyAt(harmony, (fromSec + toSec) / 2);
  return harmony.scaleSlots[slot ?? harmony.activeSlot].scale;
}

export const chordTexts = (notes: readonly number[], key: Scale) => ({
  name: chordName(notes, key),
  numeral: notes.length > 0 ? chordNumeral(notes, key) : i18next.t('chords:noChord'),
});

interface ChordFaceProps {
  notes: readonly number[];
  scale: Scale;
  isLit?: boolean;
  /** Shown in place of the numeral. */
  caption?: string;
}

/** Longer names take a smaller size, to fit the narrowest chord. */
const SHORT_NAME = 4;

/** A chord's name over its numeral. It fills its parent. */
export const ChordFace = memo(function ChordFace({ notes, scale, isLit, caption }: ChordFaceProps) {
  const { name, numeral } = chordTexts(notes, scale);
  const [lit, unlit] =
    notes.length > 0 ? ['bg-key-fill', 'bg-key-soft'] : ['bg-track', 'bg-raised'];
  const text = {
    tone: isLit && notes.length > 0 ? 'on-key' : 'ink',
    numberOfLines: 1,
    className: 'text-center',
  } as const;
  return (
    <View className={`flex-1 justify-center rounded-lg ${isLit ? lit : unlit}`}>
      <Label size={name.length > SHORT_NAME ? 'value' : 'title'} {...text}>
        {name}
      </Label>
      <Label size="axis" {...text}>
        {caption ?? numeral}
      </Label>
    </View>
  );
});

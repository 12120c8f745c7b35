import {
  activeScale,
  formatValue,
  NOTE_AMOUNT_RANGE,
  noteAmount,
  pitchClassName,
  pitchClassOf,
  resetNoteAmounts,
  roundTo,
  setNoteAmount,
} from '@musical-eq/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { Label, TextGrowth } from '../../components/label';
import { Pill } from '../../components/pill';
import { SectionTitle } from '../../components/section-title';
import { Tappable } from '../../components/tappable';
import { heardSlot, useHeard } from '../../stores/listening/heard-state';
import { editKeys } from '../../stores/song/song-actions';
import { useWatchedValue } from '../parts/use-watched-value';
import { ValueRow } from '../parts/value-row';

const SEMITONES = Array.from({ length: 12 }, (_, steps) => steps);
const LEADING_NOTE = 11;
const CELL_DIGITS = 4;

const useNoteName = (pitchClass: number) =>
  useHeard((state) => pitchClassName(pitchClass, activeScale(state)));

const useAmount = (pitchClass: number) =>
  useWatchedValue((state) => noteAmount(activeScale(state), pitchClass)).settled;

interface NoteCellProps {
  pitchClass: number;
  isChosen: boolean;
  onChoose: (pitchClass: number) => void;
}

const NoteCell = memo(function NoteCell({ pitchClass, isChosen, onChoose }: NoteCellProps) {
  const { t } = useTranslation('notes');
  const name = useNoteName(pitchClass);
  const isInKey = useHeard((state) => activeScale(state).notes[pitchClass]);
  const amount = useAmount(pitchClass);
  const percent = formatValue(100 * amount, 'percent', CELL_DIGITS);
  return (
    <Tappable
      aria-label={t('amounts.note', { name, percent })}
      on={isChosen}
      className="w-1/6 p-0.5"
      onPress={() => onChoose(pitchClass)}
    >
      <View
        className={`grow items-center justify-center overflow-hidden rounded-lg border bg-raised ${isChosen ? 'border-chosen' : 'border-raised'}`}
      >
        <View
          className={`absolute bottom-0 left-0 h-[3px] ${isInKey ? 'bg-key-fill' : 'bg-off-key-fill'}`}
          style={{ width: `${(100 * amount) / NOTE_AMOUNT_RANGE.max}%` }}
        />
        <Label size="value">{name}</Label>
        <Label size="axis" tone={amount === 1 ? 'muted' : 'ink'}>
          {percent}
        </Label>
      </View>
    </Tappable>
  );
});

function AmountRow({ pitchClass }: { pitchClass: number }) {
  const { t } = useTranslation('notes');
  const name = useNoteName(pitchClass);
  const isLeftAlone = useHeard((state) => noteAmount(activeScale(state), pitchClass) === 0);
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <View className="grow basis-[150px]">
        <ValueRow
          field="noteAmountPct"
          label={t('amounts.every', { name })}
          read={(state) => 100 * noteAmount(activeScale(state), pitchClass)}
          writeKeys={(keys, percent) => setNoteAmount(keys, pitchClass, roundTo(percent / 100, 12))}
        />
      </View>
      <Pill
        label={t('amounts.leaveAlone')}
        on={isLeftAlone}
        onPress={() =>
          editKeys(heardSlot(), (keys) => setNoteAmount(keys, pitchClass, isLeftAlone ? 1 : 0))
        }
      />
    </View>
  );
}

/** The twelve notes from the root with their amounts, and a slider for the chosen one. */
export function NoteAmounts() {
  const { t } = useTranslation('notes');
  const root = useHeard((state) => activeScale(state).root);
  const hasAmounts = useHeard((state) => activeScale(state).noteAmounts !== undefined);
  const [picked, setPicked] = useState<number | null>(null);
  // In a minor key, it is the note that most often wants leaving alone.
  const chosen = picked ?? pitchClassOf(root + LEADING_NOTE);

  return (
    <>
      <View className="-mr-3 flex-row items-center">
        <SectionTitle>{t('amounts.title')}</SectionTitle>
        <IconButton
          icon="rotate-ccw"
          tone="muted"
          label={t('amounts.reset')}
          disabled={!hasAmounts}
          onPress={() => editKeys(heardSlot(), resetNoteAmounts)}
        />
      </View>
      <Label size="caption" tone="muted" className="-mt-1 pb-1.5">
        {t('amounts.hint')}
      </Label>
      <View role="group" aria-label={t('amounts.title')} className="-mx-0.5 flex-row flex-wrap">
        <TextGrowth value={1.3}>
          {SEMITONES.map((steps) => pitchClassOf(root + steps)).map((pitchClass) => (
            <NoteCell
              key={pitchClass}
              pitchClass={pitchClass}
              isChosen={pitchClass === chosen}
              onChoose={setPicked}
            />
          ))}
        </TextGrowth>
      </View>
      <AmountRow key={chosen} pitchClass={chosen} />
    </>
  );
}

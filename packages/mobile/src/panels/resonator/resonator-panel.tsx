import { isResonator, type Band } from '@musical-eq/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextGrowth } from '../../components/label';
import { Pill } from '../../components/pill';
import { useHeard } from '../../stores/listening/heard-state';
import { usePrimaryIndex } from '../../stores/view/selected-bands';
import { useViewStore } from '../../stores/view/view-store';
import { ChordPads } from './chord-pads';
import { stopPlaying, toggleLatch, useHeldNotesStore } from '../../stores/listening/held-notes';
import { StoreButton } from './store-button';
import { PianoKeys } from './piano-keys';
import { RingRow } from './ring-row';
import { usePlayAdvice } from './use-play-advice';

/** From this width on, the pads go beside the keys, for the other hand. */
const SIDE_BY_SIDE_WIDTH = 600;

/** The keys play every resonator. Ring sets the selected one, or else the first that is on. */
function editedResonator(bands: Band[], selected: number | null): number | undefined {
  const resonators = bands.filter(isResonator);
  const chosen = resonators.find(({ index }) => index === selected);
  return (chosen ?? resonators.find(({ enabled }) => enabled) ?? resonators[0])?.index;
}

function ResonatorControls({ index }: { index: number }) {
  usePlayAdvice(index);
  return <RingRow key={index} index={index} />;
}

/** `index` is the resonator's, if there is one. */
function Instrument({ index }: { index?: number }) {
  const { t } = useTranslation('notes');
  const isLatched = useHeldNotesStore(({ latched }) => latched !== null);
  const [isWide, setWide] = useState(false);

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => setWide(nativeEvent.layout.width >= SIDE_BY_SIDE_WIDTH)}
    >
      <View className="flex-row items-center justify-between gap-2 px-0.5">
        <View className="max-w-[360px] flex-1 pr-2">
          {index !== undefined && <ResonatorControls index={index} />}
        </View>
        <View className="flex-row gap-2">
          <StoreButton />
          <Pill label={t('play.latch')} on={isLatched} onPress={toggleLatch} />
        </View>
      </View>
      <TextGrowth value={1.2}>
        <View className={`flex-1 pt-1 ${isWide ? 'flex-row gap-4' : 'flex-col gap-1'}`}>
          <View className={isWide ? 'h-auto w-[40%]' : 'h-[28%] max-h-20 min-h-touch w-auto'}>
            <ChordPads rowCount={isWide ? 2 : 1} />
          </View>
          <PianoKeys />
        </View>
      </TextGrowth>
    </View>
  );
}

/** A panel that only gives way to the zoom keeps its latched chord. */
function stopIfClosed() {
  if (!useViewStore.getState().shelvedPanels.includes('keyboard')) stopPlaying();
}

/** Chord pads and a keyboard for resonators and bands that follow chords, until it is closed. */
export function ResonatorPanel() {
  const selected = usePrimaryIndex();
  const index = useHeard(({ bands }) => editedResonator(bands, selected));
  useEffect(() => stopIfClosed, []);
  return <Instrument index={index} />;
}

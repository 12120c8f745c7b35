import { formatSigned } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label, TextGrowth } from '../../components/label';
import { LevelBar } from '../../components/meters/level-bar';
import { levelFraction, levelText, MeterNumber } from '../../components/meters/meter-parts';
import { Tappable } from '../../components/tappable';
import type { MeterStage } from '../../services/audio/meter-model';
import { resetClip, useMeterStore } from '../../stores/listening/meter-store';

const LEFT_AND_RIGHT = [0, 1] as const;
const SCALE_DB = [-60, -40, -20, 0];
const NOTCHES_DB = [-50, -40, -30, -20, -10];
const NUMBER_BOX = { width: 42, textAlign: 'right' } as const;

const placeAt = (levelDb: number) => ({ left: `${100 * levelFraction(levelDb)}%` as const });

/** The level into the bands and at the output, under a scale in dBFS. */
export function Meters() {
  const { t } = useTranslation('meters');
  return (
    <TextGrowth value={1.2}>
      <View className="flex-row pl-touch pr-touch pt-1">
        <View aria-hidden testID="meter-scale" className="flex-1">
          {SCALE_DB.map((db) => (
            <Label
              key={db}
              size="axis"
              tone="muted"
              className="absolute -ml-3.5 w-7 text-center"
              style={placeAt(db)}
            >
              {formatSigned(db)}
            </Label>
          ))}
        </View>
        {(['peak', 'rms'] as const).map((kind) => (
          <Label key={kind} size="axis" tone="muted" style={NUMBER_BOX}>
            {t(kind)}
          </Label>
        ))}
      </View>
      <Stage stage="input" />
      <Stage stage="output" />
    </TextGrowth>
  );
}

function Stage({ stage }: { stage: MeterStage }) {
  const { t } = useTranslation('meters');
  return (
    <View role="group" aria-label={t(`${stage}.title`)} className="flex-row items-center">
      <Label size="value" className="w-[32px]">
        {t(`${stage}.short`)}
      </Label>
      <View className="flex-1">
        {LEFT_AND_RIGHT.map((channel) => (
          <ChannelRow key={channel} stage={stage} channel={channel} />
        ))}
      </View>
      <ClipLight stage={stage} />
    </View>
  );
}

function ChannelRow({ stage, channel }: { stage: MeterStage; channel: 0 | 1 }) {
  const { t } = useTranslation('meters');
  return (
    <View className="flex-row items-center">
      <Label size="axis" tone="muted" className="w-[12px]">
        {t(`channels.${channel}`)}
      </Label>
      <View className="flex-1">
        <LevelBar stage={stage} channel={channel} className="h-1.5" />
        {NOTCHES_DB.map((db) => (
          <View key={db} className="absolute h-1.5 w-px bg-card" style={placeAt(db)} />
        ))}
      </View>
      <MeterNumber
        read={(meters) => levelText(meters[stage].peaks[channel].heldDb)}
        box={NUMBER_BOX}
        testID={`${stage}-peakDb-${channel}`}
      />
      <MeterNumber
        read={(meters) => levelText(meters[stage].rmsDb[channel])}
        box={NUMBER_BOX}
        testID={`${stage}-rmsDb-${channel}`}
      />
    </View>
  );
}

function ClipLight({ stage }: { stage: MeterStage }) {
  const { t } = useTranslation('meters');
  const clipped = useMeterStore((meters) => meters.clipped[stage]);
  return (
    <Tappable
      aria-label={t(`${stage}.${clipped ? 'clipped' : 'clear'}`)}
      className="items-end justify-center"
      onPress={() => resetClip(stage)}
    >
      <View
        className={`h-7 w-[34px] items-center justify-center rounded-md border ${clipped ? 'border-alert bg-alert' : 'border-edge bg-transparent'}`}
      >
        <Label size="axis" tone={clipped ? 'on-chosen' : 'muted'}>
          {t('clip')}
        </Label>
      </View>
    </Tappable>
  );
}

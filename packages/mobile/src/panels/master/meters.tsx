import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label, TextGrowth } from '../../components/label';
import { LevelBar } from '../../components/level-bar';
import { Tappable } from '../../components/tappable';
import type { MeterStage } from '../../stores/ballistics';
import { resetClip, useClipStore } from '../../stores/clip-store';
import { LevelReadout, READOUT_WIDTH } from './level-readout';

const SIDES = [0, 1] as const;
const KINDS = ['peakDb', 'rmsDb'] as const;

export function Meters() {
  const { t } = useTranslation('panels');
  return (
    <TextGrowth value={1.2}>
      <View className="flex-row justify-end pr-touch pt-1">
        {KINDS.map((kind) => (
          <Label
            key={kind}
            size="axis"
            tone="muted"
            className="text-right"
            style={{ width: READOUT_WIDTH }}
          >
            {t(`meters.${kind}`)}
          </Label>
        ))}
      </View>
      <Stage stage="input" />
      <Stage stage="output" />
    </TextGrowth>
  );
}

function Stage({ stage }: { stage: MeterStage }) {
  const { t } = useTranslation('panels');
  const clipped = useClipStore((lights) => lights[stage]);
  return (
    <View role="group" aria-label={t(`meters.${stage}.title`)} className="flex-row items-center">
      <Label size="value" className="w-[32px]">
        {t(`meters.${stage}.short`)}
      </Label>
      <View className="flex-1">
        {SIDES.map((side) => (
          <View key={side} className="flex-row items-center">
            <Label size="axis" tone="muted" className="w-3">
              {t(`meters.sides.${side}`)}
            </Label>
            <LevelBar stage={stage} side={side} className="h-1.5 flex-1" />
            {KINDS.map((kind) => (
              <LevelReadout key={kind} stage={stage} side={side} kind={kind} />
            ))}
          </View>
        ))}
      </View>
      <Tappable
        aria-label={t(`meters.${stage}.${clipped ? 'clipped' : 'clear'}`)}
        className="items-end justify-center"
        onPress={() => resetClip(stage)}
      >
        <View
          className={`h-7 w-[34px] items-center justify-center rounded-md border ${clipped ? 'border-alert bg-alert' : 'border-edge bg-transparent'}`}
        >
          <Label size="axis" tone={clipped ? 'on-chosen' : 'muted'}>
            {t('meters.clip')}
          </Label>
        </View>
      </Tappable>
    </View>
  );
}

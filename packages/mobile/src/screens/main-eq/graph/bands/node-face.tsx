import type { Channel } from '@musical-eq/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../../components/icon';
import { Label, TextGrowth } from '../../../../components/label';

interface NodeFaceProps {
  number: number;
  selected: boolean;
  enabled: boolean;
  solo: boolean;
  harmonic: boolean;
  dynamic: boolean;
  channel: Channel;
  /** How many nodes lie under this one, plus one. */
  pile: number;
}

const DISC = 'h-7 w-7 rounded-full border-[1.5px]';
const BADGE = 'absolute h-4 min-w-4 flex-row items-center justify-center rounded-full bg-raised';
const COMB = ['h-1', 'h-2', 'h-1.5'];

/** Each fact has a shape of its own as well as a colour: a comb, a second ring, dashes or a letter. */
export const NodeFace = memo(function NodeFace(props: NodeFaceProps) {
  const { number, selected, enabled, solo, harmonic, dynamic, channel, pile } = props;
  const { t } = useTranslation('graph');
  const filled = selected && enabled;
  const ring = harmonic ? 'border-key-fill' : channel === 'side' ? 'border-side' : 'border-chosen';
  const fill = !filled ? 'bg-card' : harmonic ? 'bg-key-fill' : 'bg-chosen';
  const onFill = harmonic ? 'on-key' : 'on-chosen';
  return (
    <TextGrowth value={1.2}>
      <View aria-hidden pointerEvents="none" className="items-center justify-center">
        {pile > 1 && <View className={`absolute -left-1 top-1 border-muted bg-card ${DISC}`} />}
        {dynamic && (
          <View
            testID="dynamic-ring"
            className={`absolute h-9 w-9 rounded-full border-2 ${enabled ? 'border-fine' : 'border-track'}`}
          />
        )}
        <View
          className={`items-center justify-center ${DISC} ${fill} ${enabled ? `border-solid ${ring}` : 'border-dashed border-muted'}`}
        >
          <Label size="value" tone={filled ? onFill : enabled ? 'ink' : 'muted'}>
            {number}
          </Label>
        </View>
        {harmonic && (
          <View testID="harmonic-badge" className={`${BADGE} -left-2 -top-2 gap-px`}>
            {COMB.map((height) => (
              <View
                key={height}
                className={`w-0.5 ${height} ${enabled ? 'bg-key-fill' : 'bg-muted'}`}
              />
            ))}
          </View>
        )}
        {channel !== 'stereo' && (
          <View className={`${BADGE} -bottom-2 -right-2`}>
            <Label size="axis" tone={channel === 'side' ? 'side' : 'ink'}>
              {t(`channels.${channel}`)[0]}
            </Label>
          </View>
        )}
        {solo && (
          <View className={`${BADGE} -right-2 -top-2`}>
            <Icon name="headphones" size={10} />
          </View>
        )}
        {pile > 1 && (
          <View testID="pile-badge" className={`${BADGE} -bottom-3 right-4 px-1`}>
            <Label size="axis" numberOfLines={1}>{`×${pile}`}</Label>
          </View>
        )}
      </View>
    </TextGrowth>
  );
});

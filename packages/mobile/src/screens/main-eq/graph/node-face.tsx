import type { Channel } from '@musical-eq/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/icon';
import { Label } from '../../../components/label';

interface NodeFaceProps {
  number: number;
  selected: boolean;
  enabled: boolean;
  solo: boolean;
  channel: Channel;
}

const BADGE = 'absolute h-4 w-4 items-center justify-center rounded-full bg-raised';

export const NodeFace = memo(function NodeFace(props: NodeFaceProps) {
  const { number, selected, enabled, solo, channel } = props;
  const { t } = useTranslation('graph');
  const filled = selected && enabled;
  const ring = !enabled
    ? 'border-dashed border-muted'
    : channel === 'side'
      ? 'border-solid border-side'
      : 'border-solid border-chosen';
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className={`h-7 w-7 items-center justify-center rounded-full border-[1.5px] ${ring} ${filled ? 'bg-chosen' : 'bg-card'}`}
    >
      <Label size="value" tone={filled ? 'on-chosen' : enabled ? 'ink' : 'muted'}>
        {number}
      </Label>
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
    </View>
  );
});

import { View } from 'react-native';
import { FULL_LIMITING_DB, type MeterStage } from '../../services/audio/meter-model';
import { FROM_RIGHT, MeterFill } from './meter-parts';

/** A limiter's gain reduction, which grows from the right. `className` sets the height and ground. */
export function LimitingBar({ stage, className }: { stage: MeterStage; className: string }) {
  return (
    <View
      aria-hidden
      testID={`limiting-bar-${stage}`}
      className={`overflow-hidden rounded-full ${className}`}
      style={FROM_RIGHT}
    >
      <MeterFill read={(meters) => meters[stage].limiting.barDb / FULL_LIMITING_DB} tone="alert" />
    </View>
  );
}

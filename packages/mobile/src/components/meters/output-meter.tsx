import { formatSigned } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMeterStore, type ShownMeters } from '../../stores/listening/meter-store';
import { TextGrowth } from '../label';
import { LevelBar } from './level-bar';
import { LimitingBar } from './limiting-bar';
import { MeterNumber } from './meter-parts';

/** Less would read as 0.0. */
const isLimiting = ({ output }: ShownMeters) => output.limiting.heldDb >= 0.05;

/** The output's level, and under it how far the output limiter turns it down, while it does. */
export function OutputMeter({ wide }: { wide: boolean }) {
  const { t } = useTranslation('meters');
  const limiting = useMeterStore(isLimiting);
  const words = t(wide ? 'limiting.wide' : 'limiting.narrow');
  const text = (meters: ShownMeters) =>
    isLimiting(meters) ? `${words} ${formatSigned(-meters.output.limiting.heldDb, 1)}` : '';
  return (
    <View
      accessible
      role="img"
      aria-label={t(limiting ? 'output.limited' : 'output.title')}
      className={`gap-[3px] pt-2 ${wide ? 'w-28' : 'w-14'}`}
    >
      <LimitingBar stage="output" className="h-1" />
      <LevelBar stage="output" channel={0} />
      <LevelBar stage="output" channel={1} />
      <TextGrowth value={1}>
        <MeterNumber
          read={text}
          size="axis"
          tone="alert"
          testID="limiting"
          box={{ width: '100%', textAlign: 'right' }}
          style={{ height: 12, lineHeight: 12 }}
        />
      </TextGrowth>
    </View>
  );
}

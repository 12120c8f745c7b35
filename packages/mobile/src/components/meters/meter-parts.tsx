import { clamp, formatSigned } from '@musical-eq/core';
import type { ViewProps } from 'react-native';
import { useRedraw } from '../../hooks/use-redraw';
import { METER_FLOOR_DB } from '../../services/audio/meter-model';
import { onMeterChange, useMeterStore, type ShownMeters } from '../../stores/listening/meter-store';
import { usePalette, type Tone } from '../../theme/theme';
import { useSetterRef } from '../direct/direct';
import { DirectSlide } from '../direct/direct-slide';
import { DirectText, type DirectTextProps } from '../direct/direct-text';

interface Reads<T> {
  read: (meters: ShownMeters) => T;
}

/** A setter that is given what `read` takes from the meters, when that changes. */
function useMeterPart<T>(read: Reads<T>['read']) {
  const part = useSetterRef<T>();
  let shown: T | undefined;
  useRedraw(onMeterChange, () => {
    const value = read(useMeterStore.getState());
    if (value !== shown) part.current?.((shown = value));
  });
  return part;
}

/** Where a level lies on a meter, from 0 at its floor to 1 at full scale. */
export const levelFraction = (levelDb: number) => 1 - levelDb / METER_FLOOR_DB;

export const levelText = (levelDb: number) =>
  levelDb > METER_FLOOR_DB ? formatSigned(levelDb, 1) : `<${formatSigned(METER_FLOOR_DB)}`;

/** Put it on a bar to make its fill grow from the right. */
export const FROM_RIGHT: ViewProps['style'] = { transform: [{ scaleX: -1 }] };

/** Fills a fraction of its parent, which must hide what overflows. */
export function MeterFill({
  read,
  tone = 'fine',
  opacity = 1,
}: Reads<number> & { tone?: Tone; opacity?: number }) {
  const fill = useMeterPart((meters) => clamp(read(meters), 0, 1));
  return <DirectSlide ref={fill} style={{ backgroundColor: usePalette()[tone], opacity }} />;
}

export function MeterNumber({ read, ...text }: Reads<string> & Omit<DirectTextProps, 'ref'>) {
  return <DirectText ref={useMeterPart(read)} size="caption" numberOfLines={1} {...text} />;
}

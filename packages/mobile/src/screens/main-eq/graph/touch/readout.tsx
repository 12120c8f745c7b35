import {
  describePitch,
  findBand,
  formatDb,
  heightDb,
  peakColumns,
  pitchClassName,
  placeReadout,
  READOUT,
  type Grip,
  type Point,
} from '@musical-eq/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextGrowth } from '../../../../components/label';
import { OWN_LAYER, useSetterRef, type Setter } from '../../../../components/direct/direct';
import { DirectPlace } from '../../../../components/direct/direct-place';
import { DirectText } from '../../../../components/direct/direct-text';
import { useRedraw } from '../../../../hooks/use-redraw';
import { yielding } from '../../../../services/frame-throttle';
import { currentPlot, useGraphStore } from '../../../../stores/view/graph-store';
import { heardScale, heardState } from '../../../../stores/listening/heard-state';
import { curveScene } from '../drawn-view';
import { gripTexts } from './grip-text';

const onNewValues = yielding(useGraphStore.subscribe);
const LEFT = { width: '100%', textAlign: 'left' } as const;
const RIGHT = { width: '100%', textAlign: 'right' } as const;
const MOST_LISTED = 4;

const bandOf = (grip?: Grip) => findBand(heardState(), grip?.index ?? null);

/** The thing under one finger, in the key's terms and in numbers. */
function OneGrip() {
  const { t } = useTranslation('graph');
  const [title, values] = [useSetterRef<string>(), useSetterRef<string>()];
  const [inKey, outOfKey] = [useSetterRef<string>(), useSetterRef<string>()];

  useRedraw(onNewValues, () => {
    const grip = useGraphStore.getState().grips.at(-1);
    const band = bandOf(grip);
    if (!grip || !band) return;
    const texts = gripTexts(grip, band, heardScale());
    const remark = [texts.role, grip.phase === 'fine' && t('fine')].filter(Boolean).join(' · ');
    title.current?.(texts.title);
    inKey.current?.(texts.outside ? '' : remark);
    outOfKey.current?.(texts.outside ? remark : '');
    values.current?.(grip.phase === 'held' ? t('releaseToEdit') : texts.values);
  });

  const line = { numberOfLines: 1 };
  return (
    <>
      <View className="h-5 justify-center">
        <DirectText ref={title} size="title" box={LEFT} {...line} />
        <DirectText ref={inKey} size="pill" tone="key" box={RIGHT} style={styles.over} {...line} />
        <DirectText
          ref={outOfKey}
          size="pill"
          tone="off-key"
          box={RIGHT}
          style={styles.over}
          {...line}
        />
      </View>
      <DirectText ref={values} size="caption" box={LEFT} {...line} />
    </>
  );
}

/** The number, note and height of the band under each of several fingers, or a tooth's amount. */
function SeveralGrips() {
  const cells = useRef<(Setter<string> | null)[]>([]);

  useRedraw(onNewValues, () => {
    const grips = useGraphStore
      .getState()
      .grips.slice(-MOST_LISTED)
      .sort((a, b) => a.index - b.index);
    cells.current.forEach((show, place) => {
      const band = bandOf(grips[place]);
      if (!band) return show?.('');
      const { kind, tooth } = grips[place];
      const scale = heardScale();
      if (tooth) show?.(`${pitchClassName(tooth.midi, scale)} ${Math.round(100 * tooth.amount)}%`);
      else if (kind !== 'tooth') {
        const { name } = describePitch(band.freqHz, scale);
        show?.(`${band.index + 1}: ${name} ${formatDb(heightDb(band, kind))}`);
      }
    });
  });

  return (
    <View className="flex-row flex-wrap gap-y-0.5">
      {Array.from({ length: MOST_LISTED }, (_, place) => (
        <DirectText
          key={place}
          ref={(show) => void (cells.current[place] = show)}
          size="pill"
          numberOfLines={1}
          box={{ width: '50%', textAlign: 'left' }}
        />
      ))}
    </View>
  );
}

/** Says what the fingers hold, from a place that covers neither that nor its peaks. */
export function Readout() {
  const several = useGraphStore(({ grips }) => grips.length > 1);
  const place = useSetterRef<Point>();

  useRedraw(onNewValues, () => {
    const grips = [...useGraphStore.getState().grips].reverse();
    if (grips.length === 0) return;
    const scene = curveScene(currentPlot());
    const peaks = grips.map(bandOf).flatMap((band) => (band ? peakColumns(band, scene) : []));
    const held = grips.flatMap(({ at, finger }) => [at, finger]);
    place.current?.(placeReadout(held, peaks, scene.plot));
  });

  return (
    <DirectPlace ref={place} testID="readout" aria-hidden pointerEvents="none" style={styles.box}>
      <View className="absolute inset-0 justify-center rounded-xl border border-track bg-raised px-3 web:[contain:strict]">
        <TextGrowth value={1}>{several ? <SeveralGrips /> : <OneGrip />}</TextGrowth>
      </View>
    </DirectPlace>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', left: 0, top: 0, ...READOUT, ...OWN_LAYER },
  over: { position: 'absolute' },
});

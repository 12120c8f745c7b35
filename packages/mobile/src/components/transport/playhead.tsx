import type { Point } from '@musical-eq/core';
import { StyleSheet } from 'react-native';
import { useRedraw } from '../../hooks/use-redraw';
import { onPlayhead, playheadSec } from '../../services/audio/frames';
import { yielding } from '../../services/frame-throttle';
import { usePalette } from '../../theme/theme';
import { OWN_LAYER, useSetterRef } from '../direct/direct';
import { DirectPlace } from '../direct/direct-place';
import { xOfSec, type TimeAxis } from './time-axis';

const onPlayheadMoved = yielding(onPlayhead);

export function Playhead({ axis }: { axis: TimeAxis }) {
  const place = useSetterRef<Point>();
  let shownX: number | undefined;
  useRedraw(onPlayheadMoved, () => {
    // Half points: a smaller move would not show.
    const x = Math.round(2 * xOfSec(axis, playheadSec())) / 2;
    if (x !== shownX) place.current?.({ x: (shownX = x), y: 0 });
  });
  const style = [styles.line, { backgroundColor: usePalette().fine }];
  return <DirectPlace ref={place} testID="playhead" pointerEvents="none" style={style} />;
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, left: -1, width: 2, ...OWN_LAYER },
});

import { findBand, handleOf, type HandleKind, type Point } from '@musical-eq/core';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { OWN_LAYER, useSetterRef } from '../../../../components/direct/direct';
import { DirectPlace } from '../../../../components/direct/direct-place';
import { useRedraw } from '../../../../hooks/use-redraw';
import { anyOf } from '../../../../services/frame-loop';
import { currentPlot, useGraphStore } from '../../../../stores/view/graph-store';
import { onHeardChange, heardState } from '../../../../stores/listening/heard-state';
import { useSettingsStore } from '../../../../stores/settings/settings-store';
import { TOUCH } from '../../../../theme/theme';

interface HandleSpotProps extends ViewProps {
  index: number;
  kind: HandleKind;
  selected: boolean;
}

const onBandsOrPlot = anyOf(onHeardChange, useGraphStore.subscribe, useSettingsStore.subscribe);

/** A 44-point target that follows a handle, with a halo that grows while a finger is on it. */
export function HandleSpot({ index, kind, selected, children, ...view }: HandleSpotProps) {
  const place = useSetterRef<Point>();
  const phase = useGraphStore(
    ({ grips }) => grips.find((grip) => grip.index === index && grip.kind === kind)?.phase,
  );
  let placed: Point | undefined;
  useRedraw(onBandsOrPlot, () => {
    const band = findBand(heardState(), index);
    const handle = band && handleOf(currentPlot(), band, kind);
    if (handle && (handle.x !== placed?.x || handle.y !== placed.y))
      place.current?.((placed = handle));
  });

  const haloSize = phase === 'held' ? 'h-24 w-24' : phase ? 'h-16 w-16' : 'h-touch w-touch';
  return (
    <DirectPlace
      ref={place}
      style={[styles.spot, selected && styles.selected, (selected || phase) && OWN_LAYER]}
      {...view}
    >
      {(phase || (selected && kind === 'node')) && (
        <View
          pointerEvents="none"
          className={`absolute rounded-full bg-chosen opacity-15 ${haloSize}`}
        />
      )}
      {children}
    </DirectPlace>
  );
}

const styles = StyleSheet.create({
  spot: {
    position: 'absolute',
    left: -TOUCH / 2,
    top: -TOUCH / 2,
    width: TOUCH,
    height: TOUCH,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  selected: { zIndex: 1 },
});

import type { Handle } from '@musical-eq/core';
import { View, type ViewProps } from 'react-native';
import { useGraphStore } from '../../../stores/graph-store';

interface HandleSpotProps extends ViewProps {
  handle: Handle;
  raised: boolean;
}

/** A 44-point target centred on a handle, with a halo that grows while a finger is on it. */
export function HandleSpot({ handle, raised, children, ...view }: HandleSpotProps) {
  const { band, kind, x, y } = handle;
  const phase = useGraphStore(({ grip }) =>
    grip?.index === band.index && grip.kind === kind ? grip.phase : null,
  );
  const haloSize = phase === 'held' ? 'h-24 w-24' : phase ? 'h-16 w-16' : 'h-touch w-touch';
  return (
    <View
      className="absolute -left-[22px] -top-[22px] h-touch w-touch items-center justify-center rounded-full web:cursor-grab web:will-change-transform"
      style={{ zIndex: raised ? 2 : 1, transform: [{ translateX: x }, { translateY: y }] }}
      {...view}
    >
      {(phase || (raised && kind === 'node')) && (
        <View
          pointerEvents="none"
          className={`absolute rounded-full bg-chosen opacity-15 ${haloSize}`}
        />
      )}
      {children}
    </View>
  );
}

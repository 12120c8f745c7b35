import type { ByKey } from '@musical-eq/core';
import { useImperativeHandle } from 'react';
import { useLive, type LiveProps } from '../../../../components/live/live';
import { LivePath } from '../../../../components/live/live-path';
import { usePalette } from '../../../../theme/theme';

interface KeyPathsProps extends LiveProps<ByKey> {
  opacity: number;
  /** Of the violet path, where it differs. */
  outOfKeyOpacity?: number;
  name: string;
}

/** A pair of fills: amber for the notes in the key, and violet for the others. */
export function KeyPaths({ ref, name, opacity, outOfKeyOpacity = opacity }: KeyPathsProps) {
  const palette = usePalette();
  const [inKey, outOfKey] = [useLive<string>(), useLive<string>()];
  useImperativeHandle(
    ref,
    () => (paths: ByKey) => {
      inKey.current?.(paths.inKey);
      outOfKey.current?.(paths.outOfKey);
    },
    [inKey, outOfKey],
  );
  return (
    <>
      <LivePath
        ref={inKey}
        testID={`${name}-inKey`}
        fill={palette['key-fill']}
        fillOpacity={opacity}
      />
      <LivePath
        ref={outOfKey}
        testID={`${name}-outOfKey`}
        fill={palette['off-key-fill']}
        fillOpacity={outOfKeyOpacity}
      />
    </>
  );
}

import type { ByKey } from '@musical-eq/core';
import { useImperativeHandle } from 'react';
import { useSetterRef, type DirectProps } from '../../../../components/direct/direct';
import { DirectPath } from '../../../../components/direct/direct-path';
import { usePalette } from '../../../../theme/theme';

interface KeyPathsProps extends DirectProps<ByKey> {
  opacity: number;
  /** Of the violet path, where it differs. */
  outOfKeyOpacity?: number;
  name: string;
}

/** A pair of fills: amber for the notes in the key, and violet for the others. */
export function KeyPaths({ ref, name, opacity, outOfKeyOpacity = opacity }: KeyPathsProps) {
  const palette = usePalette();
  const [inKey, outOfKey] = [useSetterRef<string>(), useSetterRef<string>()];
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
      <DirectPath
        ref={inKey}
        testID={`${name}-inKey`}
        fill={palette['key-fill']}
        fillOpacity={opacity}
      />
      <DirectPath
        ref={outOfKey}
        testID={`${name}-outOfKey`}
        fill={palette['off-key-fill']}
        fillOpacity={outOfKeyOpacity}
      />
    </>
  );
}

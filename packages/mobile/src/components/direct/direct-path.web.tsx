import { useImperativeHandle, useRef } from 'react';
import { Path } from 'react-native-svg';
import type { DirectPathProps } from './direct-path';

export function DirectPath({ ref, ...paint }: DirectPathProps) {
  const element = useRef<SVGPathElement>(null);
  useImperativeHandle(ref, () => {
    let shown: string | undefined;
    return (path: string) => {
      if (path !== shown) element.current?.setAttribute('d', (shown = path));
    };
  }, []);
  // react-native-svg hands out the DOM element through this prop, which its types leave out.
  return <Path {...paint} {...{ forwardedRef: element }} />;
}

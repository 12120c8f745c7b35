import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import type { DirectPlaceProps, Placement } from './direct-place';
import { setTransform } from './set-transform.web';

export function DirectPlace({ ref, ...view }: DirectPlaceProps) {
  const element = useRef<View>(null);
  useImperativeHandle(ref, () => {
    const view = element.current as unknown as HTMLElement;
    const shown = { transform: '', opacity: 1 };
    return ({ x, y, scaleX = 1, opacity = 1 }: Placement) => {
      const transform = `translate(${x}px, ${y}px) scaleX(${scaleX})`;
      if (transform !== shown.transform) setTransform(view, (shown.transform = transform));
      if (opacity !== shown.opacity) view.style.opacity = `${(shown.opacity = opacity)}`;
    };
  }, []);
  return <View ref={element} {...view} />;
}

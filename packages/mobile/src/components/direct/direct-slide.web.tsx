import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { OWN_LAYER } from './direct';
import type { DirectSlideProps } from './direct-slide';
import { setTransform } from './set-transform.web';
import { slidePlace } from './slide-place';

export function DirectSlide({ ref, from, style, ...view }: DirectSlideProps) {
  const element = useRef<View>(null);
  useImperativeHandle(ref, () => {
    const view = element.current as unknown as HTMLElement;
    function slideTo(fraction: number) {
      const { translateX, scaleX } = slidePlace(fraction, from);
      setTransform(view, `translateX(${translateX}) scaleX(${scaleX})`);
    }
    slideTo(0);
    return slideTo;
  }, [from]);
  const styles = [StyleSheet.absoluteFill, OWN_LAYER, style];
  return <View ref={element} pointerEvents="none" style={styles} {...view} />;
}

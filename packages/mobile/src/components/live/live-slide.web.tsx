import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { OWN_LAYER } from './live';
import type { LiveSlideProps } from './live-slide';

export function LiveSlide({ ref, style, ...view }: LiveSlideProps) {
  const element = useRef<View>(null);
  useImperativeHandle(ref, () => {
    const css = (element.current as unknown as HTMLElement).style;
    const slideTo = (fraction: number) => (css.transform = `translateX(${fraction * 100 - 100}%)`);
    slideTo(0);
    return slideTo;
  }, []);
  const styles = [StyleSheet.absoluteFill, OWN_LAYER, style];
  return <View ref={element} pointerEvents="none" style={styles} {...view} />;
}

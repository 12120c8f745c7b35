import { useRef, type Ref } from 'react';
import { Platform } from 'react-native';

/** A part that takes a new value with no render. Phones and the web each have their own. */
export type Live<T> = (value: T) => void;

export interface LiveProps<T> {
  ref: Ref<Live<T>>;
}

export const useLive = <T>() => useRef<Live<T>>(null);

/** Lets a browser move a view without painting it again. */
export const OWN_LAYER: object = Platform.select({ web: { willChange: 'transform' }, default: {} });

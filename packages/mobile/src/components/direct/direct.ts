import { useRef, type Ref } from 'react';
import { Platform } from 'react-native';

/** Gives a `Direct…` component a new value, with no React render. */
export type Setter<T> = (value: T) => void;

export interface DirectProps<T> {
  ref: Ref<Setter<T>>;
}

export const useSetterRef = <T>() => useRef<Setter<T>>(null);

/** Lets a browser move a view without painting it again. */
export const OWN_LAYER: object = Platform.select({ web: { willChange: 'transform' }, default: {} });

import type { RefObject } from 'react';
import type { View } from 'react-native';

/** React Native gives phones no wheel or key events; the web's twin of this file handles them. */
export const useDesktopInput: (plot: RefObject<View | null>) => void = () => undefined;

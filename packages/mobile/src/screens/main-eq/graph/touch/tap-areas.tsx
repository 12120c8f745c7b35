import type { TapArea } from '@musical-eq/core';
import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { touchlessButton } from '../../../../components/touchless-button';

/** From front to back. */
const layers = { messages: [] as TapArea[], names: [] as TapArea[] };

export const tapAreas = (): TapArea[] => Object.values(layers).flat();

/** Tells the plot's gestures what lies on it. */
export function useTapAreas(layer: keyof typeof layers, areas: TapArea[]) {
  useLayoutEffect(() => {
    layers[layer] = areas;
    return () => void (layers[layer] = []);
  });
}

/** Makes names on the plot buttons. Their taps come from the plot, so other gestures pass through. */
export function NameButtons({ areas }: { areas: (Required<TapArea> & { label: string })[] }) {
  useTapAreas('names', areas);
  return areas.map(({ x, y, width, height, label, onTap }, index) => (
    <View
      key={index}
      {...touchlessButton(label, onTap)}
      className="absolute"
      style={{ left: x - width / 2, top: y - height / 2, width, height }}
    />
  ));
}

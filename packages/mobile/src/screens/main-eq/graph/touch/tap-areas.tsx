import type { TapArea } from '@musical-eq/core';
import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { touchlessButton } from '../../../../components/touchless-button';
import type { Box } from '../../boxes';

type Layer = 'messages' | 'hint' | 'starts' | 'stray' | 'notes' | 'names';

/** What lies on the plot, from front to back. */
export const useTapAreaStore = create<Record<Layer, TapArea[]>>(() => ({
  messages: [],
  hint: [],
  starts: [],
  stray: [],
  notes: [],
  names: [],
}));

export const tapAreas = (layers = useTapAreaStore.getState()): TapArea[] =>
  Object.values(layers).flat();

export const areaOf = ({ left, top, width, height }: Box): TapArea => ({
  x: left + width / 2,
  y: top + height / 2,
  width,
  height,
});

/** Tells the plot what lies on it, so that a tap on that, or just beside it, adds no band. */
export function useTapAreas(layer: Layer, areas: TapArea[]) {
  useLayoutEffect(() => useTapAreaStore.setState({ [layer]: areas }));
  useLayoutEffect(() => () => useTapAreaStore.setState({ [layer]: [] }), [layer]);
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

import { useRef, type MouseEvent, type PointerEvent } from 'react';
import { Pressable as ClickPressable } from 'react-native';
import type { Contact, PressableProps } from './pressable-props';

const contactOf = ({ clientX, clientY, timeStamp }: PointerEvent): Contact => ({
  x: clientX,
  y: clientY,
  timeMs: timeStamp,
});

function isInside({ currentTarget, clientX, clientY }: PointerEvent) {
  const { left, right, top, bottom } = currentTarget.getBoundingClientRect();
  return clientX >= left && clientX <= right && clientY >= top && clientY <= bottom;
}

/** Takes a press while another finger drags. A browser sends no click then, only pointer events. */
export function Pressable({ onPress, onPressIn, onPressOut, ...view }: PressableProps) {
  const pointerId = useRef<number | null>(null);

  function release(event: PointerEvent) {
    if (event.pointerId !== pointerId.current) return;
    pointerId.current = null;
    onPressOut?.(contactOf(event));
    if (event.type === 'pointerup' && !event.isPrimary && isInside(event)) onPress?.();
  }

  const pointerEvents: object = {
    onPointerDown(event: PointerEvent) {
      if (view.disabled || event.button !== 0 || pointerId.current !== null) return;
      pointerId.current = event.pointerId;
      onPressIn?.(contactOf(event));
    },
    onPointerUp: release,
    onPointerCancel: release,
    onPointerLeave: release,
    // A browser's menu would cancel a hold.
    onContextMenu: (event: MouseEvent) => pointerId.current !== null && event.preventDefault(),
  };

  return (
    <ClickPressable
      {...view}
      {...pointerEvents}
      onPress={(event) => {
        const byKey = (event as unknown as MouseEvent).detail === 0;
        if (byKey) {
          onPressIn?.();
          onPressOut?.();
        }
        onPress?.();
      }}
    />
  );
}

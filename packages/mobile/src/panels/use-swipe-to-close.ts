import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { claimTouch } from '../components/claim-touch';
import { closePanel, type PanelName } from '../stores/view/view-store';

/** Under the distance at which the systems' scroll views take a touch for themselves. */
const SLOP = 7;
const CLOSING_DISTANCE = 72;
const FLICK = { distance: 24, speed: 700 };
const FADE_DISTANCE = 320;
const SETTLE = { duration: 140 };

/** The swipes of a panel's header and body, and the style that makes the panel follow them. */
export function useSwipeToClose(name: PanelName, bodySwipes: boolean) {
  const startY = useSharedValue(0);
  const offset = useSharedValue(0);

  const swipes = useMemo(() => {
    const swipe = () =>
      Gesture.Pan()
        .maxPointers(1)
        .activeOffsetY(SLOP)
        .failOffsetY(-SLOP)
        .failOffsetX([-3 * SLOP, 3 * SLOP])
        .onBegin(({ absoluteY }) => {
          startY.set(absoluteY + SLOP);
        })
        .onStart(() => {
          scheduleOnRN(claimTouch);
        })
        .onUpdate(({ absoluteY }) => {
          offset.set(Math.max(0, absoluteY - startY.get()));
        })
        .onEnd(({ velocityY }, lifted) => {
          const needed = velocityY > FLICK.speed ? FLICK.distance : CLOSING_DISTANCE;
          const closes = lifted && offset.get() > needed && velocityY > -FLICK.speed;
          const target = closes ? Math.max(FADE_DISTANCE, offset.get()) : 0;
          offset.set(
            withTiming(target, SETTLE, (finished) => {
              if (closes && finished) scheduleOnRN(closePanel, name);
            }),
          );
        });
    return { header: swipe(), body: swipe().enabled(bodySwipes) };
  }, [name, bodySwipes, startY, offset]);

  const style = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - offset.value / FADE_DISTANCE),
    zIndex: offset.value > 0 ? 1 : 0,
    transform: [{ translateY: offset.value }],
  }));

  return { ...swipes, style };
}

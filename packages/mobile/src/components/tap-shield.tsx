import type { RefObject } from 'react';
import { Platform, View } from 'react-native';
import { create } from 'zustand';
import { Pressable } from './pressable';
import type { Contact } from './pressable-props';

/** The second tap of a double tap lands within this time and distance of the first. */
const DOUBLE_TAP = { ms: 400, radius: 40 };
/** A slow device may take this long to show what a tap asked for. */
const RESPONSE_MS = 1000;
const WATCHED_FRAMES = 20;
/** A touch this far outside a button may still have pressed it. */
const EDGE = 4;

type Button = RefObject<View | null>;

const useShield = create<{ at: Contact | null }>(() => ({ at: null }));
let touch: Contact | undefined;
let lastTap: { contact: Contact; button?: Button; seenAtMs: number } | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

function lowerAfter(ms: number) {
  clearTimeout(timer);
  timer = setTimeout(() => useShield.setState({ at: null }), ms);
}

/** A new touch ends the last tap, so that no shield rises between this touch and its press. */
export function notePressIn(contact?: Contact) {
  touch = contact;
  lastTap = null;
}

function hasLeft(button: Button, { x, y }: Contact): boolean {
  const box = button.current?.getBoundingClientRect();
  return (
    !!box &&
    (x < box.left - EDGE || x > box.right + EDGE || y < box.top - EDGE || y > box.bottom + EDGE)
  );
}

/** Every button reports its taps, and is then watched in case the tap moves it. */
export function noteTap(button?: Button) {
  const tap = touch ? { contact: touch, button, seenAtMs: Date.now() } : null;
  lastTap = tap;
  touch = undefined;
  function watch(framesLeft: number) {
    if (!button || !tap || tap !== lastTap) return;
    if (hasLeft(button, tap.contact)) shieldLastTap();
    else if (framesLeft > 0) requestAnimationFrame(() => watch(framesLeft - 1));
  }
  requestAnimationFrame(() => watch(WATCHED_FRAMES));
}

/**
 * Covers the place of the last tap for a moment, because something else is there now. With a
 * `button`, only if the tap was on that one.
 */
export function shieldLastTap(button?: Button) {
  if (!lastTap || Date.now() - lastTap.seenAtMs > RESPONSE_MS) return;
  if (button && button !== lastTap.button) return;
  useShield.setState({ at: lastTap.contact });
  lowerAfter(RESPONSE_MS);
  // The time counts from the frame that shows the change, however long that takes to draw.
  requestAnimationFrame(() => requestAnimationFrame(() => lowerAfter(DOUBLE_TAP.ms)));
}

/** In a browser a tap would also take the focus from a dialog's field. */
const KEEP_FOCUS: object =
  Platform.OS === 'web' ? { onMouseDown: (event: Event) => event.preventDefault() } : {};

/** Swallows the second tap of a double tap. It goes last in the app's root and in each modal. */
export function TapShield() {
  const at = useShield((shield) => shield.at);
  if (!at) return null;
  const { radius } = DOUBLE_TAP;
  return (
    // Clipped, since a browser would widen and zoom a page that the shield sticks out of.
    <View pointerEvents="box-none" className="absolute inset-0 overflow-hidden">
      <Pressable
        aria-hidden
        testID="tap-shield"
        tabIndex={-1}
        className="absolute"
        style={{ left: at.x - radius, top: at.y - radius, width: 2 * radius, height: 2 * radius }}
        onPressIn={() => lowerAfter(RESPONSE_MS)}
        onPressOut={() => lowerAfter(DOUBLE_TAP.ms)}
        {...KEEP_FOCUS}
      />
    </View>
  );
}

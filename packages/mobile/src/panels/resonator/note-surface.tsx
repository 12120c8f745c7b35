import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AppState, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { rawTouchGesture, type TouchReceiver } from '../../components/raw-touch-gesture';
import { touchlessButton } from '../../components/touchless-button';
import { press, release, toggleLatched } from '../../stores/listening/held-notes';

/** A key or a pad. Its box is in shares of the surface, and a later one lies over an earlier. */
export interface NoteZone {
  left: number;
  top: number;
  width: number;
  height: number;
  notes: readonly number[];
  /** What a screen reader calls it. */
  label: string;
  isOn: boolean;
  face: ReactNode;
}

interface NoteSurfaceProps {
  name: string;
  label: string;
  zones: NoteZone[];
}

function zoneAt(zones: NoteZone[], x: number, y: number): number {
  return zones.reduce(
    (found, { left, top, width, height }, index) =>
      x >= left && x <= left + width && y >= top && y <= top + height ? index : found,
    -1,
  );
}

function followFingers(
  name: string,
  surface: { zones: NoteZone[]; width: number; height: number },
) {
  const zoneOfFinger = new Map<number, number>();

  function lift(id: number) {
    if (zoneOfFinger.delete(id)) release(`${name} ${id}`);
  }

  const receive: TouchReceiver = (kind, fingers) => {
    if (kind === 'cancel') return [...zoneOfFinger.keys()].forEach(lift);
    if (kind === 'up') return fingers.forEach(({ id }) => lift(id));
    for (const { id, x, y } of fingers) {
      const zone = zoneAt(surface.zones, x / surface.width, y / surface.height);
      // A finger that slides off the surface keeps its notes.
      if (zone < 0 || zone === zoneOfFinger.get(id)) continue;
      if (kind === 'move' && !zoneOfFinger.has(id)) continue;
      zoneOfFinger.set(id, zone);
      press(`${name} ${id}`, surface.zones[zone].notes);
    }
  };

  return { gesture: rawTouchGesture(name, receive), cancel: () => receive('cancel', [], 0) };
}

/** Plays the zone under each finger, from touch-down until it lifts or slides to another. */
export function NoteSurface({ name, label, zones }: NoteSurfaceProps) {
  const surface = useRef({ zones, width: 1, height: 1 }).current;
  useEffect(() => {
    surface.zones = zones;
  });
  const [{ gesture, cancel }] = useState(() => followFingers(name, surface));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', cancel);
    return () => {
      subscription.remove();
      cancel();
    };
  }, [cancel]);

  return (
    <GestureDetector gesture={gesture} enableContextMenu={false}>
      <View
        role="group"
        aria-label={label}
        collapsable={false}
        className="flex-1"
        onLayout={({ nativeEvent: { layout } }) => {
          surface.width = layout.width;
          surface.height = layout.height;
        }}
      >
        {zones.map((zone, index) => (
          <View
            key={index}
            {...touchlessButton(zone.label, () => toggleLatched(zone.notes), zone.isOn)}
            className="absolute p-0.5"
            style={{
              left: `${100 * zone.left}%`,
              top: `${100 * zone.top}%`,
              width: `${100 * zone.width}%`,
              height: `${100 * zone.height}%`,
            }}
          >
            {zone.face}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

import { handleOf, type Handle } from '../handles';
import { distance, hzAt, type Point } from '../plot';
import { snapHz } from '../snap';
import { viewRangeHz } from '../viewport';
import { DRAG_SLOP, dragging } from './drag';
import { panning } from './pan';
import { runPhases, SPENT, type Phase } from './phases';
import { twoFingers } from './pinch';
import { HOLD_MS, TAP_SLOP, type GraphPort, type TouchInput } from './port';
import { createTaps } from './taps';

/** Every touch gesture on the plot, from the first finger down. */
export function createPlotTouch(port: GraphPort): TouchInput {
  const taps = createTaps(port);

  function addAt({ x }: Point) {
    const { plot, snap, scale } = port.scene();
    return port.add(snapHz(hzAt(plot, x), snap, scale, viewRangeHz(plot.viewport)));
  }

  function addAndHold(origin: Point): Phase {
    const formerIndex = port.scene().selectedIndex;
    port.beginEdit();
    const index = addAt(origin);
    const { plot, bands } = port.scene();
    const band = bands.find((each) => each.index === index);
    if (!band) {
      port.endEdit();
      return SPENT;
    }
    const next = dragging(port, handleOf(plot, band), origin, formerIndex);
    next.move?.([origin]);
    return next;
  }

  function onEmpty(origin: Point, go: (next: Phase) => void): Phase {
    taps.forget();
    let latest = origin;
    return {
      move([finger]) {
        latest = finger;
        return distance(finger, origin) < TAP_SLOP ? undefined : panning(port, origin, finger);
      },
      down: (fingers) => twoFingers(port, fingers),
      up() {
        addAt(origin);
        return SPENT;
      },
      leave: port.after(HOLD_MS, () => go(addAndHold(latest))),
    };
  }

  function onHandle(handle: Handle, origin: Point): Phase {
    const { index } = handle.band;
    const grip = { index, kind: handle.kind, finger: origin };
    let held = false;
    let dragged = false;
    port.showGrip({ ...grip, phase: 'pressed' });
    const stopTimer = port.after(HOLD_MS, () => {
      held = true;
      port.showGrip({ ...grip, phase: 'held' });
    });

    return {
      move(fingers) {
        // A finger that rests for a long press drifts more than one that taps.
        if (distance(fingers[0], origin) < (held ? 2 * DRAG_SLOP : DRAG_SLOP)) return undefined;
        const formerIndex = port.scene().selectedIndex;
        dragged = true;
        taps.forget();
        port.select(index);
        port.beginEdit();
        const next = dragging(port, handle, origin, formerIndex);
        next.move?.(fingers);
        return next;
      },
      down: (fingers) => twoFingers(port, fingers),
      up() {
        if (held) {
          port.select(index);
          port.openEditor();
        } else {
          taps.tap(handle, origin);
        }
        return SPENT;
      },
      leave() {
        stopTimer();
        if (!dragged) port.showGrip(null);
      },
    };
  }

  return runPhases((origin, go) => {
    const handle = taps.target(origin);
    return handle ? onHandle(handle, origin) : onEmpty(origin, go);
  });
}

// WAM gives an editor no size, and hosts' windows are often smaller than the one that it prefers.

export const PREFERRED_PX = { width: 960, height: 600 };
export const SMALLEST_PX = { width: 480, height: 320 };

const AXES = [
  { size: 'width', start: 'left', Size: 'Width', Start: 'Left', End: 'Right' },
  { size: 'height', start: 'top', Size: 'Height', Start: 'Top', End: 'Bottom' },
] as const;

/** The boxes that bound the frame, through shadow roots: its window's, and any that clip. */
function boundingBoxes(frame: Element): Element[] {
  const { body } = frame.ownerDocument;
  const parentOf = (box: Element) =>
    box.assignedSlot ?? box.parentElement ?? (box.parentNode as ShadowRoot | null)?.host;
  const boxes: Element[] = [];
  let isInWindow = true;
  for (let box = parentOf(frame); box && box !== body; box = parentOf(box)) {
    const { overflow, position } = getComputedStyle(box);
    if (isInWindow || overflow !== 'visible') boxes.push(box);
    if (position === 'fixed') break;
    if (position === 'absolute') isInWindow = false;
  }
  return boxes;
}

function shrink(frame: HTMLElement): void {
  const page = frame.ownerDocument.documentElement;
  for (const { size, start, Size, Start, End } of AXES) {
    // A size that the host has set is left to it.
    if (frame.style[size] !== `${PREFERRED_PX[size]}px`) continue;
    const place = frame.getBoundingClientRect();
    const zoom = place[size] / frame[`offset${Size}`];
    const rooms = [...boundingBoxes(frame), page].map((box) => {
      const whole = box[`client${Size}`] - parseFloat(getComputedStyle(box)[`padding${End}`]);
      const scrolled = box === page ? 0 : box[`scroll${Start}`];
      const offset = (place[start] - box.getBoundingClientRect()[start]) / zoom;
      const rest = whole - (offset + scrolled - box[`client${Start}`]);
      // Far down a list, the frame is reached by scrolling, and can then fill the box.
      return whole <= 0 ? Infinity : 2 * rest < whole && rest < SMALLEST_PX[size] ? whole : rest;
    });
    frame.style[`max${Size}`] = `${Math.floor(Math.min(...rooms))}px`;
  }
}

function fit(frame: HTMLElement): void {
  frame.style.maxWidth = frame.style.maxHeight = '';
  // The host's own bars may grow into the room that the frame gives up, and so move it.
  for (let pass = 0; pass < 3; pass++) shrink(frame);
}

/** Keeps the frame within the room that the host's page gives it. Returns the way to end that. */
export function keepFitted(frame: HTMLElement): () => void {
  const refit = () => requestAnimationFrame(() => fit(frame));
  const observer = new ResizeObserver(refit);
  for (const box of [frame, ...boundingBoxes(frame)]) observer.observe(box);
  addEventListener('resize', refit);
  fit(frame);
  return () => {
    observer.disconnect();
    removeEventListener('resize', refit);
  };
}

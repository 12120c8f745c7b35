import type { Size } from '../../theme/device';

export interface Box extends Size {
  left: number;
  top: number;
}

/** Cuts boxes off the edges of a room. `rest` is what is left. */
export function cutter(room: Box) {
  const rest = { ...room };
  const cut =
    (axis: 'top' | 'left', length: 'height' | 'width', fromStart: boolean) =>
    (size: number): Box => {
      const box = { ...rest, [length]: size };
      rest[length] -= size;
      if (fromStart) rest[axis] += size;
      else box[axis] += rest[length];
      return box;
    };
  return {
    rest,
    top: cut('top', 'height', true),
    bottom: cut('top', 'height', false),
    right: cut('left', 'width', false),
  };
}

export type Cutter = ReturnType<typeof cutter>;

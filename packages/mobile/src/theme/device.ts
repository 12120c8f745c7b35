export interface Size {
  width: number;
  height: number;
}

/** By the window and not the hardware, so rotation and split view work. */
export const isPhone = ({ width, height }: Size): boolean => Math.min(width, height) < 600;

// A button that lies over the plot takes its own touches. If one finger of two lands on it, the
// button and the plot would each see a single tap.
import { createContext } from 'react';

/** True for the buttons that lie over the plot. */
export const OverPlot = createContext(false);

const TOGETHER_MS = 200;

const landedAtMs = new Map<object, number>();
let paired = false;

/** `surface` stands for the plot or for a button. */
export function noteLanding(surface: object) {
  landedAtMs.delete(surface);
  paired = [...landedAtMs.values()].some((atMs) => Date.now() - atMs < TOGETHER_MS);
  landedAtMs.set(surface, Date.now());
}

export const noteLift = (surface: object) => landedAtMs.delete(surface);

/** Whether the latest touch landed together with one on another surface. */
export const isPaired = () => paired;

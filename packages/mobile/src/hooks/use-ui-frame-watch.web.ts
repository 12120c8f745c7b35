/** A page has one thread, and the frame throttle already watches it. */
export const useUiFrameWatch = () => undefined;

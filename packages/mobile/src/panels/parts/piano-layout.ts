/** Where each pitch class starts, counted in white keys from C. The black keys sit between. */
export const KEY_COLUMNS = [0, 0.5, 1, 1.5, 2, 3, 3.5, 4, 4.5, 5, 5.5, 6];
export const WHITE_KEY_COUNT = 7;

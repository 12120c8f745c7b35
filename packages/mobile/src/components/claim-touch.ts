/** Only a browser needs telling that a drag has taken the touch. */
export function claimTouch() {}

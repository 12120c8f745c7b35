const WINDOW_SEC = 1;
/** Clocks drift by far less than this in a window, and a dropout loses at least one buffer. */
const LOST_SEC = 0.004;
/** One dropout may be an edit or another app. This many in a row is a device that can't keep up. */
const BAD_WINDOWS = 3;

/**
 * Finds dropouts by how far the audio clock falls behind the wall clock. The audio clock moves in
 * buffers and is read late, so each window counts only its least lag.
 */
export class DropoutDetector {
  private windowEndSec = -Infinity;
  private leastLagSec = Infinity;
  private lagBeforeSec = Infinity;
  private badWindows = 0;

  /** Takes a reading of both clocks, and tells whether the sound keeps dropping out. */
  read(wallSec: number, audioSec: number): boolean {
    if (wallSec >= this.windowEndSec) {
      const lostSec = this.leastLagSec - this.lagBeforeSec;
      this.badWindows = lostSec > LOST_SEC ? this.badWindows + 1 : 0;
      this.lagBeforeSec = this.leastLagSec;
      this.leastLagSec = Infinity;
      this.windowEndSec = wallSec + WINDOW_SEC;
    }
    this.leastLagSec = Math.min(this.leastLagSec, wallSec - audioSec);
    return this.badWindows >= BAD_WINDOWS;
  }
}

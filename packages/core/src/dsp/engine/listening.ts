/** What the engine needs beside the state. None of it is saved. */
export interface EngineListening {
  /** Plays the bands' output less their input. Solo and bypass take precedence. */
  delta: boolean;
  /** The pitch classes (C = 0) held on the resonator's keyboard, or null when it isn't played. */
  heldNotes: readonly number[] | null;
  /** The gain before the output limiter while `master.autoGain` is on. */
  autoGainDb: number;
  /** The input can't be measured ahead: `autoGainDb` is an estimate, which the engine corrects. */
  isLive: boolean;
  /** The index of the band whose level the meters report, or null. */
  meteredBand: number | null;
}

export const defaultListening = (): EngineListening => ({
  delta: false,
  heldNotes: null,
  autoGainDb: 0,
  isLive: false,
  meteredBand: null,
});

import { clamp } from '@musical-eq/core';

export const FADE_SEC = 0.015;

/** From 0 to 1 as `progress` does, with no corner at either end. */
export const raisedCosine = (progress: number): number => (1 - Math.cos(Math.PI * progress)) / 2;

/** A gain that opens and shuts along a raised cosine, so that it makes no click. */
export class Fade {
  private progress = 0;
  private readonly step: number;

  constructor(sampleRate: number) {
    this.step = 1 / (FADE_SEC * sampleRate);
  }

  get isShut(): boolean {
    return this.progress === 0;
  }

  get isOpen(): boolean {
    return this.progress === 1;
  }

  jump(open: boolean): void {
    this.progress = open ? 1 : 0;
  }

  /** Scales channels in place, while it moves toward open or shut. */
  apply(block: Float32Array[], open: boolean): void {
    if (open && this.isOpen) return;
    for (let i = 0; i < block[0].length; i++) {
      this.progress = clamp(this.progress + (open ? this.step : -this.step), 0, 1);
      const gain = raisedCosine(this.progress);
      for (let channel = 0; channel < block.length; channel++) block[channel][i] *= gain;
    }
  }
}

import { LoudnessMeter, type Loudness } from '@musical-eq/core';
import type { WorkletCommand } from './wire';

/**
 * The loudness of what the engine puts out. The totals start again with each new input and each
 * pass from the track's start, so that playing a song through gives that song's figures.
 */
export class OutputLoudness {
  private readonly meter: LoudnessMeter;
  private isTrackMono = false;

  constructor(sampleRate: number) {
    this.meter = new LoudnessMeter(sampleRate);
  }

  /** Sees each command before it takes effect, with the position at that moment. */
  notice(command: WorkletCommand, positionSec: number): void {
    const isNewTrack = command.type === 'track' && command.role === 'main';
    if (isNewTrack) this.isTrackMono = command.channels === 1;
    if (
      isNewTrack ||
      command.type === 'live' ||
      command.type === 'resetLoudness' ||
      (command.type === 'play' && positionSec === 0) ||
      (command.type === 'seek' && command.positionSec === 0)
    ) {
      this.meter.resetTotals();
    }
  }

  /** A mono track plays on both channels, but counts once, as its export would. */
  measure(output: Float32Array[], isLive: boolean): void {
    this.meter.process(this.isTrackMono && !isLive ? [output[0]] : output);
  }

  goQuiet(): void {
    this.meter.resetWindow();
  }

  read(): Loudness {
    return this.meter.read();
  }
}

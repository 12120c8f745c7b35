import {
  createSongAnalyser,
  hasSignal,
  type SongAnalyser,
  type SongAnalysis,
} from '@musical-eq/core';

/** Live input is summed up after this many seconds of signal. The last summary holds. */
const SUMMARIES_SEC = [1, 2, 4, 8, 16, 30];

/** Analyses sound as it comes. */
export class LiveListener {
  private readonly analyser: SongAnalyser;
  private readonly due = [...SUMMARIES_SEC];
  private heardSec = 0;

  constructor(private readonly sampleRate: number) {
    this.analyser = createSongAnalyser(sampleRate);
  }

  get isDone(): boolean {
    return this.due.length === 0;
  }

  /** Gives the analysis so far whenever one is due. */
  push(block: Float32Array[]): SongAnalysis | null {
    // Silence is left out, so that waiting for the music takes no memory.
    if (this.isDone || !block.some(hasSignal)) return null;
    this.analyser.push(block);
    this.heardSec += block[0].length / this.sampleRate;
    if (this.heardSec < this.due[0]) return null;
    this.due.shift();
    return this.analyser.result();
  }
}

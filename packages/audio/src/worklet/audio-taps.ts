import { silentBlock } from '../track/track';
import { BLOCK_FRAMES, type TappedAudio, type TapListener } from './wire';

/** At least this many, which leaves room above the 30 that meters need. */
const FRAMES_PER_SEC = 35;

/** Gathers the sound before and after the engine, and sends it to the workers once a frame. */
export class AudioTaps {
  private readonly ports = new Map<TapListener, MessagePort>();
  private readonly tap: NonNullable<TappedAudio>;
  private filled = 0;

  constructor(sampleRate: number) {
    const frames = BLOCK_FRAMES * Math.floor(sampleRate / FRAMES_PER_SEC / BLOCK_FRAMES);
    this.tap = { before: silentBlock(2, frames), after: silentBlock(2, frames) };
  }

  connect(listener: TapListener, port: MessagePort | null): void {
    this.ports.get(listener)?.close();
    if (port) this.ports.set(listener, port);
    else this.ports.delete(listener);
  }

  record(point: 'before' | 'after', block: Float32Array[]): void {
    this.tap[point][0].set(block[0], this.filled);
    this.tap[point][1].set(block[1], this.filled);
  }

  /** Call it for each block, or never. A frame has a sidechain if its last block had one. */
  recordSidechain(block: Float32Array[] | undefined): void {
    const { tap } = this;
    tap.sidechain = block && (tap.sidechain ?? silentBlock(2, tap.before[0].length));
    block?.forEach((samples, channel) => tap.sidechain?.[channel].set(samples, this.filled));
  }

  /** True if the block completed a frame. */
  endBlock(): boolean {
    this.filled = (this.filled + BLOCK_FRAMES) % this.tap.before[0].length;
    if (this.filled === 0) this.send(this.tap);
    return this.filled === 0;
  }

  send(tap: TappedAudio): void {
    for (const port of this.ports.values()) port.postMessage(tap);
  }
}

import type { SegmentLevels } from './segment-meter';
import type { Encoding, Piece, TakePiece } from './write-segment';

/** Runs `writeSegment` for one segment, in a worker of its own. */
export type SegmentWriter = (encoding: Encoding, takePiece: TakePiece) => Promise<SegmentLevels>;

/** One run of all the segments at once, in one encoding. */
export class Pass {
  /** Resolves when every segment is written. */
  readonly levels: Promise<SegmentLevels[]>;
  /** By segment, the pieces that have not been taken. */
  private readonly queues: { pieces: Piece[]; isWritten: boolean }[];
  private isWanted = true;
  private wake = (): void => undefined;

  constructor(
    writers: SegmentWriter[],
    readonly encoding: Encoding,
    onWritten: (totalBytes: number) => void,
  ) {
    let totalBytes = 0;
    this.queues = writers.map(() => ({ pieces: [], isWritten: false }));
    this.levels = Promise.all(
      this.queues.map(async (queue, index) => {
        const levels = await writers[index](encoding, (piece) => {
          if (!this.isWanted) return false;
          queue.pieces.push(piece);
          onWritten((totalBytes += piece.bytes.size));
          this.wake();
          return true;
        });
        queue.isWritten = true;
        this.wake();
        return levels;
      }),
    );
    // A failure is thrown by whichever method waits next.
    this.levels.catch(() => undefined);
  }

  /** Resolves with true as soon as a piece passes the test, or with false when all are written. */
  async finds(test: (piece: Piece) => boolean): Promise<boolean> {
    while (!this.queues.some(({ pieces }) => pieces.some(test))) {
      if (this.queues.every(({ isWritten }) => isWritten)) return false;
      await this.nextChange();
    }
    return true;
  }

  /** Waits for all the pieces. Call it before taking any. */
  async sizeBytes(): Promise<number> {
    await this.levels;
    const pieces = this.queues.flatMap((queue) => queue.pieces);
    return pieces.reduce((sum, { bytes }) => sum + bytes.size, 0);
  }

  /** Gives the pieces in the file's order, each as soon as it is written. */
  async *take(): AsyncGenerator<Blob> {
    for (const queue of this.queues) {
      while (queue.pieces.length > 0 || !queue.isWritten) {
        const piece = queue.pieces.shift();
        if (piece) yield piece.bytes;
        else await this.nextChange();
      }
    }
  }

  abandon(): void {
    this.isWanted = false;
    for (const queue of this.queues) queue.pieces = [];
  }

  private nextChange(): Promise<unknown> {
    return Promise.race([new Promise<void>((resolve) => (this.wake = resolve)), this.levels]);
  }
}

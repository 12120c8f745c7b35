import { dbToGain } from '../../math';
import { GlidingValue } from './gliding-value';
import { PeakLimiter } from './limiter';
import { LOUDEST_INPUT, sanitize } from './sample-limits';
import { createPeriod, PERIOD_FRAMES } from './timing';

export const TRACK_MIXES = ['song', 'both', 'second'] as const;

/** Which of the song and its second track are heard. */
export type TrackMix = (typeof TRACK_MIXES)[number];

const FULL_SCALE = { enabled: true, ceilingDb: 0 };
const NO_LIMIT = { ...FULL_SCALE, enabled: false };

/** Mixes the second track into the engine's output, and holds the sum under full scale. */
export class TrackMixer {
  private readonly songGain: GlidingValue;
  private readonly secondGain: GlidingValue;
  private readonly limiter: PeakLimiter;
  private readonly clock = { periodStart: 0 };
  private readonly songGains = new Float64Array(PERIOD_FRAMES);
  private readonly secondGains = new Float64Array(PERIOD_FRAMES);
  private readonly mixed = createPeriod();

  constructor(sampleRate: number) {
    this.songGain = new GlidingValue(1, sampleRate);
    this.secondGain = new GlidingValue(0, sampleRate);
    this.limiter = new PeakLimiter(sampleRate, this.clock);
  }

  get isSecondSilent(): boolean {
    return this.secondGain.restsAt(0);
  }

  /** The second track has `aloneGainDb` when it plays alone. With the song it keeps its own level. */
  set(mix: TrackMix, aloneGainDb: number): void {
    this.songGain.set(mix === 'second' ? 0 : 1);
    this.secondGain.set({ song: 0, both: 1, second: dbToGain(aloneGainDb) }[mix]);
  }

  /** Ends the glides. */
  reset(): void {
    this.songGain.finish();
    this.secondGain.finish();
    this.limiter.clear();
  }

  /** Both are stereo blocks of up to 128 frames. The mix replaces `song`. */
  process(song: Float32Array[], second: Float32Array[]): void {
    const { songGains, secondGains, mixed, limiter } = this;
    const frames = song[0].length;
    this.songGain.render(songGains, 0, frames);
    this.secondGain.render(secondGains, 0, frames);
    for (let i = 0; i < 2 * frames; i++) mixed[i] = second[i & 1][i >> 1];
    sanitize(LOUDEST_INPUT, mixed, 0, frames);
    for (let i = 0; i < 2 * frames; i++) {
      mixed[i] = secondGains[i >> 1] * mixed[i] + songGains[i >> 1] * song[i & 1][i >> 1];
    }
    limiter.set(this.isSecondSilent ? NO_LIMIT : FULL_SCALE);
    limiter.process(mixed, 0, frames);
    this.clock.periodStart += frames;
    for (let i = 0; i < 2 * frames; i++) song[i & 1][i >> 1] = mixed[i];
  }
}

import type { Channel } from '../../state';
import { takeChannel } from './channels';
import { GlidingValue } from './gliding-value';
import {
  createPeriod,
  lagStep,
  LONGEST_TICK_SEC,
  nextTick,
  PERIOD_FRAMES,
  tickFrames,
} from './timing';

/** An attack is compared with the peaks of a window that holds a whole cycle of any audible tone. */
const WINDOW_SEC = 0.06;
/** The window ends this long ago, so that the start of an attack is not yet in it. */
const WINDOW_DELAY_SEC = 0.0027;
/** In an attack, the sound's power and its treble's pass their peaks in the window by these factors. */
const POWER_JUMP = 2;
const TREBLE_JUMP = 4;
const TREBLE_CORNER_HZ = 2000;
/** The treble must also pass this share of the window's power: a swelling bass note is no attack. */
const LEAST_TREBLE_SHARE = 0.06;

/** An attack is over once the sound has been back at its earlier level for this long, … */
const QUIET_SEC = 0.008;
/** … or once the energy of a span this long is at least this share of the span before: 60 dB/s. */
const SPAN_SEC = 0.028;
const SUSTAINED_SHARE = 0.68;
const OPENING_LAG_SEC = 0.002;

/** −160 dBFS. Nothing quieter is an attack, and the treble filter's memory is dropped there. */
const SILENT_POWER = 1e-16;

const heard = createPeriod();
const attacks = createPeriod();
const shares = new Float64Array(PERIOD_FRAMES);

/**
 * Keep attacks: output = band(g × input) + (1 − g) × input. The sustained share g drops to 0 on an
 * attack's first sample, because whatever gets into a narrow peak rings on. Between attacks it is
 * exactly 1, so a steady sound is not modulated.
 */
export class AttackGate {
  /** The channel that it listens to, or null while it is switched off. */
  private channel: Channel | null = null;
  private readonly share: GlidingValue;
  private readonly tickFrames: number;
  private readonly delayTicks: number;
  private readonly quietTicks: number;
  private readonly spanTicks: number;
  private readonly trebleStep: number;
  /** A number for each of the last ticks. The first is for the tick that is being filled. */
  private readonly peaks: Float64Array;
  private readonly treblePeaks: Float64Array;
  private readonly energies: Float64Array;
  /** The low-passed left and right, which are taken from the sound to leave its treble. */
  private readonly lows = new Float64Array(2);
  /** A frame over both of these starts an attack. */
  private powerLimit = SILENT_POWER;
  private trebleLimit = SILENT_POWER;
  /** The ticks since the last attack began, or −1 once it is over. */
  private attackTicks = -1;
  /** `powerLimit` as it was before the attack. */
  private earlierLimit = SILENT_POWER;

  constructor(sampleRate: number) {
    this.share = new GlidingValue(1, sampleRate, OPENING_LAG_SEC);
    this.tickFrames = tickFrames(LONGEST_TICK_SEC, sampleRate);
    const ticksIn = (seconds: number) => Math.round((seconds * sampleRate) / this.tickFrames);
    this.delayTicks = ticksIn(WINDOW_DELAY_SEC);
    this.quietTicks = ticksIn(QUIET_SEC);
    this.spanTicks = ticksIn(SPAN_SEC);
    this.peaks = new Float64Array(this.delayTicks + ticksIn(WINDOW_SEC));
    this.treblePeaks = this.peaks.slice();
    this.energies = this.peaks.slice();
    this.trebleStep = lagStep(1 / sampleRate, 1 / (2 * Math.PI * TREBLE_CORNER_HZ));
  }

  /** Switched on in mid-sound, it finds no attack until it has heard a whole window. */
  listenTo(channel: Channel | null): void {
    if (channel === this.channel) return;
    this.channel = channel;
    this.peaks.fill((this.powerLimit = Infinity));
    this.open();
  }

  /** Starts again, as after silence. */
  clear(): void {
    for (const memory of [this.peaks, this.treblePeaks, this.energies, this.lows]) memory.fill(0);
    this.powerLimit = this.trebleLimit = SILENT_POWER;
    this.open();
    this.share.finish();
  }

  /** Takes the attacks out of the audio. If there are any, `restore` them before another gate runs. */
  remove(audio: Float64Array, from: number, to: number): boolean {
    const { channel, share, tickFrames } = this;
    let isOpen = share.restsAt(1);
    if (!channel && isOpen) return false;
    if (channel) takeChannel(channel, audio, heard, from, to);
    for (let start = from, end; start < to; start = end) {
      end = Math.min(to, nextTick(start, tickFrames));
      if (channel && start % tickFrames === 0) this.tick();
      const onset = channel ? this.scan(start, end) : end;
      share.render(shares, start, onset);
      if (onset === end) continue;
      isOpen = false;
      this.close();
      shares.fill(0, onset, end);
    }
    if (isOpen) return false;
    for (let i = 2 * from; i < 2 * to; i++) {
      attacks[i] = audio[i] * (1 - shares[i >> 1]);
      audio[i] *= shares[i >> 1];
    }
    return true;
  }

  restore(audio: Float64Array, from: number, to: number): void {
    for (let i = 2 * from; i < 2 * to; i++) audio[i] += attacks[i];
  }

  /** Adds these frames to the present tick. Returns the first that is an attack, or else `to`. */
  private scan(from: number, to: number): number {
    const { lows, trebleStep, powerLimit, trebleLimit } = this;
    let peak = this.peaks[0];
    let treblePeak = this.treblePeaks[0];
    let energy = this.energies[0];
    let lowLeft = lows[0];
    let lowRight = lows[1];
    let onset = to;
    for (let frame = from; frame < to; frame++) {
      const left = heard[2 * frame];
      const right = heard[2 * frame + 1];
      const highLeft = left - lowLeft;
      const highRight = right - lowRight;
      lowLeft += trebleStep * highLeft;
      lowRight += trebleStep * highRight;
      const power = left * left + right * right;
      const treble = highLeft * highLeft + highRight * highRight;
      if (power > peak) peak = power;
      if (treble > treblePeak) treblePeak = treble;
      if (power > powerLimit && treble > trebleLimit && onset === to) onset = frame;
      energy += power;
    }
    this.peaks[0] = peak;
    this.treblePeaks[0] = treblePeak;
    this.energies[0] = energy;
    lows[0] = lowLeft;
    lows[1] = lowRight;
    return onset;
  }

  /** Sets the share and the limits for the next tick, and starts that tick. */
  private tick(): void {
    const { peaks, treblePeaks, energies, lows } = this;
    if (this.attackTicks >= 0) this.followAttack();
    let peak = SILENT_POWER;
    let treblePeak = 0;
    for (let tick = this.delayTicks; tick < peaks.length; tick++) {
      if (peaks[tick] > peak) peak = peaks[tick];
      if (treblePeaks[tick] > treblePeak) treblePeak = treblePeaks[tick];
    }
    this.powerLimit = POWER_JUMP * peak;
    this.trebleLimit = Math.max(TREBLE_JUMP * treblePeak, LEAST_TREBLE_SHARE * peak);
    peaks.copyWithin(1, 0)[0] = 0;
    treblePeaks.copyWithin(1, 0)[0] = 0;
    energies.copyWithin(1, 0)[0] = 0;
    for (let i = 0; i < lows.length; i++) if (!(lows[i] * lows[i] > SILENT_POWER)) lows[i] = 0;
  }

  /** During an attack, the sustained share is the earlier sound's part of the power. */
  private followAttack(): void {
    this.attackTicks++;
    let peak = 0;
    for (let tick = 0; tick < this.quietTicks; tick++) peak = Math.max(peak, this.peaks[tick]);
    if (peak <= this.earlierLimit || this.isSustained()) this.open();
    else this.share.set(this.earlierLimit / POWER_JUMP / peak);
  }

  private isSustained(): boolean {
    const { energies, spanTicks } = this;
    if (this.attackTicks < 2 * spanTicks) return false;
    let excess = 0;
    for (let tick = 0; tick < spanTicks; tick++) {
      excess += energies[tick] - SUSTAINED_SHARE * energies[tick + spanTicks];
    }
    return excess >= 0;
  }

  private close(): void {
    if (this.attackTicks < 0) this.earlierLimit = this.powerLimit;
    this.attackTicks = 0;
    this.share.set(0);
    this.share.finish();
  }

  private open(): void {
    this.attackTicks = -1;
    this.share.set(1);
  }
}

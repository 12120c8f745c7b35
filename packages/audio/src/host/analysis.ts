import { guessAutoGainDb } from '@musical-eq/core';
import type { EqEffect, Harmony, PluginState, SongSummary } from '@musical-eq/core';
import { proxy, transfer } from 'comlink';
import type { Command, HostEvent } from '../messages';
import { AnalysisWorker } from './analysis-worker';
import type { Playback } from './playback';
import type { SharedTrack } from './shared-track';

type StateCommand = Extract<Command, { type: 'state' }>;

/** A drag is measured quickly, and in full once it has rested this long. */
const REST_MS = 120;
/** Without auto gain a measurement only moves the in-key share, which needs fewer. */
const SHARE_GAP_MS = 80;

/** What there is to listen to, and the way to the engine. The plugin has one too. */
type Source = Pick<Playback, 'tracks' | 'isLive' | 'sampleRate'> & {
  threads: Pick<Playback['threads'], 'tell' | 'openTap'>;
};

interface Input {
  worker: AnalysisWorker;
  isAnalysed: boolean;
}

interface FileInput extends Input {
  track: SharedTrack;
  summary: Promise<SongSummary>;
  /** Settles when no export is waiting for the worker. */
  exports: Promise<unknown>;
}

/** Analyses whatever is the input, and keeps the engine's auto gain in step with the state. */
export class Analysis {
  private file?: FileInput;
  private live?: Input;
  /** A state that the engine gets together with its auto gain. */
  private waiting?: StateCommand;
  /** Counts the states that went to the engine at once, which outdate any that is waiting. */
  private passed = 0;
  private isMeasuring = false;
  private isOutdated = false;
  private wantsFull = false;
  private restTimer?: ReturnType<typeof setTimeout>;
  private lastEffect = 'null';
  private toldGainDb = 0;

  constructor(
    private readonly playback: Source,
    private readonly edits: { readonly state: PluginState; readonly harmony: Harmony },
    private readonly emit: (event: HostEvent) => void,
  ) {}

  /** Call it when the main track, or whether the input is live, may have changed. */
  followInput(): void {
    const { tracks, isLive } = this.playback;
    const before = this.input;
    if (tracks.main && tracks.main !== this.file?.track) this.analyseFile(tracks.main);
    if (!isLive) this.closeLive();
    else if (!this.live) this.analyseLive();
    if (this.input === before) return;
    this.publish(null);
    this.remeasure();
  }

  /** A state and its auto gain arrive together, so that a jump between two curves makes no burst. */
  passState(command: StateCommand): void {
    const waits = command.state.master.autoGain && this.input?.isAnalysed;
    this.waiting = waits ? command : undefined;
    if (!waits) {
      this.passed++;
      if (!this.input?.isAnalysed) this.publish(null);
      this.playback.threads.tell(command);
    }
    this.remeasure();
  }

  /** One measurement runs at a time, and the next takes the latest state. */
  remeasure(inFull = false): void {
    clearTimeout(this.restTimer);
    const { autoGain } = this.edits.state.master;
    if (autoGain && !inFull) this.restTimer = setTimeout(() => this.remeasure(true), REST_MS);
    this.wantsFull = inFull && autoGain === true;
    this.isOutdated = true;
    if (!this.isMeasuring) void this.measureUntilCurrent();
  }

  /** Waits for the main track's analysis, if the state has auto gain on. */
  async exportEffect(state: PluginState, harmony: Harmony): Promise<EqEffect | null> {
    const { file } = this;
    if (!file || !state.master.autoGain) return null;
    const effect = file.summary.then(() => file.worker.measure(state, harmony.timeline));
    file.exports = Promise.allSettled([file.exports, effect]);
    return effect;
  }

  close(): void {
    clearTimeout(this.restTimer);
    this.closeLive();
    this.file?.worker.close();
  }

  private get input(): Input | undefined {
    return this.live ?? this.file;
  }

  private analyseFile(track: SharedTrack): void {
    const previous = this.file;
    void previous?.exports.then(() => previous.worker.close());
    const worker = new AnalysisWorker();
    const summary = worker.run((remote) => remote.analyseTrack(track.share()));
    const file = { worker, track, summary, isAnalysed: false, exports: Promise.resolve() };
    this.file = file;
    void summary.catch(() => null).then((result) => this.takeSummary(file, result));
  }

  private analyseLive(): void {
    const { threads, sampleRate } = this.playback;
    const live = (this.live = { worker: new AnalysisWorker(), isAnalysed: false });
    const taps = threads.openTap('analysis');
    const onSummary = (summary: SongSummary | null) => this.takeSummary(live, summary);
    live.worker
      .run((remote) =>
        remote.analyseLiveInput(transfer(taps, [taps]), sampleRate, proxy(onSummary)),
      )
      .catch(() => onSummary(null));
  }

  private closeLive(): void {
    if (!this.live) return;
    this.live.worker.close();
    this.live = undefined;
    this.playback.threads.tell({ type: 'tap', listener: 'analysis', port: null });
  }

  private takeSummary(input: Input, summary: SongSummary | null): void {
    if (input !== this.file && input !== this.live) return;
    input.isAnalysed = summary !== null;
    this.emit({ type: 'analysed', input: input === this.live ? 'live' : 'file', summary });
    this.remeasure(true);
  }

  private async measureUntilCurrent(): Promise<void> {
    this.isMeasuring = true;
    while (this.isOutdated) {
      const { input, waiting, passed, wantsFull } = this;
      const { state, harmony } = this.edits;
      this.isOutdated = false;
      this.waiting = undefined;
      const effect = input?.isAnalysed
        ? await input.worker
            .measure(state, input === this.live ? [] : harmony.timeline, !wantsFull)
            .catch(() => null)
        : null;
      if (input === this.input) this.publish(effect);
      if (waiting && passed === this.passed) this.playback.threads.tell(waiting);
      if (effect && !this.edits.state.master.autoGain) {
        await new Promise((resolve) => setTimeout(resolve, SHARE_GAP_MS));
      }
    }
    this.isMeasuring = false;
  }

  /** Until the input is known the engine gets a guess, which is not shown. */
  private publish(effect: EqEffect | null): void {
    const { threads, sampleRate } = this.playback;
    const { state } = this.edits;
    const autoGainDb =
      effect?.autoGainDb ?? (state.master.autoGain ? guessAutoGainDb(state, sampleRate) : 0);
    if (autoGainDb !== this.toldGainDb)
      threads.tell({ type: 'listening', listening: { autoGainDb } });
    this.toldGainDb = autoGainDb;
    const text = JSON.stringify(effect);
    if (text !== this.lastEffect) this.emit({ type: 'effect', effect });
    this.lastEffect = text;
  }
}

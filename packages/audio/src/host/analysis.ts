import { guessAutoGainDb, NO_HARMONY, roundTo } from '@musical-eq/core';
import type { EqEffect, Harmony, MeterReading, PluginState, SongSummary } from '@musical-eq/core';
import { proxy, transfer } from 'comlink';
import type { Command, HostEvent } from '../messages';
import { AnalysisWorker } from './analysis-worker';
import type { Playback } from './playback';
import type { SharedTrack } from './shared-track';

type StateCommand = Extract<Command, { type: 'state' }>;

/** Each step of a drag is estimated. The state is measured once it has rested this long. */
const REST_MS = 120;
/** Without auto gain an estimate only moves figures on screen, so estimates are this far apart. */
const SHARE_GAP_MS = 80;
/** Limits the guess that a file gets until it is analysed, since nothing corrects it meanwhile. */
const MAX_FILE_GUESS_DB = 6;

/** The parts of `Playback` that the analysis needs. The plugin supplies its own. */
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
  private isEstimating = false;
  private isOutdated = false;
  private restTimer?: ReturnType<typeof setTimeout>;
  private sidechain?: SharedTrack;
  private effect: EqEffect | null = null;
  /** As the engine reports it. */
  private liveGainDb?: number;
  private shownEffect = 'null';
  private toldGain = { autoGainDb: 0, isLive: false };

  constructor(
    private readonly playback: Source,
    private readonly edits: { readonly state: PluginState; readonly harmony: Harmony },
    private readonly emit: (event: HostEvent) => void,
  ) {}

  /** Call it when a track, or whether the input is live, may have changed. */
  followInput(): void {
    const { tracks, isLive } = this.playback;
    const before = this.input;
    if (tracks.main && tracks.main !== this.file?.track) this.analyseFile(tracks.main);
    if (!isLive) this.closeLive();
    else if (!this.live) this.analyseLive();
    if (this.input !== before) this.publish(null);
    if (this.input !== before && isLive) this.tellGain();
    if (this.input !== before || tracks.sidechain !== this.sidechain) this.remeasure();
    this.sidechain = tracks.sidechain;
  }

  followMeters({ liveGainDb }: MeterReading): void {
    this.liveGainDb = liveGainDb && roundTo(liveGainDb, 1);
    if (this.live) this.showEffect();
  }

  /** A state and its auto gain arrive together, so that a jump between two curves makes no burst. */
  passState(command: StateCommand): void {
    const waits = command.state.master.autoGain && this.analysedFile;
    this.waiting = waits ? command : undefined;
    if (!waits) {
      this.passed++;
      this.tellGain();
      this.playback.threads.tell(command);
    }
    this.remeasure();
  }

  /** Estimates the latest state as soon as the worker is free, and measures it at rest. */
  remeasure(): void {
    clearTimeout(this.restTimer);
    this.isOutdated = true;
    if (!this.isEstimating) void this.estimateUntilCurrent();
  }

  /** Auto gain through the export's limiter. It waits for the main track's analysis. */
  async exportGainDb(state: PluginState, harmony: Harmony): Promise<number> {
    const { file, sidechain } = this;
    if (!file || !state.master.autoGain || state.bypass) return 0;
    const gainDb = file.summary.then(() =>
      file.worker.run((remote) => remote.measureExportGainDb(state, harmony, sidechain?.share())),
    );
    file.exports = Promise.allSettled([file.exports, gainDb]);
    return (await gainDb) ?? 0;
  }

  close(): void {
    clearTimeout(this.restTimer);
    this.closeLive();
    this.file?.worker.close();
  }

  private get input(): Input | undefined {
    return this.live ?? this.file;
  }

  private get analysedFile(): FileInput | undefined {
    return !this.playback.isLive && this.file?.isAnalysed ? this.file : undefined;
  }

  private analyseFile(track: SharedTrack): void {
    const previous = this.file;
    void previous?.exports.then(() => previous.worker.close());
    const worker = new AnalysisWorker();
    const summary = worker.analyseTrack(track);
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
    this.remeasure();
  }

  private async estimateUntilCurrent(): Promise<void> {
    this.isEstimating = true;
    while (this.isOutdated) {
      const { input, waiting, passed } = this;
      const { state } = this.edits;
      const harmony = this.live ? NO_HARMONY : this.edits.harmony;
      this.isOutdated = false;
      this.waiting = undefined;
      const effect = input?.isAnalysed
        ? await input.worker
            .run((remote) => remote.estimateEffect(state, harmony))
            .catch(() => null)
        : null;
      if (input === this.input) this.publish(effect);
      if (waiting && passed === this.passed) this.playback.threads.tell(waiting);
      if (effect && !this.edits.state.master.autoGain) {
        await new Promise((resolve) => setTimeout(resolve, SHARE_GAP_MS));
      }
    }
    this.isEstimating = false;
    this.restTimer = setTimeout(() => void this.measure(), REST_MS);
  }

  /** Only auto gain and a second track, which is compared at equal loudness, need a measurement. */
  private async measure(): Promise<void> {
    const { analysedFile: file, sidechain } = this;
    const { state, harmony } = this.edits;
    if (!file || !(state.master.autoGain || sidechain)) return;
    const take = (effect: EqEffect | null) => {
      if (effect && file === this.analysedFile && state === this.edits.state) this.publish(effect);
    };
    await file.worker
      .run((remote) => remote.measureEffect(state, harmony, sidechain?.share(), proxy(take)))
      .then(take, () => null);
  }

  private publish(effect: EqEffect | null): void {
    this.effect = effect;
    if (!this.playback.isLive) this.tellGain();
    this.showEffect();
  }

  /**
   * A file's gain is guessed until the file is analysed. Live input always gets the guess, which
   * the engine corrects, and gets it only with an edit, so that a bounce repeats exactly.
   */
  private tellGain(): void {
    const { threads, sampleRate, isLive } = this.playback;
    const { state } = this.edits;
    const guess = () => (state.master.autoGain ? guessAutoGainDb(state, sampleRate) : 0);
    const autoGainDb = isLive
      ? guess()
      : (this.effect?.autoGainDb ?? Math.min(MAX_FILE_GUESS_DB, guess()));
    if (autoGainDb === this.toldGain.autoGainDb && isLive === this.toldGain.isLive) return;
    this.toldGain = { autoGainDb, isLive };
    threads.tell({ type: 'listening', listening: this.toldGain });
  }

  private showEffect(): void {
    const autoGainDb = this.liveGainDb ?? this.toldGain.autoGainDb;
    const effect = this.effect && {
      ...this.effect,
      ...(this.live && { autoGainDb, outputLufs: null }),
    };
    const text = JSON.stringify(effect);
    if (text !== this.shownEffect) this.emit({ type: 'effect', effect });
    this.shownEffect = text;
  }
}

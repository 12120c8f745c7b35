import { clamp, defaultState, NO_HARMONY, type TrackMix } from '@musical-eq/core';
import { playedLufs, type HostEvent } from '../messages';
import { AnalysisWorker } from './analysis-worker';
import type { Playback } from './playback';
import type { SharedTrack } from './shared-track';

/** The limiter's loss is measured once the song's loudness has rested this long. */
const REST_MS = 100;
const CLOSE_ENOUGH_LU = 0.05;
const MAX_MEASUREMENTS = 6;
const MAX_MAKE_UP_DB = 12;

interface Analysed {
  track: SharedTrack;
  worker: AnalysisWorker;
  /** Null until it is analysed, and for silence. */
  lufs: number | null;
  /** What makes up for the limiter, where the gain takes the track's peaks over full scale. */
  makeUpDb: number;
}

/** Analyses the second track, and keeps the gain that makes it as loud as the song's output. */
export class SecondTrackAnalysis {
  private second?: Analysed;
  private mix: TrackMix = 'song';
  private songLufs: number | null = null;
  private restTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly playback: Playback,
    private readonly emit: (event: HostEvent) => void,
  ) {}

  /** Call it when the second track may have changed. */
  followTrack(): void {
    const track = this.playback.tracks.sidechain;
    if (track === this.second?.track) return;
    this.close();
    if (track) void this.analyse(track);
  }

  followSong(outputLufs: number | null): void {
    const { main } = this.playback.tracks;
    const songLufs = main ? playedLufs(outputLufs, main.info) : null;
    if (songLufs === this.songLufs) return;
    this.songLufs = songLufs;
    this.matchLoudness();
  }

  setMix(mix: TrackMix): void {
    this.mix = mix;
    this.tellWorklet();
  }

  close(): void {
    clearTimeout(this.restTimer);
    this.second?.worker.close();
    this.second = undefined;
  }

  private async analyse(track: SharedTrack): Promise<void> {
    const second: Analysed = { track, worker: new AnalysisWorker(), lufs: null, makeUpDb: 0 };
    this.second = second;
    this.tellWorklet();
    const summary = await second.worker.analyseTrack(track).catch(() => null);
    if (second !== this.second) return;
    second.lufs = playedLufs(summary?.loudnessLufs ?? null, track.info);
    this.matchLoudness();
    this.emit({ type: 'secondAnalysed', audioHash: track.info.audioHash, summary });
  }

  private get gainDb(): number {
    const { second, songLufs } = this;
    return second?.lufs == null || songLufs === null ? 0 : songLufs - second.lufs + second.makeUpDb;
  }

  private tellWorklet(): void {
    this.playback.threads.tell({ type: 'mix', mix: this.mix, aloneGainDb: this.gainDb });
  }

  private matchLoudness(): void {
    const { second, songLufs } = this;
    if (second?.lufs == null) return;
    this.tellWorklet();
    clearTimeout(this.restTimer);
    if (songLufs !== null)
      this.restTimer = setTimeout(() => void this.makeUp(second, songLufs), REST_MS);
  }

  /** Measures the track through the limiter, and closes the gap that is left by secant steps. */
  private async makeUp(second: Analysed, songLufs: number): Promise<void> {
    let last: { gainDb: number; lufs: number } | undefined;
    for (let count = 0; count < MAX_MEASUREMENTS; count++) {
      const { gainDb } = this;
      const state = defaultState();
      state.master.outputGainDb = gainDb;
      const effect = await second.worker
        .run((remote) => remote.measureEffect(state, NO_HARMONY))
        .catch(() => null);
      const lufs = playedLufs(effect?.outputLufs ?? null, second.track.info);
      if (lufs === null || second !== this.second || songLufs !== this.songLufs) return;
      if (Math.abs(songLufs - lufs) < CLOSE_ENOUGH_LU || gainDb === last?.gainDb) return;
      const luPerDb = last ? clamp((lufs - last.lufs) / (gainDb - last.gainDb), 0.1, 1) : 1;
      second.makeUpDb = clamp(second.makeUpDb + (songLufs - lufs) / luPerDb, 0, MAX_MAKE_UP_DB);
      last = { gainDb, lufs };
      this.tellWorklet();
    }
  }
}

import { defaultState, NO_HARMONY } from '@musical-eq/core';
import type { AudioHost, Command, HostEvent } from '../messages';
import { Analysis } from './analysis';
import { Jobs } from './jobs';
import { Playback } from './playback';
import { SecondTrackAnalysis } from './second-track-analysis';

const ignore = (): void => undefined;

/** Starts the audio host in this page. */
export function startHost(onEvent: (event: HostEvent) => void): AudioHost {
  let closed = false;
  // Never from within `send`, so that the app sees the same order on both transports.
  const deliver = (event: HostEvent) => queueMicrotask(() => closed || onEvent(event));

  if (typeof AudioWorkletNode === 'undefined') {
    deliver({ type: 'unavailable' });
    return { send: ignore, close: () => void (closed = true) };
  }

  const edits = { state: defaultState(), harmony: NO_HARMONY };
  const playback = new Playback(emit);
  const analysis = new Analysis(playback, edits, emit);
  const second = new SecondTrackAnalysis(playback, emit);
  const jobs = new Jobs(playback, analysis, emit);
  const { threads, sampleRate } = playback;
  /** Holds back events until `ready`, which comes first. */
  let early: HostEvent[] | null = [];
  const announce = (...first: HostEvent[]) => {
    [...first, ...(early ?? [])].forEach(deliver);
    early = null;
  };
  threads.ready.then(
    () => announce({ type: 'ready', sampleRate }),
    () => announce(),
  );

  function emit(event: HostEvent): void {
    if (early) early.push(event);
    else deliver(event);
    if (event.type === 'frame') analysis.followMeters(event.meters);
    if (event.type === 'opened' || event.type === 'status') analysis.followInput();
    if (event.type === 'opened') second.followTrack();
    if (event.type === 'effect') second.followSong(event.effect?.outputLufs ?? null);
    if (event.type === 'status')
      jobs.cancel(event.status.input === 'live' ? 'detect' : 'detectLive');
  }

  function send(command: Command): void {
    if (closed) return;
    switch (command.type) {
      case 'state':
        edits.state = command.state;
        return analysis.passState(command);
      case 'harmony':
        edits.harmony = command.harmony;
        analysis.remeasure();
        return threads.tell(command);
      case 'resetLoudness':
      case 'listening':
      case 'seek':
      case 'loop':
        return threads.tell(command);
      case 'play':
        return playback.play();
      case 'pause':
        return playback.pause();
      case 'interrupt':
        return playback.interrupt();
      case 'lowLatency':
        return playback.wantLowLatency(command.enabled);
      case 'live':
        return command.enabled ? void playback.startLive() : playback.endLive();
      case 'monitor':
        return playback.monitor(command.enabled);
      case 'closeSidechain':
        jobs.cancel('sidechain');
        playback.closeSidechain();
        second.followTrack();
        return analysis.followInput();
      case 'mix':
        return second.setMix(command.mix);
      case 'open':
        return jobs.open(command);
      case 'detect':
        return jobs.detect(command);
      case 'export':
        return jobs.export(command, edits);
      case 'chunk':
      case 'chunkWritten':
        return jobs.find(command.id)?.answer(command);
      case 'cancel':
        return jobs.find(command.id)?.cancel();
    }
  }

  return {
    send,
    close() {
      closed = true;
      jobs.cancelAll();
      analysis.close();
      second.close();
      playback.close();
    },
  };
}

import {
  createAudioEngine,
  dbToGain,
  defaultState,
  gainToDb,
  type AudioEngine,
  type Levels,
  type PluginState,
} from '@musical-eq/core';
import { silentBlock } from '../track/track';
import { Fade } from './fade';
import { OutputLoudness } from './output-loudness';
import { PagedTrack } from './paged-track';
import { SecondTrackPlayer } from './second-track-player';
import { AudioTaps } from './audio-taps';
import { Transport } from './transport';
import { BLOCK_FRAMES, type WorkletCommand, type WorkletEvent } from './wire';

/** Frames go on for this long after the last sound, while meters and spectrum fall. */
const LINGER_SEC = 2;
const INAUDIBLE_DB = -90;

/** Resampling raises peaks. One that passes full scale for that reason alone reads as the file's. */
function withoutFalseClip(levels: Levels, filePeak: number): Levels {
  if (!levels.clipped || Math.fround(filePeak) > 1) return levels;
  const [left, right] = levels.peakDb.map((db) => Math.min(db, gainToDb(filePeak)));
  return { ...levels, peakDb: [left, right], clipped: false };
}

/** All that the audio thread does: source, engine, monitoring and frames. */
export class Player {
  private readonly engine: AudioEngine;
  private readonly transport: Transport;
  private readonly second: SecondTrackPlayer;
  private readonly taps: AudioTaps;
  private readonly loudness: OutputLoudness;
  private readonly outputFade: Fade;
  private readonly sidechainBlock = silentBlock(2, BLOCK_FRAMES);
  /** Applied before the next block, so that a burst of edits costs one filter design. */
  private nextState: PluginState | null = defaultState();
  /** The engine's time. It stays at the track's end, so the last chord rings out in its own key. */
  private harmonySec = 0;
  private inputGain = 1;
  private live = false;
  private monitoring = false;
  /** What the engine is fed now. It lags `live` by a fade. */
  private runsLive = false;
  private lingerFrames = 0;

  constructor(
    private readonly sampleRate: number,
    private readonly emit: (event: WorkletEvent) => void,
  ) {
    this.engine = createAudioEngine(sampleRate);
    this.transport = new Transport(sampleRate, () => emit({ type: 'ended' }));
    this.second = new SecondTrackPlayer(sampleRate, this.transport);
    this.taps = new AudioTaps(sampleRate);
    this.loudness = new OutputLoudness(sampleRate);
    this.outputFade = new Fade(sampleRate);
  }

  receive(command: WorkletCommand): void {
    const { transport } = this;
    this.loudness.notice(command, transport.positionSec);
    switch (command.type) {
      case 'state':
        this.nextState = command.state;
        this.inputGain = dbToGain(command.state.master.inputGainDb);
        return;
      case 'listening':
        return this.engine.setListening(command.listening);
      case 'harmony':
        return this.engine.setHarmony(command.harmony);
      case 'play':
        transport.playing = true;
        return;
      case 'pause':
        transport.playing = false;
        return;
      case 'seek':
        transport.seek(command.positionSec);
        return this.announceJump();
      case 'loop':
        return transport.setLoop(command.enabled, command.region ?? null);
      case 'track': {
        const track = new PagedTrack(command.frames, command.pages);
        if (command.role === 'sidechain') return this.second.load(track);
        transport.load(track);
        transport.seek(command.startSec);
        return this.announceJump();
      }
      case 'closeSidechain':
        return this.second.load(null);
      case 'mix':
        return this.second.setMix(command);
      case 'live':
        this.live = command.enabled;
        this.monitoring = false;
        return;
      case 'monitor':
        this.monitoring = command.enabled;
        return;
      case 'resetLoudness':
        return this.sendFrame();
      case 'halt':
        transport.halt();
        return this.goQuiet();
      case 'tap':
        return this.taps.connect(command.listener, command.port);
    }
  }

  /** `microphone` has two channels, or none. `output` has two. */
  process(microphone: Float32Array[], output: Float32Array[]): void {
    const { transport, engine, taps } = this;
    output[0].fill(0);
    output[1].fill(0);
    const wasQuiet = this.lingerFrames <= 0;
    if (transport.isSounding || this.live) this.linger();
    else if (wasQuiet) return;

    if (this.nextState) engine.setState(this.nextState);
    this.nextState = null;
    if (transport.playing) this.harmonySec = transport.positionSec;
    engine.seek(this.harmonySec);

    // The file and the microphone take turns, and only while the output is shut.
    const wantsLive = this.live && !transport.isSounding;
    if (wasQuiet || (wantsLive !== this.runsLive && this.outputFade.isShut))
      this.startAfresh(wantsLive);

    const sidechain = this.readSource(microphone, output);
    taps.record('before', output);
    engine.process(output, sidechain);
    taps.record('after', output);
    this.loudness.measure(output, this.runsLive);
    this.second.process(output, sidechain);
    this.outputFade.apply(output, wantsLive === this.runsLive && (!wantsLive || this.monitoring));

    if (taps.endBlock()) this.sendFrame();
    this.lingerFrames -= BLOCK_FRAMES;
    if (this.lingerFrames <= 0) this.goQuiet();
  }

  /** Fills `sound`, and returns the sidechain. */
  private readSource(microphone: Float32Array[], sound: Float32Array[]) {
    const { transport, sidechainBlock } = this;
    if (this.runsLive) {
      for (let channel = 0; channel < microphone.length; channel++)
        sound[channel].set(microphone[channel]);
      return undefined;
    }
    sidechainBlock[0].fill(0);
    sidechainBlock[1].fill(0);
    transport.read(sound, sidechainBlock);
    return transport.hasSidechain ? sidechainBlock : undefined;
  }

  /** Drops what still rings, and any glide toward edits that were made in silence. */
  private startAfresh(live: boolean): void {
    this.engine.reset();
    this.second.reset();
    this.runsLive = live;
    this.outputFade.jump(!live);
  }

  private linger(): void {
    this.lingerFrames = LINGER_SEC * this.sampleRate;
  }

  private announceJump(): void {
    this.harmonySec = this.transport.positionSec;
    this.sendFrame();
  }

  private sendFrame(): void {
    const meters = this.engine.readMeters();
    const filePeak = this.transport.takeFilePeak() * this.inputGain;
    if (filePeak > 0) meters.input = withoutFalseClip(meters.input, filePeak);
    if (this.lingerFrames > 0 && Math.max(...meters.output.peakDb) > INAUDIBLE_DB) this.linger();
    const { positionSec } = this.transport;
    this.emit({ type: 'frame', positionSec, meters, loudness: this.loudness.read() });
  }

  private goQuiet(): void {
    this.lingerFrames = 0;
    this.engine.reset();
    this.engine.readMeters();
    this.loudness.goQuiet();
    this.sendFrame();
    this.taps.send(null);
    this.emit({ type: 'quiet' });
  }
}

import { BLOCK_FRAMES, silentBlock, AudioTaps } from '@musical-eq/audio/parts';
import type { ParameterValues } from '@musical-eq/audio/plugin-messages';
import { createAudioEngine, defaultState, LoudnessMeter } from '@musical-eq/core';
import { AutomationLog, withParameters } from '../automation';
import type { ProcessorCommand, ProcessorEvent } from '../wire';
import { HeldChord } from './held-chord';

/** An input has no channels between its sources' notes, just as when nothing is connected. */
const SIDECHAIN_HOLD_SEC = 5;
const SILENCE = silentBlock(2, BLOCK_FRAMES);

/** All that one instance does on the audio thread. */
export class Effect {
  state = defaultState();
  private applied: unknown = null;
  private readonly engine = createAudioEngine(sampleRate);
  private readonly loudness = new LoudnessMeter(sampleRate);
  private readonly taps = new AudioTaps(sampleRate);
  private readonly automation = new AutomationLog();
  private unreported: Partial<ParameterValues> | null = null;
  private reportCount = 0;
  private sidechainFramesLeft = 0;
  private hasEditor = false;
  private hasSounded = false;
  private readonly held = new HeldChord();
  private chord: number[] = [];
  private hasNewMidi = false;
  private sidechain?: Float32Array[];

  constructor(private readonly emit: (event: ProcessorEvent) => void) {}

  receive(command: ProcessorCommand): void {
    switch (command.type) {
      case 'state':
        this.state = this.automation.update(command.state, command.seenSerial);
        return;
      case 'listening':
        return this.engine.setListening(command.listening);
      case 'resumeGain':
        this.applyState();
        return this.engine.resumeLiveGain(command.gainDb);
      case 'resetLoudness':
        return this.loudness.resetTotals();
      case 'tap':
        if (command.listener === 'spectrum') this.hasEditor = command.port !== null;
        return this.taps.connect(command.listener, command.port);
    }
  }

  automate(values: Partial<ParameterValues>): void {
    this.state = withParameters(this.state, values);
    this.automation.record(values, this.reportCount + 1);
    this.unreported = { ...this.unreported, ...values };
  }

  reportAutomation(): void {
    const values = this.unreported;
    this.unreported = null;
    if (values) this.emit({ type: 'automated', values, serial: ++this.reportCount });
  }

  reportGain(): void {
    this.emit({ type: 'gain', gainDb: this.engine.readLiveGainDb() });
  }

  /** Null ends every note. */
  receiveMidi(bytes: readonly number[] | null): void {
    if (bytes) this.held.receive(bytes);
    else this.held.clear();
    this.hasNewMidi = true;
  }

  /** Each input has two channels, or none. */
  startBlock([input, sidechain]: Float32Array[][], output: Float32Array[]): void {
    output.forEach((samples, channel) => samples.set(input[channel] ?? SILENCE[channel]));
    this.sidechain = this.holdSidechain(sidechain);
    this.taps.record('before', output);
    this.taps.recordSidechain(this.sidechain);
  }

  /** Processes the frames of the block that lie between two of the host's events. */
  process(output: Float32Array[], from: number, to: number): void {
    const cut = (samples: Float32Array) => samples.subarray(from, to);
    this.applyState();
    if (this.hasNewMidi) this.applyChord();
    if (to - from === BLOCK_FRAMES) this.engine.process(output, this.sidechain);
    else this.engine.process(output.map(cut), this.sidechain?.map(cut));
    this.hasSounded = true;
  }

  endBlock(output: Float32Array[]): void {
    const { engine, taps } = this;
    taps.record('after', output);
    this.loudness.process(output);
    if (!taps.endBlock()) return;
    this.reportAutomation();
    const meters = engine.readMeters();
    if (this.hasEditor)
      this.emit({ type: 'frame', positionSec: 0, meters, loudness: this.loudness.read() });
  }

  private applyState(): void {
    if (this.state === this.applied) return;
    this.engine.setState((this.applied = this.state));
    // Before the first block there is nothing to glide from.
    if (!this.hasSounded) this.engine.reset();
  }

  private applyChord(): void {
    const notes = this.held.chord;
    this.hasNewMidi = false;
    if (notes.join() === this.chord.join()) return;
    this.chord = notes;
    this.engine.setHarmony({ timeline: [], chords: [{ atSec: 0, notes }] });
    this.emit({ type: 'chord', notes });
  }

  private holdSidechain(channels: Float32Array[]): Float32Array[] | undefined {
    const wasConnected = this.sidechainFramesLeft > 0;
    if (channels.length > 0) this.sidechainFramesLeft = SIDECHAIN_HOLD_SEC * sampleRate;
    else this.sidechainFramesLeft -= BLOCK_FRAMES;
    const connected = this.sidechainFramesLeft > 0;
    if (connected !== wasConnected) this.emit({ type: 'sidechain', connected });
    if (!connected) return undefined;
    return channels.length > 0 ? channels : SILENCE;
  }
}

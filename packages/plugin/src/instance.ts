import { Analysis, Job, scriptUrl } from '@musical-eq/audio/parts';
import type { TapListener, WorkletCommand } from '@musical-eq/audio/parts';
import type { EditorCommand, PluginEvent } from '@musical-eq/audio/plugin-messages';
import { defaultState, NO_HARMONY, type PluginState } from '@musical-eq/core';
import { proxy, transfer } from 'comlink';
import { AutomationLog, withParameters } from './automation';
import type { ProcessorCommand, ProcessorEvent } from './wire';

/** An editor that opens later is told the last event of each of these types. */
const LASTING_EVENTS: PluginEvent['type'][] = ['analysed', 'effect', 'sidechain', 'chord'];

/** One instance, on the main thread. It owns the state, and an editor is only a view of it. */
export class Instance {
  state = defaultState();
  /** What the editor has asked to keep. See `EditorCommand`. */
  sides: unknown;
  /** As of the processor's last answer. */
  autoGainDb: number | null = null;
  readonly harmony = NO_HARMONY;
  private readonly automation = new AutomationLog();
  private automationSerial = 0;
  private readonly analysis: Analysis;
  private readonly lastEvents = new Map<PluginEvent['type'], PluginEvent>();
  private editor: { port: MessagePort; spectrum: Worker; loadsOnTheWay: number } | null = null;
  private detection: Job | null = null;

  constructor(
    private readonly processor: MessagePort,
    private readonly sampleRate: number,
    isOffline: boolean,
  ) {
    const source = { tracks: {}, isLive: true, sampleRate, threads: this };
    this.analysis = new Analysis(source, this, this.emit);
    // The analysis is only for the editor to draw.
    if (!isOffline) this.analysis.followInput();
  }

  load(state: PluginState, sides: unknown, gainDb?: number): void {
    this.sides = sides;
    this.takeState(state, this.automationSerial);
    if (gainDb !== undefined) this.tell({ type: 'resumeGain', gainDb });
    this.showState();
  }

  /** Shows the instance in an editor, in place of any other. Returns the way to end that. */
  openEditor(port: MessagePort): () => void {
    this.closeEditor();
    const { sampleRate } = this;
    const spectrum = new Worker(scriptUrl('stream'));
    const taps = this.openTap('spectrum');
    spectrum.onmessage = ({ data }) => this.emit({ type: 'spectrum', spectrum: data });
    spectrum.postMessage({ taps, sampleRate }, [taps]);
    port.onmessage = ({ data }) => this.onEditorCommand(data);
    this.editor = { port, spectrum, loadsOnTheWay: 0 };
    this.showState();
    this.emit({ type: 'ready', sampleRate });
    this.lastEvents.forEach(this.emit);
    return () => this.editor?.port === port && this.closeEditor();
  }

  onProcessorEvent(event: ProcessorEvent): void {
    if (event.type === 'gain') return void (this.autoGainDb = event.gainDb);
    if (event.type === 'frame') this.analysis.followMeters(event.meters);
    if (event.type === 'automated') {
      this.automationSerial = event.serial;
      this.automation.record(event.values, event.serial);
      this.state = withParameters(this.state, event.values);
      this.analysis.remeasure();
    }
    this.emit(event);
  }

  tell(command: WorkletCommand | ProcessorCommand, ...ports: MessagePort[]): void {
    this.processor.postMessage(command, ports);
  }

  openTap(listener: TapListener): MessagePort {
    const { port1, port2 } = new MessageChannel();
    this.tell({ type: 'tap', listener, port: port1 }, port1);
    return port2;
  }

  close(): void {
    this.closeEditor();
    this.analysis.close();
  }

  private readonly emit = (event: PluginEvent): void => {
    if (LASTING_EVENTS.includes(event.type)) this.lastEvents.set(event.type, event);
    this.editor?.port.postMessage(event);
  };

  private onEditorCommand(command: EditorCommand): void {
    const { editor } = this;
    if (!editor) return;
    switch (command.type) {
      case 'loaded':
        editor.loadsOnTheWay--;
        return;
      case 'state':
        // An edit of the state that the host has since replaced is dropped.
        if (editor.loadsOnTheWay === 0) this.takeState(command.state, command.seenSerial);
        return;
      case 'sides':
        if (editor.loadsOnTheWay === 0) this.sides = command.sides;
        return;
      case 'listening':
      case 'resetLoudness':
        return this.tell(command);
      case 'detect':
        return this.detect(command.id);
      case 'cancel':
        if (this.detection?.id === command.id) this.detection.cancel();
    }
  }

  private takeState(state: PluginState, seenSerial: number): void {
    this.state = this.automation.update(state, seenSerial);
    this.analysis.passState({ type: 'state', state, seenSerial });
  }

  private showState(): void {
    if (this.editor) this.editor.loadsOnTheWay++;
    this.emit({
      type: 'load',
      state: this.state,
      sides: this.sides,
      serial: this.automationSerial,
    });
  }

  private detect(id: number): void {
    this.detection?.cancel();
    const closeTap = () => this.tell({ type: 'tap', listener: 'key', port: null });
    const job = (this.detection = new Job(id, this.emit, closeTap));
    const taps = this.openTap('key');
    const report = proxy((fraction: number) => job.report(fraction));
    job.run(
      () => job.worker.detectInLiveInput(transfer(taps, [taps]), this.sampleRate, report),
      (detection) => ({ type: 'detected', id, detection }),
    );
  }

  /** Delta and held notes are no part of the state, so they end with the editor that set them. */
  private closeEditor(): void {
    if (!this.editor) return;
    this.detection?.cancel();
    this.editor.spectrum.terminate();
    this.editor.port.close();
    this.editor = null;
    this.tell({ type: 'tap', listener: 'spectrum', port: null });
    this.tell({
      type: 'listening',
      listening: { delta: false, heldNotes: null, meteredBand: null },
    });
  }
}

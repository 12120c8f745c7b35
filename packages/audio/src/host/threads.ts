import type { HostEvent, TrackRole } from '../messages';
import { framesAtRate } from '../track/resample';
import type { StreamCommand } from '../workers/stream';
import { PROCESSOR_NAME } from '../worklet/wire';
import type { TapListener, WorkletCommand, WorkletEvent } from '../worklet/wire';
import { scriptUrl } from './scripts';
import { portsOf, type SharedTrack } from './shared-track';

/** The two threads that make and watch the sound: the worklet, and the stream worker beside it. */
export class Threads {
  /** Live input connects here. */
  readonly input: AudioNode;
  readonly ready: Promise<AudioWorkletNode>;
  private readonly stream = new Worker(scriptUrl('stream'));

  constructor(
    private readonly context: AudioContext,
    onEvent: (event: WorkletEvent | Extract<HostEvent, { type: 'spectrum' | 'crashed' }>) => void,
  ) {
    const crash = ({ message }: { message: string }) =>
      onEvent({ type: 'crashed', detail: message });
    this.input = new GainNode(context, { channelCount: 2, channelCountMode: 'explicit' });
    this.ready = context.audioWorklet.addModule(scriptUrl('worklet')).then(() => {
      const node = new AudioWorkletNode(context, PROCESSOR_NAME, { outputChannelCount: [2] });
      node.port.onmessage = ({ data }) => onEvent(data);
      node.onprocessorerror = crash;
      this.input.connect(node).connect(context.destination);
      return node;
    });
    this.ready.catch(crash);
    this.stream.onmessage = ({ data }) => onEvent({ type: 'spectrum', spectrum: data });
    this.stream.onerror = crash;

    const taps = this.openTap('spectrum');
    this.tellStream({ type: 'spectrum', sampleRate: context.sampleRate, taps }, taps);
  }

  /** Commands keep their order, also those that are sent before the worklet has loaded. */
  tell(command: WorkletCommand, ...ports: MessagePort[]): void {
    this.ready.then(
      (node) => node.port.postMessage(command, ports),
      () => ports.forEach((port) => port.close()),
    );
  }

  openTap(listener: TapListener): MessagePort {
    const { port1, port2 } = new MessageChannel();
    this.tell({ type: 'tap', listener, port: port1 }, port1);
    return port2;
  }

  /** Each track gets a channel of its own, so no page of an earlier track can arrive late. */
  load(role: TrackRole, shared: SharedTrack): void {
    const track = shared.share();
    const { sampleRate } = this.context;
    const { port1, port2 } = new MessageChannel();
    this.tellStream(
      { type: 'track', role, sampleRate, track, pages: port1 },
      port1,
      ...portsOf(track),
    );
    this.tell(
      { type: 'track', role, frames: framesAtRate(track, sampleRate), pages: port2 },
      port2,
    );
  }

  closeSidechain(): void {
    this.tellStream({ type: 'closeSidechain' });
    this.tell({ type: 'closeSidechain' });
  }

  close(): void {
    this.stream.terminate();
  }

  private tellStream(command: StreamCommand, ...ports: MessagePort[]): void {
    this.stream.postMessage(command, ports);
  }
}

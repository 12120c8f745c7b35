import type { HostEvent, TrackRole } from '../messages';
import { framesAtRate } from '../track/resample';
import type { StreamCommand } from '../workers/stream';
import { PROCESSOR_NAME } from '../worklet/wire';
import type { TapListener, WorkletCommand, WorkletEvent } from '../worklet/wire';
import { scriptUrl } from './scripts';
import { portsOf, type SharedTrack } from './shared-track';

type ThreadEvent = WorkletEvent | Extract<HostEvent, { type: 'spectrum' | 'crashed' }>;

/** Every other command is a setting, which holds until the next of its type. */
const ACTIONS: WorkletCommand['type'][] = [
  'play',
  'pause',
  'seek',
  'halt',
  'resetLoudness',
  'track',
  'closeSidechain',
  'tap',
];

/** The two threads that make and watch the sound: the worklet, and the stream worker beside it. */
export class Threads {
  /** Live input connects here. */
  input!: AudioNode;
  ready!: Promise<AudioWorkletNode>;
  private readonly stream = new Worker(scriptUrl('stream'));
  /** In the order in which they were last sent. */
  private readonly settings = new Map<WorkletCommand['type'], WorkletCommand>();
  private readonly tapRelays = new Map<TapListener, MessagePort>();

  constructor(
    private context: AudioContext,
    private readonly onEvent: (event: ThreadEvent) => void,
  ) {
    this.stream.onmessage = ({ data }) => onEvent({ type: 'spectrum', spectrum: data });
    this.stream.onerror = this.crash;
    this.startWorklet();
  }

  /** Starts a worklet in another context, with all that the last one had. It is paused. */
  moveTo(
    context: AudioContext,
    tracks: Partial<Record<TrackRole, SharedTrack>>,
    positionSec: number,
  ): void {
    const settings = [...this.settings.values()];
    this.context = context;
    this.startWorklet();
    for (const [role, track] of Object.entries(tracks))
      this.load(role as TrackRole, track, positionSec);
    for (const setting of settings) this.tell(setting);
    this.tapRelays.forEach((relay, listener) => this.relayTap(listener, relay));
  }

  /** Commands keep their order, also those that are sent before the worklet has loaded. */
  tell(command: WorkletCommand, ...ports: MessagePort[]): void {
    this.remember(command);
    this.ready.then(
      (node) => node.port.postMessage(command, ports),
      () => ports.forEach((port) => port.close()),
    );
  }

  /** The sound is relayed by this page, so that the port outlasts a move to another context. */
  openTap(listener: TapListener): MessagePort {
    const { port1, port2 } = new MessageChannel();
    this.tapRelays.set(listener, port1);
    this.relayTap(listener, port1);
    return port2;
  }

  /** Each track gets a channel of its own, so no page of an earlier track can arrive late. */
  load(role: TrackRole, shared: SharedTrack, startSec = 0): void {
    const track = shared.share();
    const { sampleRate } = this.context;
    const { port1, port2 } = new MessageChannel();
    this.tellStream(
      { type: 'track', role, sampleRate, track, pages: port1 },
      port1,
      ...portsOf(track),
    );
    this.tell(
      {
        type: 'track',
        role,
        frames: framesAtRate(track, sampleRate),
        channels: track.channels,
        startSec,
        pages: port2,
      },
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

  private readonly crash = ({ message }: { message: string }) =>
    this.onEvent({ type: 'crashed', detail: message });

  private startWorklet(): void {
    const { context } = this;
    const input = new GainNode(context, { channelCount: 2, channelCountMode: 'explicit' });
    const isCurrent = () => context === this.context;
    this.input = input;
    this.ready = context.audioWorklet.addModule(scriptUrl('worklet')).then(() => {
      const node = new AudioWorkletNode(context, PROCESSOR_NAME, { outputChannelCount: [2] });
      node.port.onmessage = ({ data }) => isCurrent() && this.onEvent(data);
      node.onprocessorerror = this.crash;
      input.connect(node).connect(context.destination);
      return node;
    });
    this.ready.catch((error) => isCurrent() && this.crash(error));

    const taps = this.tapWorklet('spectrum');
    this.tellStream({ type: 'spectrum', sampleRate: context.sampleRate, taps }, taps);
  }

  private relayTap(listener: TapListener, relay: MessagePort): void {
    this.tapWorklet(listener).onmessage = ({ data }) => relay.postMessage(data);
  }

  private tapWorklet(listener: TapListener): MessagePort {
    const { port1, port2 } = new MessageChannel();
    this.tell({ type: 'tap', listener, port: port1 }, port1);
    return port2;
  }

  private remember(command: WorkletCommand): void {
    if (command.type === 'tap' && !command.port) this.tapRelays.delete(command.listener);
    if (ACTIONS.includes(command.type)) return;
    const last = this.settings.get(command.type);
    if (command.type === 'listening' && last?.type === 'listening')
      command = { ...command, listening: { ...last.listening, ...command.listening } };
    this.settings.delete(command.type);
    this.settings.set(command.type, command);
  }

  private tellStream(command: StreamCommand, ...ports: MessagePort[]): void {
    this.stream.postMessage(command, ports);
  }
}

import { readState, type PluginState } from '@musical-eq/core';
import type { WebAudioModule } from '@webaudiomodules/api';
import { WamNode } from '@webaudiomodules/sdk';
import { Instance } from './instance';

/** What a host saves. Each further field is there only once there is something to keep. */
type SavedState = PluginState & { autoGainDb?: number; sides?: unknown };

/** The first input is the sound, and the second the sidechain. */
export class EqualizerNode extends WamNode {
  readonly instance: Instance;

  constructor(module: WebAudioModule) {
    const context = module.audioContext;
    const isOffline = 'startRendering' in context;
    super(module, {
      numberOfInputs: 2,
      outputChannelCount: [2],
      channelCount: 2,
      channelCountMode: 'explicit',
      processorOptions: { isRunning: context.state === 'running' },
    });
    this.instance = new Instance(this.port, context.sampleRate, isOffline);
  }

  override async getState(): Promise<SavedState> {
    await this.hearFromProcessor();
    const { state, sides, autoGainDb } = this.instance;
    const hasGain = state.master.autoGain && autoGainDb !== null;
    return structuredClone({
      ...state,
      ...(hasGain && { autoGainDb }),
      ...(sides ? { sides } : {}),
    });
  }

  /** Rejects with "Not a valid EQ state" and its reason, and then changes nothing. */
  override async setState(value: unknown): Promise<void> {
    const { state, warnings } = readState(value);
    for (const warning of warnings) console.warn(`${DESCRIPTOR.name}: ${warning}`);
    await this.hearFromProcessor();
    const { sides, autoGainDb } = value as SavedState;
    this.instance.load(
      state,
      structuredClone(sides),
      Number.isFinite(autoGainDb) ? autoGainDb : undefined,
    );
    await this.hearFromProcessor();
  }

  override destroy(): void {
    this.instance.close();
    super.destroy();
  }

  override _onMessage(message: MessageEvent): void {
    if ('type' in message.data) this.instance.onProcessorEvent(message.data);
    else super._onMessage(message);
  }

  /** Once the processor answers, it has every earlier command and has reported all automation. */
  private async hearFromProcessor(): Promise<void> {
    await this.getCompensationDelay();
  }
}

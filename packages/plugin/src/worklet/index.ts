// Joins the effect to the SDK's processor, which queues the host's events and answers its requests.
import { clamp, warmUpSteps } from '@musical-eq/core';
import type { WamEvent, WamParameterData, WamParameterInfoMap } from '@webaudiomodules/api';
import type { getWamParameterInfo, WamProcessor } from '@webaudiomodules/sdk';
import { PARAMETERS, parametersOf } from '../automation';
import { Effect } from './effect';

declare const currentFrame: number;
declare const webAudioModules: {
  getModuleScope(moduleId: string): {
    WamProcessor: typeof WamProcessor;
    WamParameterInfo: ReturnType<typeof getWamParameterInfo>;
    isRegistered?: boolean;
  };
};

/** Leaves the audio thread time to catch up after each step. */
const FRAMES_PER_WARM_UP_STEP = 512;

const scope = webAudioModules.getModuleScope(DESCRIPTOR.identifier);
/** Compiled code belongs to the worklet's scope, so all instances share one warm-up. */
const warmUp = warmUpSteps(sampleRate);
let nextWarmUpFrame = 0;

class EqualizerProcessor extends scope.WamProcessor {
  private readonly effect: Effect;

  constructor(options: AudioWorkletNodeOptions) {
    super(options);
    this.effect = new Effect((event) => this.port.postMessage(event));
    // All at once only where that can't hold up sound.
    if (!options.processorOptions.isRunning) Array.from(warmUp);
  }

  override process(inputs: Float32Array[][], outputs: Float32Array[][]): boolean {
    this.effect.startBlock(inputs, outputs[0]);
    // This calls `_process` up to each event in the block, and then `_processEvent`.
    if (!super.process(inputs, outputs, {})) return false;
    this.effect.endBlock(outputs[0]);
    if (currentFrame >= nextWarmUpFrame) {
      nextWarmUpFrame = warmUp.next().done ? Infinity : currentFrame + FRAMES_PER_WARM_UP_STEP;
    }
    return true;
  }

  override async _onMessage(message: MessageEvent): Promise<void> {
    if ('type' in message.data) return this.effect.receive(message.data);
    // Before an answer, for `getState`, and after a change, for a context that is suspended.
    this.effect.reportAutomation();
    this.effect.reportGain();
    await super._onMessage(message);
    this.effect.reportAutomation();
  }

  override _generateWamParameterInfo(): WamParameterInfoMap {
    return Object.fromEntries(
      Object.entries(PARAMETERS).map(([id, info]) => [id, new scope.WamParameterInfo(id, info)]),
    );
  }

  override _getParameterValues(normalized: boolean, ids?: string[]) {
    for (const [id, value] of Object.entries(parametersOf(this.effect.state)))
      this._parameterState[id].value = value;
    return super._getParameterValues(normalized, ids);
  }

  /** The SDK passes on any value, and would interpolate it. The engine glides by itself. */
  override _setParameterValue({ id, value, normalized }: WamParameterData): void {
    if (!Object.hasOwn(PARAMETERS, id) || !Number.isFinite(value)) return;
    const info = this._parameterInfo[id];
    const legal = clamp(normalized ? info.denormalize(value) : value, info.minValue, info.maxValue);
    this.effect.automate({ [id]: info.discreteStep ? Math.round(legal) : legal });
  }

  override _processEvent(event: WamEvent): void {
    if (event.type === 'wam-automation') this._setParameterValue(event.data);
    if (event.type === 'wam-midi') this.effect.receiveMidi(event.data.bytes);
  }

  /** A host that stops drops the note-offs that it had scheduled. */
  override clearEvents(): void {
    super.clearEvents();
    this.effect.receiveMidi(null);
  }

  override _process(from: number, to: number, _: unknown, outputs: Float32Array[][]): void {
    this.effect.process(outputs[0], from, to);
  }
}

// A host may load the module from two addresses.
if (!scope.isRegistered) registerProcessor(DESCRIPTOR.identifier, EqualizerProcessor);
scope.isRegistered = true;

import { warmUpEngine } from '@musical-eq/core';
import { Player } from './player';
import { PROCESSOR_NAME, type WorkletCommand } from './wire';

class EqualizerProcessor extends AudioWorkletProcessor {
  private readonly player = new Player(sampleRate, (event) => this.port.postMessage(event));

  constructor() {
    super();
    warmUpEngine(sampleRate);
    this.port.onmessage = ({ data }: MessageEvent<WorkletCommand>) => this.player.receive(data);
  }

  process(inputs: Float32Array[][], outputs: Float32Array[][]): boolean {
    this.player.process(inputs[0], outputs[0]);
    return true;
  }
}

registerProcessor(PROCESSOR_NAME, EqualizerProcessor);

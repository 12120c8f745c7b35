import { LiveListener } from '@musical-eq/audio/parts';
import { autoGainDb, guessAutoGainDb, type PluginState, type SongAnalysis } from '@musical-eq/core';

/**
 * Auto gain for an offline render. That would outrun a worker by a different amount each time, but
 * it has no deadline, so the audio thread does the listening itself.
 */
export class BounceGain {
  private listener?: LiveListener;
  private analysis?: SongAnalysis;
  private measured?: PluginState;
  private gainDb = 0;

  /** Takes a block of the input, and gives the gain for it. */
  follow(block: Float32Array[], state: PluginState): number {
    if (!state.master.autoGain) return 0;
    const heard = (this.listener ??= new LiveListener(sampleRate)).push(block);
    const { measured } = this;
    // Automated gains may change in every block, and hardly matter here.
    if (!heard && measured?.bands === state.bands && measured.activeSlot === state.activeSlot)
      return this.gainDb;
    const analysis = (this.analysis = heard ?? this.analysis);
    this.measured = state;
    this.gainDb = analysis ? autoGainDb(state, analysis) : guessAutoGainDb(state, sampleRate);
    return this.gainDb;
  }
}

import type { PluginState } from '@musical-eq/core';

/**
 * The state that the engine should run. Both the app and the timeline set its slot; each switch by
 * the timeline gets a serial number, so that a state sent before the app heard of it can't undo it.
 */
export class SlotKeeper {
  private state: PluginState | null = null;
  private changed = false;
  private serial = 0;

  constructor(private readonly onSwitch: (slot: number, serial: number) => void) {}

  setState(state: PluginState, seenSerial: number): void {
    const current = this.state;
    const isStale = current && seenSerial < this.serial;
    this.state = isStale ? { ...state, activeSlot: current.activeSlot } : state;
    this.changed = true;
  }

  switchTo(slot: number | null): void {
    if (slot === null || !this.state || slot === this.state.activeSlot) return;
    this.state = { ...this.state, activeSlot: slot };
    this.changed = true;
    this.onSwitch(slot, ++this.serial);
  }

  /** The state, if it has changed since the last call. A burst of edits costs one filter design. */
  takeChange(): PluginState | null {
    if (!this.changed) return null;
    this.changed = false;
    return this.state;
  }
}

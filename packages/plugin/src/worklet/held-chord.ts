const STATUS = { noteOff: 0x80, noteOn: 0x90, control: 0xb0 };
const CONTROL = { sustain: 64, allSoundOff: 120, resetAll: 121, allNotesOff: 123 };

interface Note {
  channel: number;
  pitch: number;
  /** False while only the pedal holds it. */
  isDown: boolean;
}

/** The chord that MIDI notes hold, on any channel, by key or by sustain pedal. */
export class HeldChord {
  private notes: Note[] = [];
  private readonly sustained = new Set<number>();

  /** Pitch classes, from the lowest note up. */
  get chord(): number[] {
    const pitches = this.notes.map(({ pitch }) => pitch).sort((a, b) => a - b);
    return [...new Set(pitches.map((pitch) => pitch % 12))];
  }

  receive([status, number, value]: readonly number[]): void {
    if (!Number.isInteger(number) || number < 0 || number > 127) return;
    const [kind, channel] = [status & 0xf0, status & 0x0f];
    const onChannel = this.notes.filter((note) => note.channel === channel);
    if (kind === STATUS.noteOn || kind === STATUS.noteOff) {
      const isDown = kind === STATUS.noteOn && value > 0;
      const note = onChannel.find(({ pitch }) => pitch === number);
      if (note) note.isDown = isDown;
      else if (isDown) this.notes.push({ channel, pitch: number, isDown });
    } else if (kind === STATUS.control) {
      const endsAll = number === CONTROL.allSoundOff || number === CONTROL.allNotesOff;
      if (endsAll) for (const note of onChannel) note.isDown = false;
      if (number === CONTROL.sustain && value >= 64) this.sustained.add(channel);
      else if (Object.values(CONTROL).includes(number)) this.sustained.delete(channel);
    }
    this.notes = this.notes.filter((note) => note.isDown || this.sustained.has(note.channel));
  }

  clear(): void {
    this.notes = [];
    this.sustained.clear();
  }
}

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { HeldChord } from './held-chord';

const on = (pitch, channel = 0) => [0x90 + channel, pitch, 100];
const off = (pitch, channel = 0) => [0x80 + channel, pitch, 64];
const pedal = (value) => [0xb0, 64, value];

function chordAfter(messages) {
  const held = new HeldChord();
  for (const message of messages) held.receive(message);
  return held.chord;
}

it.each([
  ['the lowest note comes first', [on(67), on(64), on(57), on(69)], [9, 4, 7]],
  ['a doubled note outlasts its octave', [on(60), on(72), off(60)], [0]],
  ['each channel has its own notes', [on(60), on(60, 1), off(60)], [0]],
  ['velocity 0 ends a note', [on(60), [0x90, 60, 0]], []],
  ['the pedal holds notes', [on(60), pedal(127), off(60), off(62), on(64)], [0, 4]],
  ['lifting it keeps keys that are down', [pedal(127), on(60), off(60), on(64), pedal(0)], [4]],
  ['All Notes Off ends held notes too', [pedal(127), on(60), [0xb0, 123, 0]], []],
  ['other messages change nothing', [on(60), [0xe0, 0, 64], [0xb0, 1, 9], [0xf8], [], on(-1)], [0]],
])('%s', (_, messages, chord) => expect(chordAfter(messages)).toEqual(chord));

it('holds exactly the pitch classes whose last message was a note-on', () => {
  const strokes = fc.array(fc.tuple(fc.integer({ min: 48, max: 72 }), fc.boolean()), {
    size: 'medium',
  });
  fc.assert(
    fc.property(strokes, (all) => {
      const down = [...new Map(all)].flatMap(([pitch, isDown]) => (isDown ? pitch % 12 : []));
      const chord = chordAfter(all.map(([pitch, isDown]) => (isDown ? on : off)(pitch)));
      expect(new Set(chord)).toEqual(new Set(down));
    }),
  );
});

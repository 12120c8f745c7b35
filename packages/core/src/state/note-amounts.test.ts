import { expect, it } from 'vitest';
import { noteAmount } from '../music';
import { activeScale, defaultState, resetNoteAmounts, setKey, setNoteAmount, setRoot } from '.';

const G_SHARP = 8;
const aMinor = setKey(defaultState(), 9, 'minor');
const edited = setNoteAmount(aMinor, G_SHARP, 0);
const amounts = (state) =>
  Array.from({ length: 12 }, (_, note) => noteAmount(activeScale(state), note));

it('sets one note of the active slot, from 0 to 2', () => {
  expect(amounts(edited)).toEqual([1, 1, 1, 1, 1, 1, 1, 1, 0, 1, 1, 1]);
  expect(amounts(setNoteAmount(edited, 0, 7))[0]).toBe(2);
  expect(edited.scaleSlots[1]).toBe(aMinor.scaleSlots[1]);
});

it('returns the same state when nothing changes', () => {
  expect(setNoteAmount(aMinor, 3, 1)).toBe(aMinor);
  expect(setNoteAmount(edited, G_SHARP, 0)).toBe(edited);
  expect(setNoteAmount(edited, 3, NaN)).toBe(edited);
  expect(setKey(edited, 9, 'minor')).toBe(edited);
});

it('leaves no trace once every amount is 1 again', () => {
  expect(setNoteAmount(edited, G_SHARP, 1)).toStrictEqual(aMinor);
  expect(resetNoteAmounts(edited)).toStrictEqual(aMinor);
});

it('moves the amounts with the root', () => {
  expect(amounts(setRoot(edited, 2)).indexOf(0)).toBe(1);
  expect(amounts(setKey(edited, 2, 'dorian')).indexOf(0)).toBe(1);
});

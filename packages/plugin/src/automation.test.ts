import { defaultState } from '@musical-eq/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { AutomationLog, parametersOf, withParameters } from './automation';

const gainDb = fc.integer({ min: -24, max: 24 });
const parameters = {
  activeSlot: fc.nat(7),
  bypass: fc.nat(1),
  inputGainDb: gainDb,
  outputGainDb: gainDb,
};

it('a state keeps its own values, but for the automation that its sender had not seen', () => {
  const reports = fc.array(fc.record(parameters, { requiredKeys: [] }));
  fc.assert(
    fc.property(fc.record(parameters), reports, fc.nat(10), (edited, all, seen) => {
      const log = new AutomationLog();
      all.forEach((values, index) => log.record(values, index + 1));
      const state = log.update(withParameters(defaultState(), edited), seen);
      expect(parametersOf(state)).toEqual(Object.assign({}, edited, ...all.slice(seen)));
    }),
  );
});

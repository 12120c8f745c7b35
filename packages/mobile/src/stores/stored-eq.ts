import { readState, type PluginState } from '@musical-eq/core';
import i18next from 'i18next';
import * as v from 'valibot';
import { keepStored } from '../services/storage';
import { freshSide, useEqStore, type Snapshot } from './eq-store';

/** What survives a restart besides the state that is heard. Undo history doesn't. */
interface Comparison {
  side: 'A' | 'B';
  preset: Snapshot['preset'];
  otherState: PluginState | null;
  otherPreset: Snapshot['preset'];
}

/** A state that was not read just as it was stored counts as partly lost. */
export function readStoredState(json: unknown, lostPart: () => void): PluginState {
  const { state, warnings } = readState(json);
  if (warnings.length > 0) lostPart();
  return state;
}

function readComparison(json: unknown, lostPart: () => void): Comparison {
  const state = v.pipe(
    v.unknown(),
    v.transform((value) => readStoredState(value, lostPart)),
  );
  const preset = v.nullable(v.object({ id: v.string(), state }));
  const side = v.picklist(['A', 'B']);
  return v.parse(
    v.object({ side, preset, otherState: v.nullable(state), otherPreset: preset }),
    json,
  );
}

export const keepState = () =>
  keepStored({
    key: 'state',
    what: i18next.t('library:stored.state'),
    store: useEqStore,
    select: ({ state }) => state,
    read: readStoredState,
    apply: (state) => useEqStore.setState({ state }),
  });

export const keepComparison = () =>
  keepStored({
    key: 'comparison',
    what: i18next.t('library:stored.comparison'),
    store: useEqStore,
    select: ({ side, preset, other }): Comparison => ({
      side,
      preset,
      otherState: other?.state ?? null,
      otherPreset: other?.preset ?? null,
    }),
    read: readComparison,
    apply: ({ side, preset, otherState, otherPreset }) =>
      useEqStore.setState({
        side,
        preset,
        other: otherState && freshSide({ state: otherState, preset: otherPreset }),
      }),
  });

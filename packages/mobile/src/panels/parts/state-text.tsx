import type { PluginState } from '@musical-eq/core';
import type { ComponentProps } from 'react';
import { Label } from '../../components/label';
import { useEqStore } from '../../stores/eq-store';

interface StateTextProps extends ComponentProps<typeof Label> {
  of: (state: PluginState) => string;
}

/** Text made from the state. When it changes, nothing around it renders. */
export function StateText({ of, ...label }: StateTextProps) {
  return <Label {...label}>{useEqStore(({ state }) => of(state))}</Label>;
}

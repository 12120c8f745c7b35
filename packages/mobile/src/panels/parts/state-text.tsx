import type { PluginState } from '@musical-eq/core';
import { useSetterRef } from '../../components/direct/direct';
import { DirectText, type DirectTextProps } from '../../components/direct/direct-text';
import { useRedraw } from '../../hooks/use-redraw';
import { yielding } from '../../services/frame-throttle';
import { heardState, onHeardChange } from '../../stores/listening/heard-state';

interface StateTextProps extends Omit<DirectTextProps, 'ref'> {
  of: (state: PluginState) => string;
}

const onEdit = yielding(onHeardChange);

/** Text made from the state. When it changes, nothing around it renders. */
export function StateText({ of, ...label }: StateTextProps) {
  const text = useSetterRef<string>();
  useRedraw(onEdit, () => text.current?.(of(heardState())));
  return <DirectText ref={text} {...label} />;
}

import type { PluginState } from '@musical-eq/core';
import { useLive } from '../../components/live/live';
import { LiveText, type LiveTextProps } from '../../components/live/live-text';
import { useRedraw } from '../../hooks/use-redraw';
import { yielding } from '../../services/frame-throttle';
import { heardState, onHeardChange } from '../../stores/listening/heard-state';

interface StateTextProps extends Omit<LiveTextProps, 'ref'> {
  of: (state: PluginState) => string;
}

const onEdit = yielding(onHeardChange);

/** Text made from the state. When it changes, nothing around it renders. */
export function StateText({ of, ...label }: StateTextProps) {
  const text = useLive<string>();
  useRedraw(onEdit, () => text.current?.(of(heardState())));
  return <LiveText ref={text} {...label} />;
}

import { useImperativeHandle, useState, type ComponentProps } from 'react';
import { Label } from '../label';
import type { LiveProps } from './live';

export type LiveTextProps = Omit<ComponentProps<typeof Label>, 'ref' | 'children'> &
  LiveProps<string>;

/** Native text changes only by a render, so this one renders alone. */
export function LiveText({ ref, ...label }: LiveTextProps) {
  const [text, setText] = useState('');
  useImperativeHandle(ref, () => setText, []);
  return <Label {...label}>{text}</Label>;
}

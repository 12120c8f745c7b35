import { useImperativeHandle, useRef } from 'react';
import type { Text } from 'react-native';
import { Label } from '../label';
import type { LiveTextProps } from './live-text';

export function LiveText({ ref, box, style, ...label }: LiveTextProps) {
  const element = useRef<Text>(null);
  useImperativeHandle(ref, () => {
    const node = document.createTextNode('');
    (element.current as unknown as HTMLElement).replaceChildren(node);
    return (text: string) => {
      if (node.data !== text) node.data = text;
    };
  }, []);
  return <Label ref={element} style={[box, style]} {...label} />;
}

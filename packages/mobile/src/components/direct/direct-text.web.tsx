import { useContext, useImperativeHandle, useRef } from 'react';
import type { Text } from 'react-native';
import { BOXED_TEXT_GROWTH, Label, TextGrowth } from '../label';
import type { DirectTextProps } from './direct-text';

export function DirectText({ ref, box, style, ...label }: DirectTextProps) {
  const element = useRef<Text>(null);
  useImperativeHandle(ref, () => {
    const node = document.createTextNode('');
    (element.current as unknown as HTMLElement).replaceChildren(node);
    return (text: string) => {
      if (node.data !== text) node.data = text;
    };
  }, []);
  const growth = Math.min(useContext(TextGrowth), box ? BOXED_TEXT_GROWTH : Infinity);
  return (
    <TextGrowth value={growth}>
      <Label ref={element} style={[box, style]} {...label} />
    </TextGrowth>
  );
}

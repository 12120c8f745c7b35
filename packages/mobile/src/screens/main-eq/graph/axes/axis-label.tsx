import { memo } from 'react';
import { Label } from '../../../../components/label';
import type { Tone } from '../../../../theme/theme';

interface AxisLabelProps {
  x: number;
  y: number;
  /** Which part of the text lies at `x`. */
  align?: 'left' | 'center' | 'right';
  tone?: Tone;
  children: string;
}

const WIDTH = 48;
const SHIFT = { left: 0, center: WIDTH / 2, right: WIDTH };

export const AxisLabel = memo(function AxisLabel(props: AxisLabelProps) {
  const { x, y, align = 'center', tone = 'muted', children } = props;
  return (
    <Label
      size="axis"
      tone={tone}
      className="absolute"
      style={{
        width: WIDTH,
        textAlign: align,
        left: x - SHIFT[align],
        top: y,
      }}
    >
      {children}
    </Label>
  );
});

import { memo } from 'react';
import { Label, TextGrowth } from '../../../../components/label';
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

/** It keeps its size in large text, since the axes space their labels for that size. */
export const AxisLabel = memo(function AxisLabel(props: AxisLabelProps) {
  const { x, y, align = 'center', tone = 'muted', children } = props;
  return (
    <TextGrowth value={1}>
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
    </TextGrowth>
  );
});

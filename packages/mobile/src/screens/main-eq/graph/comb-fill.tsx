import { memo } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';
import { usePalette } from '../../../theme/theme';
import { units } from './layer';

export const COMB_FILL = 'url(#comb)';

interface CombFillProps {
  height: number;
  inKeyAbove: boolean;
}

/** Amber on the side of 0 dB where the notes of the key are, and grey on the other. */
export const CombFill = memo(function CombFill({ height, inKeyAbove }: CombFillProps) {
  const palette = usePalette();
  const towardKey = inKeyAbove ? -1 : 1;
  const zero = units(height / 2);
  return (
    <Defs>
      <LinearGradient
        id="comb"
        gradientUnits="userSpaceOnUse"
        x1={0}
        x2={0}
        y1={zero + towardKey}
        y2={zero - towardKey}
      >
        <Stop offset={0} stopColor={palette.key} stopOpacity={0.5} />
        <Stop offset={1} stopColor={palette.ink} stopOpacity={0.13} />
      </LinearGradient>
    </Defs>
  );
});

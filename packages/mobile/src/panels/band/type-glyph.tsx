import { isHarmonic, type BandType } from '@musical-eq/core';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../theme/theme';

const CURVES: Record<BandType, string> = {
  bell: 'M1 14C10 14 10 3 14 3S18 14 27 14',
  lowShelf: 'M1 4H7C14 4 14 14 21 14H27',
  highShelf: 'M1 14H7C14 14 14 4 21 4H27',
  lowCut: 'M3 16C7 7 9 5 15 5H27',
  highCut: 'M1 5H13C19 5 21 7 25 16',
  notch: 'M1 4H6C12 4 13 7 14 16C15 7 16 4 22 4H27',
  bandPass: 'M4 16C9 8 11 3 14 3S19 8 24 16',
  tilt: 'M1 15C10 15 18 3 27 3',
  magicLowShelf: 'M1 6C5 6 6 3 9 3C14 3 13 15 18 15C21 15 22 12 27 12',
  magicHighShelf: 'M1 13C4 13 6 15 9 15C15 15 17 4 27 3',
  harmonicBell: 'M1 14H2L4 11L6 14L9 6L11.5 14L14 2L16.5 14L19 6L22 14L24 11L26 14H27',
  harmonicShelfLow: 'M1 14L3.5 3L6 14L8.5 3L11 14L13.5 7L16 14L18.5 11L21 14H27',
  harmonicShelfHigh: 'M1 14H7L9.5 11L12 14L14.5 7L17 14L19.5 3L22 14L24.5 3L27 14',
  harmonicResonator: 'M1 12Q6 20 6 6Q6 16 10 16T14 2Q14 16 18 16T22 6Q22 20 27 12',
};

/** A sketch of the type's curve. The types that follow the key are drawn in its colour. */
export function TypeGlyph({ type, chosen }: { type: BandType; chosen?: boolean }) {
  const palette = usePalette();
  const tone = isHarmonic(type) ? 'key' : 'ink';
  return (
    <View aria-hidden>
      <Svg width={28} height={18} viewBox="0 0 28 18">
        <Path
          d={CURVES[type]}
          fill="none"
          stroke={palette[chosen ? 'on-chosen' : tone]}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

import { findBand, rangeDirection } from '@musical-eq/core';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useHeard } from '../../../../stores/listening/heard-state';
import { usePrimaryIndex } from '../../../../stores/view/selected-bands';
import { usePalette } from '../../../../theme/theme';
import { HandleSpot } from './handle-spot';

/** A triangle at the farthest that the selected band's dynamics may move it. */
export function RangeHandle() {
  const { fine, well } = usePalette();
  const index = usePrimaryIndex();
  const direction = useHeard((state) => {
    const dynamics = findBand(state, index)?.dynamics;
    return dynamics?.enabled ? rangeDirection(dynamics) : null;
  });
  if (index === null || direction === null) return null;
  return (
    <HandleSpot aria-hidden testID={`range-handle-${index}`} index={index} kind="range" selected>
      <View pointerEvents="none">
        <Svg width={20} height={16}>
          <Path d={direction > 0 ? 'M1 15H19L10 1Z' : 'M1 1H19L10 15Z'} fill={fine} stroke={well} />
        </Svg>
      </View>
    </HandleSpot>
  );
}

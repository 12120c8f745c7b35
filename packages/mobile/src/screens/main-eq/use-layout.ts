import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGraphStore } from '../../stores/graph-store';
import { useViewStore } from '../../stores/view-store';
import { planLayout } from './plan-layout';

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const zoomed = useGraphStore((graph) => graph.zoomLayout);
  const panelsOpen = useViewStore((view) => view.openPanels.length > 0);
  return useMemo(() => {
    const room = { width: width - left - right, height: height - top - bottom };
    return planLayout({ window: { width, height }, room, zoomed, panelsOpen });
  }, [width, height, top, right, bottom, left, zoomed, panelsOpen]);
}

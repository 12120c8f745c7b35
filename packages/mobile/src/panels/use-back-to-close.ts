import { useFocusEffect } from '@react-navigation/native';
import { BackHandler, Platform } from 'react-native';
import { closePanel, showTools, useViewStore } from '../stores/view/view-store';

function listenForBack() {
  if (Platform.OS !== 'android') return;
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    const { toolsOpen, openPanels } = useViewStore.getState();
    const newest = openPanels.at(-1);
    if (toolsOpen) showTools(false);
    else if (newest) closePanel(newest);
    return toolsOpen || newest !== undefined;
  });
  return () => listener.remove();
}

/** Android's back closes Tools or the newest panel, unless another screen is in front. */
export const useBackToClose = () => useFocusEffect(listenForBack);

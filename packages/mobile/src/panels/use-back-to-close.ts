import { useFocusEffect } from '@react-navigation/native';
import { BackHandler, Platform } from 'react-native';
import { closePanel, useViewStore } from '../stores/view-store';

function listenForBack() {
  if (Platform.OS !== 'android') return;
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    const newest = useViewStore.getState().openPanels.at(-1);
    if (newest) closePanel(newest);
    return newest !== undefined;
  });
  return () => listener.remove();
}

/** Android's back closes the newest panel, unless another screen is in front. */
export const useBackToClose = () => useFocusEffect(listenForBack);

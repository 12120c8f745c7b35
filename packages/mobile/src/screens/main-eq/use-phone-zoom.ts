import { closeSpan, isZoomed, viewAround } from '@musical-eq/core';
import { useEffect } from 'react';
import { Dimensions } from 'react-native';
import { useGraphStore } from '../../stores/view/graph-store';
import { useSettingsStore } from '../../stores/settings/settings-store';
import { closeView, setViewport } from '../../stores/view/zoom-actions';
import { isPhone } from '../../theme/device';

/** Starts a phone zoomed if the settings say so, and keeps zoomed keys wide enough in a new width. */
export function usePhoneZoom() {
  useEffect(
    () =>
      useGraphStore.subscribe(({ width, viewport }, before) => {
        if (width === before.width) return;
        if (before.width === 0) {
          const { phoneZoomDefault } = useSettingsStore.getState();
          if (phoneZoomDefault && isPhone(Dimensions.get('window'))) setViewport(closeView());
        } else if (isZoomed(viewport) && viewport.span === closeSpan(before.width)) {
          setViewport(viewAround(viewport.start + viewport.span / 2, 0.5, closeSpan(width)));
        }
      }),
    [],
  );
}

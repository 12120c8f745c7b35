import { describePitch, heightDb, LIMITS, type Band, type Scale } from '@musical-eq/core';
import i18next from 'i18next';
import { Platform, type ViewProps } from 'react-native';
import { deleteBand } from '../../../../stores/eq/band-actions';
import { useGraphStore } from '../../../../stores/view/graph-store';
import { openPanel } from '../../../../stores/view/view-store';
import { pitchText, roleText, valueTexts } from './band-text';
import { focusBand, nudgeBand, revealBand, toggleBandSelected } from './nudge-band';

const nudge = (name: Parameters<typeof nudgeBand>[1]) => (index: number) => nudgeBand(index, name);

const isSelecting = () => useGraphStore.getState().selecting;

const ACTIONS = {
  increment: nudge('up'),
  decrement: nudge('down'),
  higher: nudge('higher'),
  lower: nudge('lower'),
  wider: nudge('wider'),
  narrower: nudge('narrower'),
  toggleSelected: toggleBandSelected,
  remove: deleteBand,
  activate(index: number) {
    if (isSelecting()) return toggleBandSelected(index);
    focusBand(index);
    openPanel('band');
  },
};
type ActionName = keyof typeof ACTIONS;

let focusedIndex = 0;

/** With the Select tool on, Tab passes nodes without changing the selection. */
function focusNode(index: number) {
  focusedIndex = index;
  (isSelecting() ? revealBand : focusBand)(index);
}

export const activateFocusedNode = () => ACTIONS.activate(focusedIndex);

let actionList: ViewProps['accessibilityActions'];

/**
 * Makes a node a slider that says its type, note, frequency and gain. `groupSize` is the number of
 * selected bands if it is one of them, and else 0. Keys are in use-desktop-input.
 */
export function nodeAccess(band: Band, scale: Scale, groupSize: number): ViewProps {
  const { t } = i18next;
  const pitch = describePitch(band.freqHz, scale);
  const spoken = {
    'aria-label': t('graph:node', { number: band.index + 1, type: t(`bandTypes.${band.type}`) }),
    'aria-valuetext': [
      pitchText(pitch),
      roleText(pitch),
      ...valueTexts(band, 'node'),
      ...(groupSize > 1 ? [t('gestures:inGroup', { count: groupSize })] : []),
    ].join(', '),
  };
  if (Platform.OS === 'web') {
    return {
      ...spoken,
      role: 'slider',
      tabIndex: 0,
      'aria-valuemin': LIMITS.gainDb.min,
      'aria-valuemax': LIMITS.gainDb.max,
      'aria-valuenow': heightDb(band),
      onFocus: () => focusNode(band.index),
    };
  }
  actionList ??= (Object.keys(ACTIONS) as ActionName[]).map((name) => ({
    name,
    label: t(`gestures:actions.${name}`),
  }));
  return {
    ...spoken,
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: actionList,
    onAccessibilityAction: ({ nativeEvent }) =>
      ACTIONS[nativeEvent.actionName as ActionName](band.index),
    onAccessibilityTap: () => ACTIONS.activate(band.index),
  };
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogCard } from '../../../components/dialog-card';
import { MenuItem } from '../../../components/menu-item';
import { usePlayerParts } from '../../../components/player-parts';
import type { IconName } from '../../../components/icon';
import { createBand, deleteBands, duplicateBands } from '../../../stores/eq/band-actions';
import { useHeard } from '../../../stores/listening/heard-state';
import { redo, useHasStep } from '../../../stores/history/history';
import { openPanel } from '../../../stores/view/view-store';
import { useSelectedIndices } from '../../../stores/view/selected-bands';
import { arePlayable } from '@musical-eq/core';
import { shows, type Layout } from '../plan-layout';
import { BarButton } from './bar-button';
import { copySide, useSides } from './compare-buttons';
import { GestureGuide } from './gesture-guide';

function useOpenExport() {
  const navigation = useNavigation();
  return () => navigation.navigate('Player', { exportFirst: true });
}

export function ExportButton() {
  const { t } = useTranslation('bars');
  return <BarButton icon="share" label={t('export')} onPress={useOpenExport()} />;
}

export function SettingsButton() {
  const { t } = useTranslation('bars');
  const navigation = useNavigation();
  return (
    <BarButton
      icon="settings"
      label={t('settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

/** The menu and the guide share one dialog: iOS can't present a modal while it dismisses another. */
export function MoreButton({ layout }: { layout: Layout }) {
  const { t } = useTranslation('bars');
  const [page, setPage] = useState<'menu' | 'guide' | null>(null);
  const close = () => setPage(null);
  return (
    <>
      <BarButton icon="more-horizontal" label={t('more')} onPress={() => setPage('menu')} />
      {page && (
        <DialogCard title={t(page === 'menu' ? 'more' : 'guide')} onClose={close}>
          {page === 'menu' ? (
            <MoreMenu layout={layout} onGuide={() => setPage('guide')} onClose={close} />
          ) : (
            <GestureGuide />
          )}
        </DialogCard>
      )}
    </>
  );
}

interface MoreMenuProps {
  layout: Layout;
  onGuide: () => void;
  onClose: () => void;
}

/** Whatever the layout has no room for, so that every function exists at every size. */
function MoreMenu({ layout, onGuide, onClose }: MoreMenuProps) {
  const { t } = useTranslation(['bars', 'panels']);
  const navigation = useNavigation();
  const openExport = useOpenExport();
  const { SecondTrackMenuItems } = usePlayerParts();
  const sides = useSides();
  const selected = useSelectedIndices();
  const canRedo = useHasStep('future');
  const bands = useHeard((state) => state.bands);

  const entry = (icon: IconName, label: string, action: () => void, disabled = false) => (
    <MenuItem
      icon={icon}
      label={label}
      disabled={disabled}
      onPress={() => {
        onClose();
        action();
      }}
    />
  );

  return (
    <>
      {!shows(layout, 'redo') && entry('corner-up-right', t('redo'), redo, !canRedo)}
      {entry('plus', t('panels:band.add'), () => createBand())}
      {selected.length > 0 &&
        entry('layers', t('duplicate', { count: selected.length }), () => duplicateBands(selected))}
      {bands.length > 0 &&
        entry('trash-2', t('deleteAll'), () => deleteBands(bands.map(({ index }) => index)))}
      {!shows(layout, 'copy') && entry('copy', t('copy', sides), () => copySide(sides))}
      {arePlayable(bands) &&
        !shows(layout, 'keyboard') &&
        entry('music', t('panels.keyboard'), () => openPanel('keyboard'))}
      {SecondTrackMenuItems && <SecondTrackMenuItems onClose={onClose} />}
      {layout.transport && entry('disc', t('player'), () => navigation.navigate('Player'))}
      {layout.transport && !shows(layout, 'export') && entry('share', t('export'), openExport)}
      <MenuItem icon="help-circle" label={t('guide')} onPress={onGuide} />
      {!shows(layout, 'settings') &&
        entry('settings', t('settings'), () => navigation.navigate('Settings'))}
    </>
  );
}

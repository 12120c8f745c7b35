import { useTranslation } from 'react-i18next';
import { useGraphStore } from '../../../stores/view/graph-store';
import { togglePanel, useViewStore } from '../../../stores/view/view-store';
import { toggleZoom } from '../../../stores/view/zoom-actions';
import { BarButton } from './bar-button';

const PANEL_ICONS = { keyboard: 'music', band: 'activity', master: 'sliders' } as const;

export function PanelButton({ name }: { name: keyof typeof PANEL_ICONS }) {
  const { t } = useTranslation('bars');
  const isOpen = useViewStore((view) => view.openPanels.includes(name));
  return (
    <BarButton
      icon={PANEL_ICONS[name]}
      label={t(`panels.${name}`)}
      on={isOpen}
      onPress={() => togglePanel(name)}
    />
  );
}

export function ZoomButton() {
  const { t } = useTranslation('bars');
  const zoomed = useGraphStore((graph) => graph.zoomLayout);
  return (
    <BarButton
      icon={zoomed ? 'zoom-out' : 'zoom-in'}
      label={t('zoom')}
      on={zoomed}
      onPress={() => toggleZoom()}
    />
  );
}

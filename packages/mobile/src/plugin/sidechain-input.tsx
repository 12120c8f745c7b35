import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Label } from '../components/label';
import { NoSidechain } from '../panels/parts/no-sidechain';
import { pluginLink } from './plugin-link';

/** What a band that is set to Sidechain listens to: the plugin's second input. */
export function SidechainInput() {
  const { t } = useTranslation('player');
  const connected = useStore(pluginLink, ({ hasSidechain }) => hasSidechain);
  return connected ? <Label>{t('sidechain.fromHost')}</Label> : <NoSidechain />;
}

import { useTranslation } from 'react-i18next';
import { Card } from '../../components/card';
import { ToggleRow } from '../../components/toggle-row';
import {
  changeSettings,
  GRAPH_RANGES_DB,
  METER_RELEASES,
  THEMES,
  useSettingsStore,
} from '../../stores/settings/settings-store';
import { SettingChoice } from './setting-row';

export function DisplayCard() {
  const { t } = useTranslation('library', { keyPrefix: 'settings' });
  const settings = useSettingsStore();
  return (
    <Card className="gap-1">
      <SettingChoice
        label={t('theme')}
        options={THEMES}
        value={settings.theme}
        nameOf={(theme) => t(`themes.${theme}`)}
        onChange={(theme) => changeSettings({ theme })}
      />
      <SettingChoice
        label={t('graphRange')}
        options={GRAPH_RANGES_DB}
        value={settings.graphRangeDb}
        nameOf={(db) => t('rangeDb', { db })}
        onChange={(graphRangeDb) => changeSettings({ graphRangeDb })}
      />
      <SettingChoice
        label={t('meterRelease')}
        options={METER_RELEASES}
        value={settings.meterRelease}
        nameOf={(release) => t(`releases.${release}`)}
        onChange={(meterRelease) => changeSettings({ meterRelease })}
      />
      <ToggleRow
        label={t('phoneZoom')}
        value={settings.phoneZoomDefault}
        onChange={(phoneZoomDefault) => changeSettings({ phoneZoomDefault })}
      />
    </Card>
  );
}

import { updateLimiter, updateMaster } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { Label } from '../../components/label';
import { SectionTitle } from '../../components/section-title';
import { ToggleRow } from '../../components/toggle-row';
import { editEq } from '../../stores/eq/eq-actions';
import { useHeard } from '../../stores/listening/heard-state';
import { ValueRow } from '../parts/value-row';
import { LimitingRow } from './limiting-row';
import { LoudnessRow } from './loudness-row';
import { Meters } from './meters';

export function MasterPanel() {
  const { t } = useTranslation('panels');
  const bassMono = useHeard((state) => state.master.bassMono);
  return (
    <>
      <Meters />
      <LoudnessRow />
      <MasterRow field="inputGainDb" />
      <MasterRow field="outputGainDb" />
      <SectionTitle>{t('master.limiters')}</SectionTitle>
      <LimiterRows which="inLimiter" />
      <LimiterRows which="outLimiter" />
      <SectionTitle>{t('master.stereo')}</SectionTitle>
      <MasterRow field="widthPct" />
      <ToggleRow
        label={t('master.bassMono')}
        value={bassMono}
        onChange={(on) => editEq((state) => updateMaster(state, { bassMono: on }))}
      />
      {bassMono && <MasterRow field="bassMonoHz" />}
    </>
  );
}

type MasterField = 'inputGainDb' | 'outputGainDb' | 'widthPct' | 'bassMonoHz';

function MasterRow({ field }: { field: MasterField }) {
  return (
    <ValueRow
      field={field}
      read={(state) => state.master[field]}
      write={(state, value) => updateMaster(state, { [field]: value })}
    />
  );
}

function LimiterRows({ which }: { which: 'inLimiter' | 'outLimiter' }) {
  const { t } = useTranslation('panels');
  const enabled = useHeard((state) => state.master[which].enabled);
  return (
    <>
      <ToggleRow
        label={t(`master.${which}.title`)}
        value={enabled}
        onChange={(on) => editEq((state) => updateLimiter(state, which, { enabled: on }))}
      />
      {enabled && <LimitingRow stage={which === 'inLimiter' ? 'input' : 'output'} />}
      {enabled && (
        <ValueRow
          field="ceilingDb"
          label={t(`master.${which}.ceiling`)}
          read={(state) => state.master[which].ceilingDb}
          write={(state, ceilingDb) => updateLimiter(state, which, { ceilingDb })}
        />
      )}
      {enabled && which === 'outLimiter' && (
        <Label size="caption" tone="muted" className="pb-1">
          {t('ceilingNote', { ns: 'meters' })}
        </Label>
      )}
    </>
  );
}

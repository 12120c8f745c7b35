import { useTranslation } from 'react-i18next';
import { redo, undo, useHasStep } from '../../../stores/history/history';
import { BarButton } from './bar-button';

export function UndoButton() {
  const { t } = useTranslation('bars');
  const canUndo = useHasStep('past');
  return <BarButton icon="corner-up-left" label={t('undo')} disabled={!canUndo} onPress={undo} />;
}

export function RedoButton() {
  const { t } = useTranslation('bars');
  const canRedo = useHasStep('future');
  return <BarButton icon="corner-up-right" label={t('redo')} disabled={!canRedo} onPress={redo} />;
}

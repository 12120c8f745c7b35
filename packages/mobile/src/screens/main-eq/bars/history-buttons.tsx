import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/icon-button';
import { redo, undo, useHasStep } from '../../../stores/history/history';

export function UndoButton() {
  const { t } = useTranslation('bars');
  const canUndo = useHasStep('past');
  return <IconButton icon="corner-up-left" label={t('undo')} disabled={!canUndo} onPress={undo} />;
}

export function RedoButton() {
  const { t } = useTranslation('bars');
  const canRedo = useHasStep('future');
  return <IconButton icon="corner-up-right" label={t('redo')} disabled={!canRedo} onPress={redo} />;
}

import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/icon-button';
import { Label } from '../../../components/label';
import { Tappable } from '../../../components/tappable';
import { copyToOtherSide, switchSide } from '../../../stores/eq-actions';
import { otherSideName, useEqStore } from '../../../stores/eq-store';
import { redo, undo, useHasStep } from '../../../stores/history';
import { changeListening, useListeningStore } from '../../../stores/listening-store';
import { notify } from '../../../stores/notice-store';

export function useSides() {
  const from = useEqStore((store) => store.side);
  return { from, to: otherSideName(from) };
}

export function copySide(sides: ReturnType<typeof useSides>) {
  copyToOtherSide();
  notify(i18next.t('graph:copied', sides));
}

export function HistoryButtons() {
  const { t } = useTranslation('graph');
  const canUndo = useHasStep('past');
  const canRedo = useHasStep('future');
  return (
    <>
      <IconButton icon="corner-up-left" label={t('undo')} disabled={!canUndo} onPress={undo} />
      <IconButton icon="corner-up-right" label={t('redo')} disabled={!canRedo} onPress={redo} />
    </>
  );
}

export function CompareButton() {
  const { t } = useTranslation('graph');
  const sides = useSides();
  const letter = (side: string) => (
    <Label
      size="title"
      tone={side === sides.from ? 'ink' : 'muted'}
      className={side === sides.from ? 'underline' : 'no-underline'}
    >
      {side}
    </Label>
  );
  return (
    <Tappable
      aria-label={t('compare', sides)}
      className="items-center justify-center"
      onPress={switchSide}
    >
      <Label size="title" tone="muted">
        {letter('A')}/{letter('B')}
      </Label>
    </Tappable>
  );
}

export function CopyButton() {
  const { t } = useTranslation('graph');
  const sides = useSides();
  return <IconButton icon="copy" label={t('copy', sides)} onPress={() => copySide(sides)} />;
}

export function BypassButton() {
  const { t } = useTranslation('graph');
  const bypass = useListeningStore((listening) => listening.bypass);
  return (
    <IconButton
      icon="power"
      label={t('bypass')}
      on={bypass}
      onPress={() => changeListening({ bypass: !bypass })}
    />
  );
}

import { formatDb, formatSigned, updateMaster } from '@musical-eq/core';
import i18next from 'i18next';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../../components/label';
import { useSetterRef } from '../../../components/direct/direct';
import { DirectText } from '../../../components/direct/direct-text';
import { useMomentary } from '../../../components/use-momentary';
import { useRedraw } from '../../../hooks/use-redraw';
import { yielding } from '../../../services/frame-throttle';
import { useAnalysisStore } from '../../../stores/analysis/analysis-store';
import { copyToOtherSide, editEq, switchSide } from '../../../stores/eq/eq-actions';
import { otherSideName, useEqStore } from '../../../stores/eq/eq-store';
import { useHeard } from '../../../stores/listening/heard-state';
import { changeListening, useListeningStore } from '../../../stores/listening/listening-store';
import { notify } from '../../../stores/view/notice-store';
import { useDragging } from '../graph/use-plot';
import { BarButton, ButtonWidth } from './bar-button';

export function useSides() {
  const from = useEqStore((store) => store.side);
  return { from, to: otherSideName(from) };
}

export function copySide(sides: ReturnType<typeof useSides>) {
  copyToOtherSide();
  notify(i18next.t('bars:copied', sides));
}

export function CompareButton() {
  const { t } = useTranslation('bars');
  const sides = useSides();
  const letter = (side: string) => (
    <View
      className={`flex-1 items-center justify-center rounded-full ${side === sides.from ? 'bg-chosen' : 'bg-transparent'}`}
    >
      <Label size="pill" tone={side === sides.from ? 'on-chosen' : 'muted'}>
        {side}
      </Label>
    </View>
  );
  return (
    <BarButton
      label={t('compareShort')}
      aria-label={t('compare', sides)}
      status={
        <View aria-hidden className="h-[18px] w-[38px] flex-row rounded-full bg-raised">
          {letter('A')}
          {letter('B')}
        </View>
      }
      onPress={switchSide}
    />
  );
}

export function CopyButton() {
  const { t } = useTranslation('bars');
  const sides = useSides();
  return (
    <BarButton
      icon="copy"
      label={t('copyShort', sides)}
      aria-label={t('copy', sides)}
      onPress={() => copySide(sides)}
    />
  );
}

const onEffect = yielding(useAnalysisStore.subscribe);
const LINE = { width: '100%', textAlign: 'center' } as const;

/** It follows a drag, so it is drawn with no render. A dash means that nothing is measured yet. */
function AutoGainOffset() {
  const text = useSetterRef<string>();
  useRedraw(onEffect, () => {
    const db = useAnalysisStore.getState().effect?.autoGainDb;
    text.current?.(db === undefined ? '–' : formatSigned(db, 1));
  });
  return <DirectText ref={text} testID="auto-gain" size="number" tone="fine" box={LINE} />;
}

/** The offset for a screen reader, which leaves out the steps of a drag. */
function useSpokenOffset(on: boolean) {
  const silent = useDragging() || !on;
  return useAnalysisStore(({ effect }) =>
    silent || !effect ? undefined : formatDb(effect.autoGainDb),
  );
}

/** The width from which the button shows its whole name. */
const FITS_AUTO_GAIN = 62;

export function AutoGainButton() {
  const { t } = useTranslation('bars');
  const on = useHeard(({ master }) => master.autoGain === true);
  const offset = useSpokenOffset(on);
  return (
    <BarButton
      icon="volume-2"
      status={on && <AutoGainOffset />}
      label={t(useContext(ButtonWidth) >= FITS_AUTO_GAIN ? 'autoGain' : 'auto')}
      aria-label={t('autoGain')}
      accessibilityHint={offset}
      on={on}
      onPress={() => editEq((eq) => updateMaster(eq, { autoGain: !on }))}
    />
  );
}

/** A way of listening: a tap switches it, and a hold switches it until the finger lifts. */
function ListeningButton({ way, icon }: { way: 'bypass' | 'delta'; icon: 'power' | 'triangle' }) {
  const { t } = useTranslation('bars');
  const on = useListeningStore((listening) => listening[way]);
  const press = useMomentary(on, (next, isHeld) =>
    changeListening(way === 'bypass' ? { bypass: next, isBypassHeld: isHeld } : { delta: next }),
  );
  // A browser would cancel a hold that wanders, in order to scroll.
  return <BarButton icon={icon} label={t(way)} className="web:![touch-action:none]" {...press} />;
}

export const BypassButton = () => <ListeningButton way="bypass" icon="power" />;

export const DeltaButton = () => <ListeningButton way="delta" icon="triangle" />;

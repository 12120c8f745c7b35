import { baseScaleType, pitchClassName, scaleTypeOf, wheelCode } from '@musical-eq/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label, TextGrowth } from '../../components/label';
import { Tappable } from '../../components/tappable';
import { keyName } from '../../locales/key-name';
import { useScale } from '../../stores/listening/heard-state';
import { togglePanel, useViewStore } from '../../stores/view/view-store';
import { useKeyStatus } from './use-heard-key';

/** A generous width for a character of the name, and the room that the outline takes. */
const CHARACTER_WIDTH = 7.5;
const PADDING = 16;

/** The key, its code on the DJ's wheel and how far to trust it. It opens Key & Scale. */
export function KeyChip() {
  const { t } = useTranslation('analysis');
  const scale = useScale();
  const status = useKeyStatus();
  const isOpen = useViewStore((view) => view.openPanels.includes('key'));
  const [width, setWidth] = useState(Infinity);

  const isKnown = status === 'detected' || status === 'chosen';
  const code = isKnown || status === 'unsure' ? wheelCode(scale) : null;
  const statusText = [code, t(`chip.${status}`)].filter(Boolean).join(' · ');
  const fullName = keyName(scale);
  const shortName = t(scaleTypeOf(scale) ? 'chip.short' : 'chip.shortEdited', {
    root: pitchClassName(scale.root, scale),
    scale: t(`shortScales.${baseScaleType(scale)}`),
  });
  const name = fullName.length * CHARACTER_WIDTH + PADDING <= width ? fullName : shortName;
  const outline = isKnown ? 'border-key' : 'border-dashed border-muted';
  const tone = isKnown ? 'key' : 'ink';

  return (
    <Tappable
      testID="key-chip"
      aria-label={t('chip.label', { name: fullName, status: statusText })}
      on={isOpen}
      className="grow justify-center"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
      onPress={() => togglePanel('key')}
    >
      <View
        className={`h-[38px] items-center justify-center rounded-full border px-1.5 ${isOpen ? 'border-chosen bg-chosen' : outline}`}
      >
        <TextGrowth value={1}>
          <Label size="value" tone={isOpen ? 'on-chosen' : tone} numberOfLines={1}>
            {status === 'unsure' ? t('chip.guess', { name }) : name}
          </Label>
          <Label size="axis" tone={isOpen ? 'on-chosen' : 'muted'} numberOfLines={1}>
            {statusText}
          </Label>
        </TextGrowth>
      </View>
    </Tappable>
  );
}

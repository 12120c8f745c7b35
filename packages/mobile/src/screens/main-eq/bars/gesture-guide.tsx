import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Label } from '../../../components/label';
import { SectionTitle } from '../../../components/section-title';
import { columnsForText } from '../../../theme/text-scale';

const TOUCH_SECTIONS = ['bands', 'keys', 'chords', 'several', 'view'] as const;
const SECTIONS = Platform.OS === 'web' ? ([...TOUCH_SECTIONS, 'desktop'] as const) : TOUCH_SECTIONS;

export function GestureGuide() {
  const { t } = useTranslation('gestures');
  const sideBySide = columnsForText(2) > 1;
  return (
    <>
      {SECTIONS.map((section) => (
        <View key={section} className="gap-2 pb-3">
          <SectionTitle>{t(`guide.${section}.title`)}</SectionTitle>
          {t(`guide.${section}.rows`, { returnObjects: true }).map(([gesture, result]) => (
            <View key={gesture} className={sideBySide ? 'flex-row gap-3' : ''}>
              <Label size="value" className={sideBySide ? 'w-2/5' : ''}>
                {gesture}
              </Label>
              <Label size="caption" tone="muted" className={sideBySide ? 'flex-1' : ''}>
                {result}
              </Label>
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

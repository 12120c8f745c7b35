import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/icon';
import { Label, TextGrowth } from '../../../components/label';
import { Tappable, type TappableProps } from '../../../components/tappable';
import { TOUCH, usePalette, type Tone } from '../../../theme/theme';

/** How wide a bar's named buttons are while it has the room. */
export const ButtonWidth = createContext(TOUCH);

export const ICON_SIZE = 17;

interface BarButtonProps extends TappableProps {
  icon: IconName | ((tone: Tone) => ReactNode);
  label: string;
  /** With a colour it is outlined in place of being filled. */
  tone?: Tone;
}

/** An icon over its name. Its width depends on neither its state nor its text. */
export function BarButton({ icon, label, tone, className = '', ...button }: BarButtonProps) {
  const palette = usePalette();
  const filled = !tone && (button.on ?? button['aria-expanded']);
  const shownTone = tone ?? (filled ? 'on-chosen' : 'ink');
  const fill = filled ? 'bg-chosen' : tone ? 'bg-card' : 'bg-transparent';
  return (
    <Tappable
      className={`shrink justify-center px-px ${className}`}
      style={{ width: useContext(ButtonWidth) }}
      {...button}
    >
      <View className={`h-10 items-center justify-center gap-0.5 rounded-xl ${fill}`}>
        {tone && (
          <View
            className="absolute inset-0 rounded-xl border"
            style={{ borderColor: palette[tone] }}
          />
        )}
        <TextGrowth value={1.1}>
          <View
            className="w-full flex-row items-center justify-center"
            style={{ height: ICON_SIZE }}
          >
            {typeof icon === 'function' ? (
              icon(shownTone)
            ) : (
              <Icon name={icon} size={ICON_SIZE} tone={shownTone} />
            )}
          </View>
          <Label size="tab" tone={shownTone} numberOfLines={1}>
            {label}
          </Label>
        </TextGrowth>
      </View>
    </Tappable>
  );
}

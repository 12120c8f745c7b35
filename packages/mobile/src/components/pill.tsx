import { View } from 'react-native';
import { usePalette, type Tone } from '../theme/theme';
import { Icon, type IconName } from './icon';
import { Label } from './label';
import { Tappable, type TappableProps } from './tappable';

interface PillProps extends TappableProps {
  label: string;
  icon?: IconName;
  /** Colours the text and the outline. */
  tone?: Tone;
  /** Filled without being a toggle: the main action of a dialog. */
  primary?: boolean;
}

export function Pill({ label, icon, tone, primary, className = '', ...button }: PillProps) {
  const palette = usePalette();
  const filled = primary ?? button.on;
  const textTone = filled ? 'on-chosen' : (tone ?? 'ink');
  return (
    <Tappable className={`max-w-full justify-center ${className}`} {...button}>
      <View
        className="min-h-8 flex-row items-center justify-center gap-1 rounded-full border px-3"
        style={{
          borderColor: palette[filled ? 'chosen' : (tone ?? 'track')],
          backgroundColor: filled ? palette.chosen : undefined,
        }}
      >
        {icon && <Icon name={icon} size={13} tone={textTone} />}
        <Label size="pill" tone={textTone} numberOfLines={2} className="shrink text-center">
          {label}
        </Label>
      </View>
    </Tappable>
  );
}

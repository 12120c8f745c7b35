import { View } from 'react-native';
import type { Tone } from '../theme/theme';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';

interface IconButtonProps extends TappableProps {
  icon: IconName;
  /** What a screen reader calls it. */
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone, className = '', ...button }: IconButtonProps) {
  return (
    <Tappable aria-label={label} className={`items-center justify-center ${className}`} {...button}>
      <View
        className={`h-9 w-9 items-center justify-center rounded-full ${button.on ? 'bg-chosen' : 'bg-transparent'}`}
      >
        <Icon name={icon} tone={button.on ? 'on-chosen' : tone} />
      </View>
    </Tappable>
  );
}

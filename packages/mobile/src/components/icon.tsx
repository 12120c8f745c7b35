import Feather from '@expo/vector-icons/Feather';
import { usePalette, type Tone } from '../theme/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 18, tone = 'ink' }: IconProps) {
  return <Feather aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}

import type { Tone } from '../theme/theme';
import { Icon, type IconName } from './icon';
import { Label } from './label';
import { Tappable, type TappableProps } from './tappable';

interface MenuItemProps extends TappableProps {
  icon: IconName;
  label: string;
  tone?: Tone;
}

/** A line in a dialog's menu. */
export function MenuItem({ icon, label, tone, ...button }: MenuItemProps) {
  return (
    <Tappable className="flex-row items-center gap-3" {...button}>
      <Icon name={icon} tone={tone ?? 'muted'} />
      <Label tone={tone} className="shrink">
        {label}
      </Label>
    </Tappable>
  );
}

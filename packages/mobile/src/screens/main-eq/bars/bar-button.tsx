import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/icon';
import { Label, TextGrowth } from '../../../components/label';
import { Tappable, type TappableProps } from '../../../components/tappable';
import { TOUCH } from '../../../theme/theme';

/** How wide a bar's named buttons are while it has the room. */
export const ButtonWidth = createContext(TOUCH);

interface BarButtonProps extends TappableProps {
  icon?: IconName;
  label: string;
  /** A few characters in the icon's place, which say what is on. They aren't part of its name. */
  status?: ReactNode;
}

/** An icon over its name. Its width depends on neither its state nor its text. */
export function BarButton({ icon, label, status, className = '', ...button }: BarButtonProps) {
  const filled = !status && (button.on ?? button['aria-expanded']);
  const tone = filled ? 'on-chosen' : 'ink';
  const resting = icon && status ? 'border-fine bg-card' : 'border-transparent bg-transparent';
  return (
    <TextGrowth value={1.1}>
      <View className="h-touch min-w-touch shrink" style={{ width: useContext(ButtonWidth) }}>
        <Tappable aria-label={label} className={`justify-center ${className}`} {...button}>
          <View
            className={`absolute inset-x-px inset-y-0.5 rounded-xl border ${filled ? 'border-chosen bg-chosen' : resting}`}
          />
          <View className="items-center gap-0.5">
            <View className="h-[17px]">
              {icon && !status && <Icon name={icon} size={17} tone={tone} />}
            </View>
            <Label size="tab" tone={tone} numberOfLines={1}>
              {label}
            </Label>
          </View>
        </Tappable>
        {status && (
          <View
            pointerEvents="none"
            className="absolute inset-x-0 top-1 h-5 items-center justify-center web:[contain:size_layout]"
          >
            {status}
          </View>
        )}
      </View>
    </TextGrowth>
  );
}

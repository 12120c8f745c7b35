import { View } from 'react-native';
import { Icon } from '../../components/icon';
import { Label } from '../../components/label';

export function Warning({ children }: { children: string }) {
  return (
    <View role="alert" className="shrink flex-row items-center gap-1.5 py-1">
      <Icon name="alert-circle" size={14} tone="alert" />
      <Label size="caption" className="shrink">
        {children}
      </Label>
    </View>
  );
}

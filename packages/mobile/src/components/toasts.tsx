import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNoticeStore } from '../stores/notice-store';
import { Icon } from './icon';
import { Label } from './label';

const BELOW_TOOLBAR = 60;

/** Touches pass through, so a message never blocks the graph. */
export function Toasts() {
  const notices = useNoticeStore((store) => store.notices);
  const { top } = useSafeAreaInsets();
  return (
    <View
      role="status"
      pointerEvents="none"
      className="absolute inset-x-4 items-center gap-2"
      style={{ top: top + BELOW_TOOLBAR }}
    >
      {notices.map(({ text, kind }) => (
        <View
          key={text}
          className="max-w-full flex-row items-center gap-2 rounded-xl border border-track bg-raised px-4 py-3"
        >
          {kind === 'error' && <Icon name="alert-circle" size={16} tone="alert" />}
          <Label className="max-w-[480px] shrink">{text}</Label>
        </View>
      ))}
    </View>
  );
}

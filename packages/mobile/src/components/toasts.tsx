import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { runAction, useNoticeStore } from '../stores/notice-store';
import { Icon } from './icon';
import { Label } from './label';
import { Pill } from './pill';

const BELOW_TOOLBAR = 60;

/** Touches pass through, so a message with no button never blocks the graph. */
export function Toasts() {
  const notices = useNoticeStore((store) => store.notices);
  const { top } = useSafeAreaInsets();
  return (
    <View
      role="status"
      pointerEvents="box-none"
      className="absolute inset-x-4 items-center gap-2"
      style={{ top: top + BELOW_TOOLBAR }}
    >
      {notices.map((notice) => (
        <View
          key={notice.text}
          pointerEvents={notice.action ? 'auto' : 'none'}
          className="max-w-full flex-row items-center gap-2 rounded-xl border border-track bg-raised px-4 py-3"
        >
          {notice.kind === 'error' && <Icon name="alert-circle" size={16} tone="alert" />}
          <Label className="max-w-[480px] shrink">{notice.text}</Label>
          {notice.action && <Pill label={notice.action.label} onPress={() => runAction(notice)} />}
        </View>
      ))}
    </View>
  );
}

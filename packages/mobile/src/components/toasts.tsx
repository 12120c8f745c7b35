import { useIsFocused } from '@react-navigation/native';
import { View, type ViewProps } from 'react-native';
import { runAction, useNoticeStore } from '../stores/view/notice-store';
import { Icon } from './icon';
import { Label } from './label';
import { Pill } from './pill';

export const TOAST_WIDTH = 440;

/**
 * The messages, in a column. Each screen gives them a place where they cover no control. Touches
 * pass through all but a button. A button is an offer, so it doesn't look like an OK.
 */
export function Toasts(view: ViewProps) {
  const notices = useNoticeStore((store) => store.notices);
  if (!useIsFocused()) return null;
  return (
    <View role="status" pointerEvents="box-none" className="items-center px-3" {...view}>
      {notices.map((notice) => (
        <View
          key={notice.text}
          testID="toast"
          pointerEvents="box-none"
          className={`mb-1.5 shrink flex-row items-center gap-2 rounded-xl border border-track bg-raised pl-3.5 ${notice.action ? 'pr-2' : 'pr-3.5'}`}
          style={{ maxWidth: TOAST_WIDTH }}
        >
          <View pointerEvents="none" className="shrink flex-row items-center gap-2">
            {notice.kind === 'error' && <Icon name="alert-circle" size={16} tone="alert" />}
            <Label size="caption" className="shrink py-2.5">
              {notice.text}
            </Label>
          </View>
          {notice.action && <Pill label={notice.action.label} onPress={() => runAction(notice)} />}
        </View>
      ))}
    </View>
  );
}

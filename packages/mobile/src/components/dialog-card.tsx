import { createContext, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope } from '../theme/theme';
import { IconButton } from './icon-button';
import { Label, TextGrowth } from './label';
import { Pressable } from './pressable';
import { notePressIn, noteTap, shieldLastTap, TapShield } from './tap-shield';

interface DialogCardProps {
  title: string;
  /** Along the bottom of an undimmed screen, so that the graph stays in view. */
  sheet?: boolean;
  onClose: () => void;
  children: ReactNode;
}

const FILL = { flex: 1 };

/** Whether the dialog's window is on screen. On Android a field can't take the focus before. */
export const DialogShown = createContext(true);

/** A card over the screen, open while it is mounted. It scrolls, and stays above the keyboard. */
export function DialogCard({ title, sheet, onClose, children }: DialogCardProps) {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [shown, setShown] = useState(false);
  useLayoutEffect(() => {
    shieldLastTap();
    return shieldLastTap;
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={() => setShown(true)}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={FILL}>
        <ThemeScope>
          <Pressable
            aria-hidden
            tabIndex={-1}
            className={`absolute inset-0 ${sheet ? 'bg-transparent' : 'bg-scrim'}`}
            onPressIn={notePressIn}
            onPress={() => {
              noteTap();
              onClose();
            }}
          />
          <KeyboardAvoidingView behavior="padding" style={FILL} pointerEvents="box-none">
            <View
              pointerEvents="box-none"
              className={`flex-1 items-center ${sheet ? 'justify-end p-1' : 'justify-center p-3'}`}
              style={{ marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }}
            >
              <TextGrowth value={2}>
                <View
                  className={`w-full shrink rounded-xl border bg-card ${sheet ? 'max-h-[50%] max-w-[840px] border-track' : 'max-w-[440px] border-edge'}`}
                >
                  <View
                    className={`flex-row items-center justify-between pl-4 pr-1 ${sheet ? 'py-0' : 'py-1'}`}
                  >
                    <Label role="heading" aria-level={2} size="title" className="shrink">
                      {title}
                    </Label>
                    <IconButton icon="x" label={t('close')} tone="muted" onPress={onClose} />
                  </View>
                  {/* A new title is a new step, which starts at its top. */}
                  <ScrollView key={title} tabIndex={0} keyboardShouldPersistTaps="always">
                    <View className={sheet ? 'px-2 pb-2' : 'px-4 pb-3'}>
                      <DialogShown value={shown}>{children}</DialogShown>
                    </View>
                  </ScrollView>
                </View>
              </TextGrowth>
            </View>
          </KeyboardAvoidingView>
          <TapShield />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope } from '../theme/theme';
import { IconButton } from './icon-button';
import { Label, TextGrowth } from './label';

interface DialogCardProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const FILL = { flex: 1 };

/** A card over the screen, open while it is mounted. It scrolls, and stays above the keyboard. */
export function DialogCard({ title, onClose, children }: DialogCardProps) {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={FILL}>
        <ThemeScope>
          <Pressable
            aria-hidden
            tabIndex={-1}
            className="absolute inset-0 bg-scrim"
            onPress={onClose}
          />
          <KeyboardAvoidingView behavior="padding" style={FILL} pointerEvents="box-none">
            <View
              pointerEvents="box-none"
              className="flex-1 items-center justify-center p-3"
              style={{ marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }}
            >
              <TextGrowth value={2}>
                <View className="w-full max-w-[440px] shrink rounded-xl border border-edge bg-card">
                  <View className="flex-row items-center justify-between py-1 pl-4 pr-1">
                    <Label role="heading" aria-level={2} size="title" className="shrink">
                      {title}
                    </Label>
                    <IconButton icon="x" label={t('close')} tone="muted" onPress={onClose} />
                  </View>
                  {/* A new title is a new step, which starts at its top. */}
                  <ScrollView key={title} tabIndex={0} keyboardShouldPersistTaps="handled">
                    <View className="px-4 pb-3">{children}</View>
                  </ScrollView>
                </View>
              </TextGrowth>
            </View>
          </KeyboardAvoidingView>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

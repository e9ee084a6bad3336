import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FormScrollContext } from './FormScrollView';
import { ThemeScope } from './ThemeScope';

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** Positions `children` within the window. */
  className: string;
  /** Called for a press on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
}

export function Overlay({ label, className, onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView>
        <ThemeScope>
          <View className={`flex-1 ${className}`} onAccessibilityEscape={onClose}>
            <Pressable
              aria-hidden
              accessible={false}
              tabIndex={-1}
              className="absolute inset-0 bg-scrim"
              onPress={onClose}
            />
            <FormScrollContext value={null}>{children}</FormScrollContext>
          </View>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

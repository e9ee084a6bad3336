import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from './FormScrollView';
import { ToastOutlet } from './ToastOutlet';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const MIN_BOTTOM_PADDING = 12;

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** False for content that scrolls by itself. */
  isScrollable?: boolean;
}

export function Screen({ header, footer, isScrollable = true, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(TabBarLayoutContext) !== undefined;
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;
  const paddingBottom = isAboveTabBar ? 0 : Math.max(bottomInset, MIN_BOTTOM_PADDING);
  return (
    // Android is edge-to-edge and does not resize the window, so both platforms need the padding.
    // Left enabled, it would keep the height of the system bars as padding after the keyboard closes.
    <KeyboardAvoidingView enabled={isKeyboardVisible} behavior="padding" style={{ flex: 1 }}>
      <View className="flex-1 bg-background" style={{ paddingTop: insets.top, paddingBottom }}>
        {header}
        <View className="flex-1">
          {isScrollable ? <FormScrollView>{children}</FormScrollView> : children}
          <ToastOutlet />
        </View>
        {footer && <View className="gap-2 px-3 pt-2">{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ACTION_WIDTH = 72;

export interface SwipeAction {
  label: string;
  icon: IconName;
  backgroundClass: string;
  onPress: () => void;
}

interface SwipeableRowProps extends PropsWithChildren {
  /** The row closes when this changes, because FlashList reuses a row for another item. */
  itemId: string;
  label: string;
  /** Revealed by a swipe, and offered to screen readers as accessibility actions. */
  actions: readonly SwipeAction[];
  onPress: () => void;
}

export function SwipeableRow({
  itemId,
  label,
  actions,
  onPress,
  children,
}: SwipeableRowProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const isOpen = openItemId === itemId;

  useEffect(() => {
    if (openItemId !== null && !isOpen) swipeableRef.current?.close();
  }, [openItemId, isOpen]);

  function renderActions(): ReactNode {
    return (
      // The width is reserved for the gesture; the buttons mount only once it starts.
      <View className="flex-row" style={{ width: actions.length * ACTION_WIDTH }}>
        {isOpen &&
          actions.map((action) => (
            <Pressable
              key={action.label}
              role="button"
              className={`flex-1 items-center justify-center gap-0.5 active:opacity-80 ${action.backgroundClass}`}
              onPress={() => {
                swipeableRef.current?.close();
                action.onPress();
              }}
            >
              <Icon name={action.icon} color="onDeep" />
              <AppText variant="smallBold" color="onDeep" maxFontSizeMultiplier={1.5}>
                {action.label}
              </AppText>
            </Pressable>
          ))}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setOpenItemId(itemId)}
      onSwipeableClose={() => setOpenItemId(null)}
    >
      <Pressable
        role="button"
        aria-label={label}
        accessibilityActions={actions.map((action) => ({
          name: action.label,
          label: action.label,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find((action) => action.label === nativeEvent.actionName)?.onPress()
        }
        onPress={isOpen ? undefined : onPress}
        className="flex-row items-center gap-3 bg-surface px-4 py-3 active:bg-surfaceVariant"
      >
        {children}
      </Pressable>
    </ReanimatedSwipeable>
  );
}

import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

const DRAWER_WIDTH = 330;
const CLOSE_DISTANCE = 80;
const ACTIVATION_DISTANCE = 16;

interface DrawerProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A swipe closes the drawer but never opens it, so it cannot compete with swiping a History row. */
export function Drawer({ title, onClose, children }: DrawerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(DRAWER_WIDTH);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0)), [offset]);

  const closeGesture = Gesture.Pan()
    .activeOffsetX(ACTIVATION_DISTANCE)
    .onUpdate(({ translationX }) => offset.set(Math.max(translationX, 0)))
    .onEnd(({ translationX }) => {
      if (translationX > CLOSE_DISTANCE) scheduleOnRN(onClose);
      else offset.set(withTiming(0));
    });

  return (
    <Overlay label={title} className="items-end" onClose={onClose}>
      <GestureDetector gesture={closeGesture}>
        <Animated.View style={[{ flex: 1, width: DRAWER_WIDTH, maxWidth: '88%' }, slideStyle]}>
          <View
            className="flex-1 rounded-l-[32px] bg-background"
            style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center px-4 pb-3 pt-1.5">
              <AppText role="heading" variant="title" className="flex-1">
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            <ScrollView contentContainerClassName="gap-3 px-3 pb-3">{children}</ScrollView>
          </View>
        </Animated.View>
      </GestureDetector>
    </Overlay>
  );
}

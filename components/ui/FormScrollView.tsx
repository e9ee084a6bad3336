import { createContext, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';

/** A text input calls this function when it gains focus. */
export const FieldFocusContext = createContext<(input: TextInput | null) => void>(() => undefined);

const FOCUSED_INPUT_MARGIN = 24;

/** A scroll view that keeps the focused input visible when the keyboard reduces its height. */
export function FormScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<TextInput | null>(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  function scrollToFocusedInput(): void {
    if (!contentRef.current || !focusedInputRef.current?.isFocused()) return;
    focusedInputRef.current.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + FOCUSED_INPUT_MARGIN - viewportRef.current.height;
      if (viewportRef.current.offset < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset });
    });
  }

  function handleFieldFocus(input: TextInput | null): void {
    focusedInputRef.current = input;
    scrollToFocusedInput();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      className="flex-1"
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollToFocusedInput();
      }}
    >
      <View ref={contentRef} collapsable={false} className="grow gap-3 px-3 pb-3">
        <FieldFocusContext value={handleFieldFocus}>{children}</FieldFocusContext>
      </View>
    </ScrollView>
  );
}

import { createContext, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';

interface FormScroller {
  /** Scrolls down, if necessary, until `view` is visible. */
  revealView: (view: View | TextInput | null) => void;
  /** Keeps `input` visible for as long as it has focus. */
  trackFocus: (input: TextInput | null) => void;
}

/** Null outside the scrolled content, as in a footer or a modal. */
export const FormScrollContext = createContext<FormScroller | null>(null);

const REVEAL_MARGIN = 24;

/** A scroll view in which neither the keyboard nor the footer hides the focused input or a new error. */
export function FormScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<TextInput | null>(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  function revealView(view: View | TextInput | null): void {
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + REVEAL_MARGIN - viewportRef.current.height;
      if (viewportRef.current.offset < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset });
    });
  }

  function revealFocusedInput(): void {
    if (focusedInputRef.current?.isFocused()) revealView(focusedInputRef.current);
  }

  function trackFocus(input: TextInput | null): void {
    focusedInputRef.current = input;
    revealView(input);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      className="flex-1"
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onContentSizeChange={revealFocusedInput}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedInput();
      }}
    >
      <View ref={contentRef} collapsable={false} className="grow gap-3 px-3 pb-3">
        <FormScrollContext value={{ revealView, trackFocus }}>{children}</FormScrollContext>
      </View>
    </ScrollView>
  );
}

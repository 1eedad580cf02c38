import { useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type TextInput,
} from 'react-native';

import { InputGroupContext } from '../fields/inputGroup';

/** The space that a field's label takes above its input, and its frame and message below. */
const FIELD_MARGIN = 36;

/** A scroll view whose text fields share a focus order and stay visible when the keyboard opens. */
export function FormScrollView({ children, onScroll, ...scrollProps }: ScrollViewProps): ReactNode {
  const [inputs] = useState(() => new Set<TextInput>());
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrollOffset = useRef(0);

  // The keyboard shrinks this view after the input took focus, which can leave the input hidden.
  const scrollToFocusedInput = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const input = [...inputs].find(candidate => candidate.isFocused());
    if (!input || !content.current) return;
    input.measureLayout(content.current, (_left, top, _width, height) => {
      const offset = Math.min(top + height + FIELD_MARGIN - layout.height, top - FIELD_MARGIN);
      if (offset > scrollOffset.current) scrollView.current?.scrollTo({ y: offset });
    });
  };

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      scrollEventThrottle={16}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={scrollToFocusedInput}
      {...scrollProps}
    >
      <View ref={content} collapsable={false} className="grow">
        <InputGroupContext value={inputs}>{children}</InputGroupContext>
      </View>
    </ScrollView>
  );
}

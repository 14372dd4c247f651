import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

/** Leaves room for the hint or error under the field. */
const ROOM_BELOW = 40;

/**
 * Scrolls the field being typed in back into view once the keyboard has shortened the scroll view.
 * It returns that view's `onScroll`.
 */
export function useRevealFocusedField(
  scrollRef: RefObject<ScrollView | null>,
): ScrollViewProps['onScroll'] {
  const scrolledBy = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      const viewport = scrollRef.current?.getNativeScrollRef();
      if (!field || !viewport?.contains(field)) return;
      const hiddenBy =
        field.getBoundingClientRect().bottom + ROOM_BELOW - viewport.getBoundingClientRect().bottom;
      if (hiddenBy > 0) scrollRef.current?.scrollTo({ y: scrolledBy.current + hiddenBy });
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return ({ nativeEvent }) => {
    scrolledBy.current = nativeEvent.contentOffset.y;
  };
}

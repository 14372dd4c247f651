import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

/** Leaves room for the hint or error under the field. */
const ROOM_BELOW = 40;

/**
 * Scrolls the field being typed in back into view once the keyboard has shortened the scroll view.
 * iOS shortens the view before it says that the keyboard is up, and Android only afterwards.
 */
export function useRevealFocusedField(
  scrollRef: RefObject<ScrollView | null>,
): Required<Pick<ScrollViewProps, 'onScroll' | 'onLayout'>> {
  const scrolledBy = useRef(0);

  const reveal = useCallback(() => {
    const field = TextInput.State.currentlyFocusedInput();
    const viewport = scrollRef.current?.getNativeScrollRef();
    if (!field || !viewport?.contains(field)) return;
    const hiddenBy =
      field.getBoundingClientRect().bottom + ROOM_BELOW - viewport.getBoundingClientRect().bottom;
    if (hiddenBy > 0) scrollRef.current?.scrollTo({ y: scrolledBy.current + hiddenBy });
  }, [scrollRef]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', reveal);
    return () => subscription.remove();
  }, [reveal]);

  return {
    onScroll({ nativeEvent }) {
      scrolledBy.current = nativeEvent.contentOffset.y;
    },
    onLayout() {
      if (Keyboard.isVisible()) reveal();
    },
  };
}

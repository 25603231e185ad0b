import {useEffect, type RefObject} from 'react';
import {Keyboard, TextInput, type ScrollView} from 'react-native';
import {spacing} from '../theme';

const scrollToFocusedInput = (scrollView: ScrollView): void => {
  const viewport = scrollView.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !viewport?.contains(input)) {
    return;
  }
  const hiddenHeight =
    input.getBoundingClientRect().bottom -
    viewport.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) {
    scrollView.scrollTo({y: viewport.scrollTop + hiddenHeight + spacing.gap});
  }
};

/** iOS keeps the scroll offset when `KeyboardAvoidingView` shortens a scroll view. */
export const useScrollToFocusedInput = (
  scrollRef: RefObject<ScrollView | null>,
): void =>
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollRef.current) {
        scrollToFocusedInput(scrollRef.current);
      }
    });
    return () => subscription.remove();
  }, [scrollRef]);

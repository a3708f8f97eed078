import {useEffect, useRef} from 'react';
import {Keyboard, ScrollView, TextInput} from 'react-native';

// Room below the focused input for its error message.
const MARGIN_BELOW_INPUT = 40;
const RESIZE_DELAY_MS = 100;

/** A ScrollView that brings the focused input back into view when the keyboard shrinks it. */
const KeyboardScrollView = ({onOffsetChange, ...props}) => {
  const scrollViewRef = useRef(null);
  const offsetRef = useRef(0);

  useEffect(() => {
    const revealFocusedInput = () => {
      const input = TextInput.State.currentlyFocusedInput();
      const viewport = scrollViewRef.current?.getNativeScrollRef();
      if (!input || !viewport?.contains(input)) {
        return;
      }
      const hiddenHeight =
        input.getBoundingClientRect().bottom +
        MARGIN_BELOW_INPUT -
        viewport.getBoundingClientRect().bottom;
      if (hiddenHeight > 0) {
        scrollViewRef.current.scrollTo({y: offsetRef.current + hiddenHeight});
      }
    };
    let timeout;
    // Android reports the keyboard before KeyboardAvoidingView has resized.
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      timeout = setTimeout(revealFocusedInput, RESIZE_DELAY_MS);
    });
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
        onOffsetChange?.(offsetRef.current);
      }}
      {...props}
    />
  );
};

export default KeyboardScrollView;

// A scroll view that keeps its focused field above the keyboard.
import { useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { space } from '../theme/index.js';

const fieldIsElsewhere = () => {};

export function FormScroll({ ref, ...props }) {
  const scroller = useRef(null);
  const shown = useRef({ top: 0, height: 0 });
  useImperativeHandle(ref, () => scroller.current);

  useEffect(() => {
    function reveal(_x, y, _width, height) {
      const top = y + height + space.xxl - shown.current.height;
      if (top > shown.current.top) scroller.current.scrollTo({ y: top });
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scroller.current.getInnerViewRef(),
        reveal,
        fieldIsElsewhere,
      ),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (shown.current.height = nativeEvent.layout.height)}
      {...props}
    />
  );
}

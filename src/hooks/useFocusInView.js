import { useCallback, useRef } from "react";
import { Platform, TextInput } from "react-native";

// Room for the hint or error under a field, and for the label over it.
const BELOW = 40;
const ABOVE = 30;

/**
 * Props for a ScrollView that the keyboard shrinks, which keep the focused field in sight. Android
 * and browsers do this themselves.
 */
export default function useFocusInView() {
  const scroller = useRef(null);
  const content = useRef(null);
  const scrolled = useRef(0);

  const onScroll = ({ nativeEvent }) => {
    scrolled.current = nativeEvent.contentOffset.y;
  };

  const onLayout = ({ nativeEvent: { layout } }) =>
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (x, top, w, height) => {
      const y = Math.min(top + height + BELOW - layout.height, top - ABOVE);
      if (y > scrolled.current) scroller.current.scrollTo({ y, animated: false });
    });

  // A sheet's list is made anew, at its top, each time that it opens.
  const ref = useCallback((view) => {
    scroller.current = view;
    scrolled.current = 0;
  }, []);

  return Platform.OS === "ios" ? { ref, innerViewRef: content, onScroll, onLayout } : {};
}

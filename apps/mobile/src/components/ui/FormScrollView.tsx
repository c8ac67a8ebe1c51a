import { createContext, type ReactElement, useRef } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

/** Leaves room for a field's label above it, and for its hint or error below. */
const INPUT_MARGIN = 32;

/** An input calls this with its box when it gains the focus, and with null when it loses it. */
export const FocusedInputContext = createContext<(box: View | null) => void>(() => undefined);

/** Scrolls its focused input into view when the keyboard shrinks it, which iOS does not do reliably. */
export function FormScrollView({
  children,
  ...props
}: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const focusedBoxRef = useRef<View | null>(null);
  const scrollOffsetRef = useRef(0);

  function setFocusedBox(box: View | null): void {
    focusedBoxRef.current = box;
  }

  function revealFocusedInput(): void {
    const scrollView = scrollViewRef.current;
    focusedBoxRef.current?.measureInWindow((_boxX, boxY, _boxWidth, boxHeight) => {
      scrollView?.getNativeScrollRef()?.measureInWindow((_x, y, _width, height) => {
        // An input that is taller than the viewport shows its start.
        const distance = Math.min(boxY + boxHeight + INPUT_MARGIN - (y + height), boxY - INPUT_MARGIN - y);
        if (distance > 0) scrollView.scrollTo({ y: scrollOffsetRef.current + distance });
      });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLayout={revealFocusedInput}
      {...props}
    >
      <FocusedInputContext value={setFocusedBox}>{children}</FocusedInputContext>
    </ScrollView>
  );
}

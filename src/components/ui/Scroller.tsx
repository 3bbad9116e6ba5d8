import { createContext, useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps, type TextInput } from 'react-native';
import { space } from '@/theme/tokens';

/** A text field puts itself here while it has the focus. */
export const FocusedFieldContext = createContext<RefObject<TextInput | null>>({ current: null });

/** A ScrollView that keeps the field being typed in visible when the keyboard shrinks it. */
export function Scroller(props: ScrollViewProps): ReactNode {
  const view = useRef<ScrollView>(null);
  const field = useRef<TextInput>(null);
  const offset = useRef(0);

  function revealField(): void {
    field.current?.measureInWindow((_x, fieldTop, _width, fieldHeight) => {
      view.current?.getNativeScrollRef()?.measureInWindow((_left, top, _across, height) => {
        const hidden = fieldTop + fieldHeight + space.xl - (top + height);
        if (hidden > 0) view.current?.scrollTo({ y: offset.current + hidden, animated: false });
      });
    });
  }

  return (
    <FocusedFieldContext value={field}>
      <ScrollView
        {...props}
        ref={view}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y)}
        onLayout={revealField}
      />
    </FocusedFieldContext>
  );
}

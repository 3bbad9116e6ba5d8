import {
  createContext,
  useMemo,
  useRef,
  type ComponentPropsWithRef,
  type ReactNode,
  useImperativeHandle,
} from 'react';
import type { ScrollView, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { size, space } from '@/theme/tokens';

/** The row of buttons between the form and the keyboard, and a field's error line. */
const BELOW_CARET = size.field + space.xxl * 2;

interface FormScrolling {
  scrollToField: (field: View) => void;
  /** How often the form was submitted. Each time, a field with an error shows itself. */
  submitCount?: number;
}

export const FormScrollingContext = createContext<FormScrolling | null>(null);

/** A ScrollView for forms: neither the field being typed in nor an error stays out of sight. */
export function FormScrollView({
  ref,
  submitCount,
  onScroll,
  ...props
}: ComponentPropsWithRef<typeof ScrollView> & Pick<FormScrolling, 'submitCount'>): ReactNode {
  const view = useRef<KeyboardAwareScrollViewRef>(null);
  const offset = useRef(0);
  const keyboardHeight = useKeyboardState(({ height }) => height);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => view.current, []);

  const scrolling = useMemo(
    (): FormScrolling => ({
      submitCount,
      scrollToField: (field) =>
        field.measureInWindow((_x, fieldTop, _width, fieldHeight) =>
          view.current?.getNativeScrollRef()?.measureInWindow((_left, top, _across, height) => {
            const below = fieldTop + fieldHeight + space.xl - (top + height);
            const distance = Math.max(below, Math.min(0, fieldTop - space.xl - top));
            view.current?.scrollTo({ y: offset.current + distance, animated: false });
          }),
        ),
    }),
    [submitCount],
  );

  return (
    <FormScrollingContext value={scrolling}>
      <KeyboardAwareScrollView
        {...props}
        ref={view}
        onScroll={(event) => {
          offset.current = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        bottomOffset={BELOW_CARET}
        // The page or sheet around it has already made room for the keyboard.
        extraKeyboardSpace={-keyboardHeight}
      />
    </FormScrollingContext>
  );
}

import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView, type View } from 'react-native';
import type { TextFieldName } from '../../api/vehicles/vehicleForm';
import { SPACING } from '../../components/theme';
import { useReducedMotion } from '../../components/useReducedMotion';

interface FieldScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** For the child of the scroll view that contains every field. */
  formProps: { ref: RefObject<View | null>; onLayout: (event: LayoutChangeEvent) => void };
  registerField: (name: TextFieldName, view: View | null) => void;
  scrollToField: (name: TextFieldName) => void;
}

/**
 * Scrolls a field to the top of the form. The system reveals only the input of `focusedField`, which
 * leaves its error and hint behind the keyboard.
 */
export function useFieldScroll(focusedField: TextFieldName | null): FieldScroll {
  const scrollRef = useRef<ScrollView>(null);
  const formRef = useRef<View>(null);
  const formY = useRef(0);
  const fieldViews = useRef<Partial<Record<TextFieldName, View | null>>>({});
  const isReducedMotion = useReducedMotion();

  const registerField = useCallback((name: TextFieldName, view: View | null) => {
    fieldViews.current[name] = view;
  }, []);

  const scrollToField = useCallback(
    (name: TextFieldName) => {
      if (formRef.current !== null) {
        fieldViews.current[name]?.measureLayout(formRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({
            y: Math.max(0, formY.current + y - SPACING.sm),
            animated: !isReducedMotion,
          }),
        );
      }
    },
    [isReducedMotion],
  );

  useEffect(() => {
    if (focusedField === null) {
      return undefined;
    }
    if (Keyboard.isVisible()) {
      scrollToField(focusedField);
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollToField(focusedField));
    return () => subscription.remove();
  }, [focusedField, scrollToField]);

  function handleFormLayout(event: LayoutChangeEvent): void {
    formY.current = event.nativeEvent.layout.y;
  }

  return {
    scrollRef,
    formProps: { ref: formRef, onLayout: handleFormLayout },
    registerField,
    scrollToField,
  };
}

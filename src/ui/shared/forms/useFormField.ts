import { useCallback, useContext, useEffect, useRef } from 'react';
import type { RefObject } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { TextInput, View } from 'react-native';
import { ScrollToFieldContext } from './FormScreen';

/** Far longer than any valid name, and bounds the cost of a stray paste. */
export const MAX_LINE_LENGTH = 500;

interface FormField<Value> {
  value: Value;
  setValue(value: Value): void;
  errorMessage?: string;
  /** For the view that holds the field's label, input and error. */
  containerRef: RefObject<View | null>;
  inputRef: RefObject<TextInput | null>;
}

/**
 * Binds a text input to the form field `name`. The field scrolls into view
 * when it is the first invalid one, and when the keyboard opens for it.
 */
export function useFormField<Value = string>(name: string): FormField<Value> {
  const { trigger, watch } = useFormContext();
  const { field, fieldState } = useController({ name });
  const errorMessage = fieldState.error?.message;
  const scrollToField = useContext(ScrollToFieldContext);
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  const scrollFieldIntoView = useCallback(() => {
    if (containerRef.current) {
      scrollToField?.(containerRef.current);
    }
  }, [scrollToField]);

  const registerElement = field.ref;
  useEffect(() => {
    // react-hook-form calls focus() on the first invalid field.
    registerElement({ focus: scrollFieldIntoView });
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (inputRef.current?.isFocused()) {
        scrollFieldIntoView();
      }
    });
    return () => subscription.remove();
  }, [registerElement, scrollFieldIntoView]);

  // react-hook-form validates only the changed field, and a change to another
  // can resolve this one's error or alter its message.
  const hasError = errorMessage !== undefined;
  useEffect(
    () =>
      hasError
        ? watch((_values, change) => change.name !== name && trigger(name))
            .unsubscribe
        : undefined,
    [hasError, name, trigger, watch],
  );

  return {
    value: field.value,
    setValue: field.onChange,
    errorMessage,
    containerRef,
    inputRef,
  };
}

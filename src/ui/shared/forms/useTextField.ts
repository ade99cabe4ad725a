import { useCallback, useContext, useEffect, useRef } from 'react';
import type { RefObject } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { TextInput, View } from 'react-native';
import type { TextFieldProps } from '../components/TextField';
import { ScrollToFieldContext } from './FormScreen';

interface TextFieldBinding {
  /** For the view that holds the field's label, input and error. */
  containerRef: RefObject<View | null>;
  inputProps: Required<
    Pick<TextFieldProps, 'ref' | 'value' | 'onChangeText' | 'hasError'>
  >;
  errorMessage?: string;
}

/**
 * Binds a text input to the form field `name`. The field scrolls into view
 * when it is the first invalid one, and when the keyboard opens for it.
 */
export function useTextField(name: string): TextFieldBinding {
  const { field, fieldState } = useController({ name });
  const scrollToField = useContext(ScrollToFieldContext);
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  const revealField = useCallback(() => {
    if (containerRef.current) {
      scrollToField?.(containerRef.current);
    }
  }, [scrollToField]);

  const registerElement = field.ref;
  useEffect(() => {
    // react-hook-form calls focus() on the first invalid field.
    registerElement({ focus: revealField });
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (inputRef.current?.isFocused()) {
        revealField();
      }
    });
    return () => subscription.remove();
  }, [registerElement, revealField]);

  return {
    containerRef,
    errorMessage: fieldState.error?.message,
    inputProps: {
      ref: inputRef,
      value: field.value,
      onChangeText: field.onChange,
      hasError: fieldState.invalid,
    },
  };
}

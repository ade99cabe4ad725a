import type { ReactNode, Ref } from 'react';
import { TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';
import { useTouchGuard } from '../hooks/useTouchGuard';
import {
  BORDER_WIDTHS,
  defineThemedStyles,
  RADII,
  SIZES,
  SPACING,
  TEXT_VARIANTS,
  useMaxTextScale,
  usePalette,
} from '../theme';

// The tap guard owns `onFocus`.
export interface TextFieldProps extends Omit<TextInputProps, 'onFocus'> {
  accessibilityLabel: string;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  accessibilityLabel,
  hasError = false,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { captureTouch, acceptTouch } = useTouchGuard(0);
  return (
    <TextInput
      aria-label={accessibilityLabel}
      autoComplete="off"
      autoCorrect={false}
      maxFontSizeMultiplier={useMaxTextScale('body')}
      placeholderTextColor={usePalette().text.secondary.color}
      onStartShouldSetResponderCapture={captureTouch}
      onFocus={event => acceptTouch() || event.currentTarget.blur()}
      style={[styles.input, hasError && styles.invalid, style]}
      {...props}
    />
  );
}

const useStyles = defineThemedStyles(palette => ({
  input: {
    minHeight: SIZES.control,
    minWidth: SIZES.control,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: BORDER_WIDTHS.thin,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    color: palette.text.primary.color,
    fontSize: TEXT_VARIANTS.body.style.fontSize,
  },
  invalid: {
    borderWidth: BORDER_WIDTHS.control,
    borderColor: palette.text.error.color,
  },
}));

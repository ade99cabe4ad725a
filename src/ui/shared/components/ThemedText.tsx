import { memo } from 'react';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';
import { TEXT_VARIANTS, useContentColor, useMaxTextScale } from '../theme';
import type { TextColorName, TextVariantName } from '../theme';

export interface ThemedTextProps extends TextProps {
  variant?: TextVariantName;
  color?: TextColorName;
}

export const ThemedText = memo(
  ({
    variant = 'body',
    color = 'primary',
    style,
    ...props
  }: ThemedTextProps): ReactNode => {
    return (
      <Text
        maxFontSizeMultiplier={useMaxTextScale(variant)}
        style={[TEXT_VARIANTS[variant].style, useContentColor(color), style]}
        {...props}
      />
    );
  },
);

import { useContext } from 'react';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';
import { MaxTextScaleContext, TEXT_VARIANTS, useContentColor } from '../theme';
import type { TextColorName, TextVariantName } from '../theme';

export interface ThemedTextProps extends TextProps {
  variant?: TextVariantName;
  color?: TextColorName;
}

export function ThemedText({
  variant = 'body',
  color = 'primary',
  style,
  ...props
}: ThemedTextProps): ReactNode {
  const colorStyle = useContentColor(color);
  const regionMaxScale = useContext(MaxTextScaleContext);
  const { style: variantStyle, maxScale } = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxScale, regionMaxScale)}
      style={[variantStyle, colorStyle, style]}
      {...props}
    />
  );
}

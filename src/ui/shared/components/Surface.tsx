import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { ContentColorContext, usePalette } from '../theme';
import type { ToneName } from '../theme';

interface SurfaceProps extends ViewProps {
  tone: ToneName;
}

/** A view whose fill, border and content take the colours of `tone`. */
export function Surface({ tone, style, ...props }: SurfaceProps): ReactNode {
  const { surface, content } = usePalette().tones[tone];
  return (
    <ContentColorContext value={content}>
      <View style={[surface, style]} {...props} />
    </ContentColorContext>
  );
}

import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { layout } from '../theme';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

export function FieldError({ message }: { message?: string }): ReactNode {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <View role="alert" style={layout.row}>
      <Icon name="alert-circle" size="sm" color="error" />
      <ThemedText variant="captionStrong" color="error" style={layout.fill}>
        {message}
      </ThemedText>
    </View>
  ) : null;
}

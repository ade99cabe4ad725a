import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Surface } from '@ui/shared/components/Surface';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { useIgnoredPressCount } from '@ui/shared/tapGuard';
import { RADII, SPACING } from '@ui/shared/theme';

const NOTICE_DURATION_MS = 1200;

export function DoubleTapNotice(): ReactNode {
  const ignoredCount = useIgnoredPressCount();
  const [expiredCount, setExpiredCount] = useState(ignoredCount);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    const timer = setTimeout(
      () => setExpiredCount(ignoredCount),
      NOTICE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [ignoredCount]);

  return (
    ignoredCount > expiredCount && (
      <Surface
        tone="inverted"
        style={[styles.notice, { top }]}
        testID="double-tap-notice"
      >
        <ThemedText variant="strong">Double tap ignored</ThemedText>
      </Surface>
    )
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    alignSelf: 'center',
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
});

import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeChange } from '@domain/match/report/changeText';
import { Button } from '@ui/shared/components/Button';
import { Surface } from '@ui/shared/components/Surface';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { useStoreState } from '@ui/shared/StoreContext';
import { REPEAT_INTERVAL_MS } from '@ui/shared/tapGuard';
import {
  BORDER_WIDTHS,
  FIXED_REGION_MAX_SCALE,
  layout,
  SIZES,
  SPACING,
} from '@ui/shared/theme';
import { useMatchController } from '../hooks/useMatchController';

/** Names the latest removal or correction, and offers to reverse it. */
export const RestoreRow = memo((): ReactNode => {
  const { submitCommand } = useMatchController();
  const change = useStoreState(state => state.restoreStack.at(-1)?.change);
  return (
    change && (
      <Surface
        tone="raised"
        style={[layout.row, styles.row]}
        testID="restore-row"
      >
        <ThemedText
          variant="caption"
          numberOfLines={3}
          maxFontSizeMultiplier={FIXED_REGION_MAX_SCALE}
          style={layout.fill}
        >
          {describeChange(change)}
        </ThemedText>
        <Button
          label="Put back"
          tone="primary"
          isWrite
          repeatIntervalMs={REPEAT_INTERVAL_MS}
          onPress={() => submitCommand({ name: 'restorePreviousRecord' }, null)}
          style={styles.button}
          testID="event-restore"
        />
      </Surface>
    )
  );
});

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderTopWidth: BORDER_WIDTHS.thin,
  },
  button: { minWidth: SIZES.largeControl },
});

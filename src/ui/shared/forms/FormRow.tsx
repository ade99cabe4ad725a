import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { BORDER_WIDTHS, defineThemedStyles, layout, SPACING } from '../theme';

interface FormRowProps {
  /** Why the row's control is disabled. */
  lockReason?: string;
  ref?: Ref<View>;
  children: ReactNode;
}

/** One setting of a card, below a divider. */
export function FormRow({
  lockReason,
  ref,
  children,
}: FormRowProps): ReactNode {
  return (
    <View ref={ref} style={useStyles().row}>
      {children}
      {lockReason !== undefined && (
        <View style={layout.row}>
          <Icon name="lock-outline" size="sm" color="warning" />
          <ThemedText
            variant="captionStrong"
            color="warning"
            style={layout.fill}
            testID="setting-lock-reason"
          >
            {lockReason}
          </ThemedText>
        </View>
      )}
    </View>
  );
}

const useStyles = defineThemedStyles(palette => ({
  row: {
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: BORDER_WIDTHS.thin,
    borderColor: palette.divider,
  },
}));

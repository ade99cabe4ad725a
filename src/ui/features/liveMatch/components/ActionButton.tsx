import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EventIcon } from '@ui/features/events';
import { ButtonFrame } from '@ui/shared/components/ButtonFrame';
import type { ButtonFrameProps } from '@ui/shared/components/ButtonFrame';
import { Icon } from '@ui/shared/components/Icon';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { ICON_SIZES, useIsCompact, useIsNarrow } from '@ui/shared/theme';
import { useBarAction } from '../hooks/useBarAction';
import type { BarAction } from '../hooks/useBarAction';

const CONTROL_ICONS = {
  undo: 'undo',
  stoppageStart: 'pause',
  stoppageEnd: 'play',
  periodStart: 'whistle',
  periodEnd: 'whistle',
} as const;

type ButtonAction = BarAction | 'undo';

interface ActionButtonProps extends Partial<ButtonFrameProps> {
  action: ButtonAction;
  label: string;
  /** A second line that gives the button's state. */
  detail?: string;
}

function isControlAction(
  action: ButtonAction,
): action is keyof typeof CONTROL_ICONS {
  return action in CONTROL_ICONS;
}

export const ActionButton = memo(
  ({ action, label, detail, ...props }: ActionButtonProps): ReactNode => {
    const startAction = useBarAction();
    const isCompact = useIsCompact();
    const detailVariant = useIsNarrow() ? 'narrowActionDetail' : 'actionDetail';
    const size = isCompact ? 'md' : 'lg';
    return (
      <ButtonFrame
        accessibilityLabel={detail ? `${label}, ${detail}` : label}
        size={isCompact ? 'playControl' : 'tallControl'}
        isWrite
        onPress={action === 'undo' ? undefined : () => startAction(action)}
        style={styles.button}
        testID={`action-${label.toLowerCase()}`}
        {...props}
      >
        {isControlAction(action) ? (
          <Icon name={CONTROL_ICONS[action]} size={size} />
        ) : (
          <View style={styles[size]}>
            <EventIcon type={action} size={size} />
          </View>
        )}
        <ThemedText variant={isCompact ? 'actionLabel' : 'largeActionLabel'}>
          {label}
        </ThemedText>
        {detail !== undefined && (
          <ThemedText variant={detailVariant} numberOfLines={1}>
            {detail}
          </ThemedText>
        )}
      </ButtonFrame>
    );
  },
);

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: 0, paddingVertical: 0 },
  md: { height: ICON_SIZES.md, justifyContent: 'center' },
  lg: { height: ICON_SIZES.lg, justifyContent: 'center' },
});

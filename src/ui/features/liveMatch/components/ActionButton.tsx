import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ButtonFrame } from '@ui/shared/components/ButtonFrame';
import { Icon } from '@ui/shared/components/Icon';
import type { IconName } from '@ui/shared/components/Icon';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { useIsCompact } from '@ui/shared/theme';
import type { ToneName } from '@ui/shared/theme';
import type { BarAction } from '../hooks/useLiveActions';

interface ActionButtonProps {
  action: BarAction;
  label: string;
  /** A second line that gives the button's state. */
  detail?: string;
  icon: IconName;
  tone?: ToneName;
  isEnabled: boolean;
  onPress: (action: BarAction) => void;
}

export const ActionButton = memo(
  ({
    action,
    label,
    detail,
    icon,
    tone,
    isEnabled,
    onPress,
  }: ActionButtonProps): ReactNode => {
    const isCompact = useIsCompact();
    return (
      <ButtonFrame
        accessibilityLabel={detail ? `${label}, ${detail}` : label}
        tone={tone}
        size={isCompact ? 'playControl' : 'tallControl'}
        isWrite
        isDisabled={!isEnabled}
        onPress={() => onPress(action)}
        style={styles.button}
        testID={`action-${label.toLowerCase()}`}
      >
        <Icon name={icon} size={isCompact ? 'md' : 'lg'} />
        <ThemedText variant={isCompact ? 'actionLabel' : 'largeActionLabel'}>
          {label}
        </ThemedText>
        {detail !== undefined && (
          <ThemedText
            variant="actionDetail"
            color="secondary"
            numberOfLines={1}
          >
            {detail}
          </ThemedText>
        )}
      </ButtonFrame>
    );
  },
);

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: 0, paddingVertical: 0 },
});

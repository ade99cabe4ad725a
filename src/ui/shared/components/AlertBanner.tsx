import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { PermissionName } from '@data/notifications/Notifier';
import { useServices } from '../StoreContext';
import { layout } from '../theme';
import { ButtonFrame } from './ButtonFrame';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

const MESSAGES: Record<PermissionName, string> = {
  notifications: 'Alerts only work while the app is open. Open settings',
  exactAlarms: 'Alerts may be late on a locked phone. Allow alarms',
};

interface AlertBannerProps {
  permission: PermissionName;
  style?: StyleProp<ViewStyle>;
}

/** Says what a missing permission costs, and opens its system setting. */
export function AlertBanner({
  permission,
  style,
}: AlertBannerProps): ReactNode {
  const { notifier, store } = useServices();
  const { refreshAlerts } = store.actions;
  return (
    <ButtonFrame
      tone="amber"
      size="control"
      accessibilityLabel={MESSAGES[permission]}
      onPress={() =>
        notifier
          .openPermissionSettings(permission)
          .then(refreshAlerts, refreshAlerts)
      }
      style={[layout.row, style]}
      testID="alert-banner"
    >
      <Icon name="bell-off" />
      <ThemedText variant="captionStrong" style={layout.fill}>
        {MESSAGES[permission]}
      </ThemedText>
      <Icon name="chevron-right" />
    </ButtonFrame>
  );
}

import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { PermissionName } from '@data/notifications/Notifier';
import { Banner } from '../components/Banner';
import { ThemedText } from '../components/ThemedText';
import { useServices } from '../StoreContext';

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
    <Banner
      icon="bell-off"
      accessibilityLabel={MESSAGES[permission]}
      onPress={() =>
        notifier
          .openPermissionSettings(permission)
          .then(refreshAlerts, refreshAlerts)
      }
      style={style}
      testID="alert-banner"
    >
      <ThemedText variant="captionStrong">{MESSAGES[permission]}</ThemedText>
    </Banner>
  );
}

import { ANDROID_API_LEVEL } from './createCoreModules';
import { createStubEmitter } from './createStubModule';

// 1 is AuthorizationStatus.AUTHORIZED and AndroidNotificationSetting.ENABLED.
const SETTINGS = { authorizationStatus: 1, android: { alarm: 1 }, ios: {} };

/** The arguments of the native `createTriggerNotification`. */
export interface TriggerNotification {
  notification: object;
  trigger: object;
}

/** Returns notifee's native module, which keeps `pendingAlerts` by id. */
export function createFakeNotifee(
  pendingAlerts: Map<string, TriggerNotification>,
): object {
  return {
    ...createStubEmitter(),
    ANDROID_API_LEVEL,
    getNotificationSettings: async () => SETTINGS,
    isChannelBlocked: async () => false,
    async createChannel() {},
    async createTriggerNotification(
      notification: { id: string },
      trigger: object,
    ) {
      // The clone has this realm's prototypes, which `deepEqual` compares.
      pendingAlerts.set(
        notification.id,
        structuredClone({ notification, trigger }),
      );
    },
    getTriggerNotificationIds: async () => [...pendingAlerts.keys()],
    cancelNotification: async (id: string) => pendingAlerts.delete(id),
    cancelAllNotificationsWithIds: async (ids: string[]) =>
      ids.forEach(id => pendingAlerts.delete(id)),
  };
}

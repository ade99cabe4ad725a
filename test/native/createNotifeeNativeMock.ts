/**
 * Returns a mock of `NativeModules.NotifeeApiModule`, the layer under notifee's
 * JavaScript validators. `authorizationStatus` and `alarm` take the values of
 * notifee's AuthorizationStatus and AndroidNotificationSetting; 1 is granted.
 */
export function createNotifeeNativeMock({
  authorizationStatus = 1,
  alarm = 1,
  isChannelBlocked = false,
  apiLevel = 36,
} = {}) {
  const settings = { authorizationStatus, android: { alarm }, ios: {} };
  return {
    ANDROID_API_LEVEL: apiLevel,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: jest.fn(async () => settings),
    requestPermission: jest.fn(async () => settings),
    isChannelBlocked: jest.fn(async () => isChannelBlocked),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    getTriggerNotificationIds: jest.fn(async () => []),
    cancelNotification: jest.fn(async () => {}),
    cancelAllNotificationsWithIds: jest.fn(async () => {}),
    openNotificationSettings: jest.fn(async () => {}),
    openAlarmPermissionSettings: jest.fn(async () => {}),
  };
}

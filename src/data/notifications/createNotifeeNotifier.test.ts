import { DOMParser } from '@xmldom/xmldom';
import { createNotifeeNativeMock } from '@test/native/createNotifeeNativeMock';
import { findMissingPaths } from '@test/native/projectFiles';

// The integers that notifee's native modules send and receive.
const NOT_DETERMINED = -1;
const DENIED = 0;
const GRANTED = 1;
const PROVISIONAL = 2;
const SET_AND_ALLOW_WHILE_IDLE = 1;
const SET_ALARM_CLOCK = 4;
const IMPORTANCE_HIGH = 4;

const NOW_MS = 1_800_000_000_000;
const ALERT = {
  id: 'sin-bin-7',
  firesAtMs: NOW_MS + 60_000,
  title: 'Sin bin over',
  body: 'Sam (Rovers) may return',
};
const SPECIAL_NAMES = [
  "Robert'); DROP TABLE events;--",
  '<b>Ng</b> 🧤',
  'Brighton &amp; Hove & Co',
];

/** notifee reads `Platform.OS` at import, so each test reloads the modules. */
function loadNotifier(platform, nativeState) {
  jest.resetModules();
  const reactNative = require('react-native');
  const nativeModule = createNotifeeNativeMock(nativeState);
  reactNative.Platform.OS = platform;
  reactNative.NativeModules.NotifeeApiModule = nativeModule;
  const { createNotifeeNotifier } = require('./createNotifeeNotifier');
  const clock = { getWallTimeMs: jest.fn(() => Date.now()) };
  const notifier = createNotifeeNotifier(clock);
  return { notifier, nativeModule, clock, linking: reactNative.Linking };
}

/** Schedules `alert` and returns the validated native arguments. */
async function scheduleAlert(platform, alert, nativeState) {
  const { notifier, nativeModule } = loadNotifier(platform, nativeState);
  await notifier.scheduleAlert(alert);
  const [[notification, trigger]] =
    nativeModule.createTriggerNotification.mock.calls;
  const channel = nativeModule.createChannel.mock.lastCall?.[0];
  return { channel, notification, trigger };
}

function renderHtmlText(html) {
  return new DOMParser().parseFromString(`<p>${html}</p>`, 'text/html')
    .documentElement.textContent;
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android'])('on %s', platform => {
  test.each([
    [1, 1000],
    [60_000, 60_000],
    [60_001, 61_000],
  ])('rounds a delay of %i ms up to %i ms', async (delayMs, expectedMs) => {
    const alert = { ...ALERT, firesAtMs: NOW_MS + delayMs };
    const { trigger } = await scheduleAlert(platform, alert);
    expect(trigger.timestamp).toBe(NOW_MS + expectedMs);
  });

  test.each([0, 1, 60_000])('skips an alert due %i ms ago', async ageMs => {
    const { notifier, nativeModule } = loadNotifier(platform);
    jest.setSystemTime(NOW_MS + 500);
    await notifier.scheduleAlert({ ...ALERT, firesAtMs: Date.now() - ageMs });
    expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('skips an alert that expires just before validation', async () => {
    const { notifier, nativeModule, clock } = loadNotifier(platform);
    clock.getWallTimeMs.mockReturnValueOnce(NOW_MS - 1);
    await notifier.scheduleAlert({ ...ALERT, firesAtMs: NOW_MS });
    expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('rejects when native scheduling fails', async () => {
    const { notifier, nativeModule } = loadNotifier(platform);
    const nativeError = new Error('alarm limit reached');
    nativeModule.createTriggerNotification.mockRejectedValue(nativeError);
    await expect(notifier.scheduleAlert(ALERT)).rejects.toBe(nativeError);
  });

  test('reschedules a pending id with its new time and text', async () => {
    const { notifier, nativeModule } = loadNotifier(platform);
    const firesAtMs = NOW_MS + 120_000;
    await notifier.scheduleAlert(ALERT);
    nativeModule.getTriggerNotificationIds.mockResolvedValue([ALERT.id]);

    await notifier.scheduleAlert({ ...ALERT, firesAtMs, body: 'Jo' });

    expect(nativeModule.createTriggerNotification.mock.lastCall).toMatchObject([
      { id: ALERT.id, body: 'Jo' },
      { timestamp: firesAtMs },
    ]);
  });

  test('lists the pending ids', async () => {
    const { notifier, nativeModule } = loadNotifier(platform);
    nativeModule.getTriggerNotificationIds.mockResolvedValue([ALERT.id]);
    expect(await notifier.listAlerts()).toEqual([ALERT.id]);
  });

  test('requests permission although the status is denied', async () => {
    const { notifier, nativeModule } = loadNotifier(platform, {
      authorizationStatus: DENIED,
    });
    await notifier.requestPermission();
    expect(nativeModule.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('on ios only', () => {
  test.each([
    [NOT_DETERMINED, false],
    [DENIED, false],
    [PROVISIONAL, false],
    [GRANTED, true],
  ])(
    'with authorizationStatus %i, reports notifications %s and schedules',
    async (authorizationStatus, notifications) => {
      const state = { authorizationStatus };
      const { notifier } = loadNotifier('ios', state);
      expect(await notifier.getPermissionStatus()).toEqual({
        notifications,
        exactAlarms: true,
      });
      const { notification } = await scheduleAlert('ios', ALERT, state);
      expect(notification.id).toBe(ALERT.id);
    },
  );

  test('is time sensitive, with a sound except in the foreground', async () => {
    const { notification } = await scheduleAlert('ios', ALERT);
    expect(notification.ios).toMatchObject({
      sound: 'default',
      interruptionLevel: 'timeSensitive',
      foregroundPresentationOptions: { sound: false, banner: true },
    });
  });

  test.each(SPECIAL_NAMES)('passes %s unchanged', async name => {
    const text = { title: name, body: name };
    const { notification } = await scheduleAlert('ios', { ...ALERT, ...text });
    expect(notification).toMatchObject(text);
  });

  test('requests alerts and sound', async () => {
    const { notifier, nativeModule } = loadNotifier('ios');
    await notifier.requestPermission();
    expect(nativeModule.requestPermission.mock.lastCall).toMatchObject([
      { alert: true, sound: true, badge: false, provisional: false },
    ]);
  });

  test('cancels by id', async () => {
    const { notifier, nativeModule } = loadNotifier('ios');
    await notifier.cancelAlert(ALERT.id);
    expect(nativeModule.cancelNotification).toHaveBeenCalledWith(ALERT.id);
  });

  test('opens Settings after a denial', async () => {
    const { notifier, linking } = loadNotifier('ios', {
      authorizationStatus: DENIED,
    });
    await notifier.openPermissionSettings('notifications');
    expect(linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('prompts instead of opening Settings before the first prompt', async () => {
    const { notifier, nativeModule, linking } = loadNotifier('ios', {
      authorizationStatus: NOT_DETERMINED,
    });
    await notifier.openPermissionSettings('notifications');
    expect(nativeModule.requestPermission).toHaveBeenCalledTimes(1);
    expect(linking.openSettings).not.toHaveBeenCalled();
  });
});

describe('on android only', () => {
  describe.each([
    [GRANTED, GRANTED, true, true, SET_ALARM_CLOCK],
    [GRANTED, DENIED, true, false, SET_AND_ALLOW_WHILE_IDLE],
    [DENIED, GRANTED, false, true, SET_ALARM_CLOCK],
    [DENIED, DENIED, false, false, SET_AND_ALLOW_WHILE_IDLE],
  ])(
    'with authorizationStatus %i and alarm %i',
    (authorizationStatus, alarm, notifications, exactAlarms, alarmType) => {
      const state = { authorizationStatus, alarm };

      test('reports both permissions', async () => {
        const { notifier } = loadNotifier('android', state);
        expect(await notifier.getPermissionStatus()).toEqual({
          notifications,
          exactAlarms,
        });
      });

      test('uses the most exact alarm type that is permitted', async () => {
        const { trigger } = await scheduleAlert('android', ALERT, state);
        expect(trigger.alarmManager).toEqual({ type: alarmType });
      });
    },
  );

  test('posts to a high-importance channel with sound and vibration', async () => {
    const { channel, notification } = await scheduleAlert('android', ALERT);
    expect(channel).toMatchObject({
      id: expect.stringMatching(/-v\d+$/),
      importance: IMPORTANCE_HIGH,
      sound: 'default',
      vibration: true,
      vibrationPattern: [300, 500, 300, 500],
    });
    expect(notification.android.channelId).toBe(channel.id);
  });

  test('sounds and vibrates on Android 7, which has no channels', async () => {
    const { channel, notification } = await scheduleAlert('android', ALERT, {
      apiLevel: 24,
    });
    expect(channel).toBeUndefined();
    expect(notification.android).toMatchObject({
      importance: IMPORTANCE_HIGH,
      sound: 'default',
      vibrationPattern: [300, 500, 300, 500],
    });
  });

  test('names an existing drawable and opens the app on a tap', async () => {
    const { notification } = await scheduleAlert('android', ALERT);
    const { smallIcon, pressAction } = notification.android;
    expect(
      findMissingPaths([`android/app/src/main/res/drawable/${smallIcon}.xml`]),
    ).toEqual([]);
    expect(pressAction.launchActivity).toBe('default');
  });

  test.each(SPECIAL_NAMES)('renders %s as typed through HTML', async name => {
    const alert = { ...ALERT, title: name, body: name };
    const { notification } = await scheduleAlert('android', alert);
    expect(renderHtmlText(notification.title)).toBe(name);
    expect(renderHtmlText(notification.body)).toBe(name);
  });

  test('cancels by id', async () => {
    const { notifier, nativeModule } = loadNotifier('android');
    await notifier.cancelAlert(ALERT.id);
    const [ids] = nativeModule.cancelAllNotificationsWithIds.mock.lastCall;
    expect(ids).toEqual([ALERT.id]);
  });

  test('reports a blocked channel and opens its settings', async () => {
    const { channel } = await scheduleAlert('android', ALERT);
    const { notifier, nativeModule } = loadNotifier('android', {
      isChannelBlocked: true,
    });

    expect((await notifier.getPermissionStatus()).notifications).toBe(false);
    await notifier.openPermissionSettings('notifications');

    expect(nativeModule.openNotificationSettings).toHaveBeenCalledWith(
      channel.id,
    );
  });

  test("opens the app's notification settings after a denial", async () => {
    const { notifier, nativeModule } = loadNotifier('android', {
      authorizationStatus: DENIED,
    });
    await notifier.openPermissionSettings('notifications');
    expect(nativeModule.openNotificationSettings).toHaveBeenCalledWith(null);
  });

  test('opens the exact alarm settings', async () => {
    const { notifier, nativeModule } = loadNotifier('android', {
      alarm: DENIED,
    });
    await notifier.openPermissionSettings('exactAlarms');
    expect(nativeModule.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  });
});

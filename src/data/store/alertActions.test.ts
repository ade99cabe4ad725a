import { isolateText } from '@domain/text';
import { startTestMatch } from '@test/createMatchDriver';
import { START_TIME_MS } from '@test/createFakeClock';
import { dumpTables } from '@test/dumpTables';
import { flushPromises } from '@test/flushPromises';
import { deleteMatch, discardAndStartMatch } from '@test/ownedWrites';

function formatAlertBody(player, teamName) {
  return `${isolateText(player)} (${isolateText(teamName)}) may return`;
}

const SAM_ALERT = formatAlertBody('Sam', 'Riverside');
const KIM_ALERT = formatAlertBody('Kim', 'Rovers');

let driver;
let notifier;

beforeEach(() => {
  driver = startTestMatch({
    sinBinEnabled: true,
    tieBreak: 'extraTimeThenPens',
    goldenGoal: true,
  });
  notifier = driver.services.notifier;
});

async function expectPendingAlerts(expectedBodies) {
  await flushPromises();
  const alerts = [...notifier.pendingAlerts.values()];
  expect(alerts.map(({ body }) => body)).toEqual(expectedBodies);
}

function saveSinBin(team = 'home', player = 'Sam') {
  expect(driver.saveTeamEvent('sinBin', team, player)).toBe('committed');
  return flushPromises();
}

function changeSinBin(command) {
  const [{ eventId }] = driver.getMatch().sinBins;
  expect(driver.dispatchCommand({ ...command, eventId })).toBe('committed');
}

function countCalls(methodName) {
  return notifier.calls.filter(({ method }) => method === methodName).length;
}

function getAlertStatus() {
  return driver.store.getState().alertStatus;
}

function relaunchApp() {
  driver.relaunchStore();
  return driver.store.actions.refreshAlerts();
}

test('an alert fires at endsAt under the stored notificationId', async () => {
  await saveSinBin();
  const [{ notificationId }] = dumpTables(
    driver.services.sqlConnection,
  ).sin_bins;
  driver.advanceClock(10);
  expect(notifier.firedAlerts).toMatchObject([
    { id: notificationId, firesAtMs: START_TIME_MS + 600_000, body: SAM_ALERT },
  ]);
});

test('naming the player replaces the text of the alert', async () => {
  await saveSinBin('home', null);
  await expectPendingAlerts([
    `The ${isolateText('Riverside')} player may return`,
  ]);
  changeSinBin({ name: 'setEventPlayer', field: 'player', text: 'Sam' });
  await expectPendingAlerts([SAM_ALERT]);
});

test.each([
  [6, 0],
  [6, 1],
  [2, 0],
])(
  'a sin bin moved to minute %i at 15:0%i has expired, so no alert fires',
  async (matchMinute, seconds) => {
    driver.advanceClock(15, seconds);
    await saveSinBin();
    changeSinBin({
      name: 'setEventPosition',
      position: { period: '1H', matchMinute, isInBreak: false },
    });
    await flushPromises();
    driver.advanceClock(10);
    expect(notifier.firedAlerts).toEqual([]);
  },
);

test('a sin bin in playing time has no alert while it is paused', async () => {
  discardAndStartMatch(driver, {
    sinBinEnabled: true,
    sinBinUsesPlayingTime: true,
  });
  driver.advanceClock(41);
  await saveSinBin();
  driver.advanceClock(5);
  driver.endPeriods(1);
  await expectPendingAlerts([]);
  driver.advanceClock(15);
  driver.saveTimingEvent('periodStart');
  await flushPromises();
  driver.advanceClock(45);
  expect(notifier.firedAlerts).toMatchObject([
    { firesAtMs: START_TIME_MS + 66 * 60_000 },
  ]);
});

describe('permission', () => {
  test.each([true, false])(
    'is requested once, at the first sin bin, if the answer is %s',
    async isGranted => {
      notifier.grantsPermission = isGranted;
      driver.saveTeamEvent('yellow', 'home', 'Sam');
      await driver.store.actions.refreshAlerts();
      expect(countCalls('requestPermission')).toBe(0);
      await saveSinBin();
      expect(countCalls('requestPermission')).toBe(1);
      await saveSinBin('away', 'Kim');
      expect(countCalls('requestPermission')).toBe(1);
      expect(getAlertStatus().permissions.notifications).toBe(isGranted);
      await expectPendingAlerts(isGranted ? [SAM_ALERT, KIM_ALERT] : []);
    },
  );

  test('is requested at a first sin bin that is paused', async () => {
    discardAndStartMatch(driver, {
      sinBinEnabled: true,
      sinBinUsesPlayingTime: true,
    });
    driver.saveTimingEvent('stoppageStart');
    await flushPromises();
    await saveSinBin();
    expect(countCalls('requestPermission')).toBe(1);
  });

  test('granted in the system settings takes effect on return', async () => {
    notifier.grantsPermission = false;
    await saveSinBin();
    const permissions = { notifications: true, exactAlarms: false };
    notifier.permissions = permissions;
    await driver.store.actions.refreshAlerts();
    expect(getAlertStatus()).toEqual({ permissions, hasFailed: false });
    await expectPendingAlerts([SAM_ALERT]);
  });

  test('that is never answered blocks neither saves nor reconciliation', async () => {
    notifier.requestPermission = () => new Promise(() => {});
    await saveSinBin();
    notifier.permissions.notifications = true;
    await saveSinBin('away', 'Kim');
    await expectPendingAlerts([SAM_ALERT, KIM_ALERT]);
  });

  test('counts as denied if the request rejects', async () => {
    notifier.failingMethods.add('requestPermission');
    await saveSinBin();
    expect(getAlertStatus().permissions.notifications).toBe(false);
  });
});

describe('a notifier failure', () => {
  test.each(['scheduleAlert', 'listAlerts', 'getPermissionStatus'])(
    'in %s keeps the sin bin, is reported, and is repaired at the next save',
    async method => {
      notifier.failingMethods.add(method);
      await saveSinBin();
      expect(getAlertStatus().hasFailed).toBe(true);
      expect(dumpTables(driver.services.sqlConnection).sin_bins).toHaveLength(
        1,
      );

      notifier.failingMethods.clear();
      driver.saveTeamEvent('corner', 'home');
      await expectPendingAlerts([SAM_ALERT]);
      expect(getAlertStatus().hasFailed).toBe(false);
    },
  );

  test('in cancelAlert does not prevent another alert', async () => {
    await saveSinBin();
    notifier.failingMethods.add('cancelAlert');
    driver.saveTeamEvent('red', 'home', 'Sam');
    await saveSinBin('away', 'Kim');
    await expectPendingAlerts([SAM_ALERT, KIM_ALERT]);

    notifier.failingMethods.clear();
    await driver.store.actions.refreshAlerts();
    await expectPendingAlerts([KIM_ALERT]);
  });
});

describe('the alert is cancelled', () => {
  test.each([
    ['Undo', () => driver.undoLastEvent()],
    ['an early return', () => changeSinBin({ name: 'markSinBinReturned' })],
    ['Delete', () => changeSinBin({ name: 'deleteEvent' })],
    ['discarding the match', () => discardAndStartMatch(driver)],
    [
      'deleting the match',
      () => deleteMatch(driver, driver.getMatch().record.id),
    ],
  ])('by %s', async (_, cancelSinBin) => {
    await saveSinBin();
    await expectPendingAlerts([SAM_ALERT]);
    cancelSinBin();
    await expectPendingAlerts([]);
  });

  test.each([
    ['a red card', () => driver.saveTeamEvent('red', 'home', 'Sam')],
    ['a second yellow', () => driver.saveTeamEvent('yellow', 'home', 'Sam')],
    ['the shootout', () => driver.endPeriods(4)],
    ['finishing early', () => driver.terminateMatch()],
    [
      'full time',
      () => {
        driver.saveTeamEvent('goal', 'away');
        driver.endPeriods(2);
      },
    ],
    [
      'a golden goal',
      () => {
        driver.endPeriods(3);
        driver.saveTeamEvent('goal', 'away');
      },
    ],
  ])('by %s, and scheduled again by Undo', async (_, cancelSinBin) => {
    driver.saveTeamEvent('yellow', 'home', 'Sam');
    await saveSinBin();
    const expectedAlerts = new Map(notifier.pendingAlerts);
    cancelSinBin();
    await expectPendingAlerts([]);

    driver.advanceClock(1);
    driver.undoLastEvent();
    await expectPendingAlerts([SAM_ALERT]);
    expect(notifier.pendingAlerts).toEqual(expectedAlerts);
  });

  test('by an Undo that arrives while it is being scheduled', async () => {
    const { scheduleAlert } = notifier;
    let resumeScheduling;
    const schedulingBarrier = new Promise(resolve => {
      resumeScheduling = resolve;
    });
    notifier.scheduleAlert = alert =>
      schedulingBarrier.then(() => scheduleAlert(alert));
    await saveSinBin();
    driver.undoLastEvent();
    await flushPromises();
    resumeScheduling();
    await expectPendingAlerts([]);
    expect(countCalls('scheduleAlert')).toBe(1);
  });
});

describe('a relaunch', () => {
  test('with three overlapping sin bins fires each alert once', async () => {
    for (const player of ['Sam', 'Alex', 'Lee']) {
      await saveSinBin('home', player);
      driver.advanceClock(1);
    }
    for (let minute = 0; minute < 12; minute += 1) {
      await relaunchApp();
      driver.advanceClock(1);
    }
    expect(driver.getMatch().sinBins).toHaveLength(3);
    expect(notifier.firedAlerts).toMatchObject([
      { body: SAM_ALERT, firesAtMs: START_TIME_MS + 600_000 },
      {
        body: formatAlertBody('Alex', 'Riverside'),
        firesAtMs: START_TIME_MS + 660_000,
      },
      {
        body: formatAlertBody('Lee', 'Riverside'),
        firesAtMs: START_TIME_MS + 720_000,
      },
    ]);
  });

  test('repairs a crash between a commit and its reconciliation', async () => {
    await saveSinBin();
    notifier.pendingAlerts = new Map([
      ['stale', { id: 'stale', body: KIM_ALERT }],
    ]);
    await relaunchApp();
    await expectPendingAlerts([SAM_ALERT]);
  });

  test('neither cancels nor repeats an alert that is being delivered', async () => {
    await saveSinBin();
    const dueAlerts = new Map(notifier.pendingAlerts);
    driver.advanceClock(10);
    notifier.pendingAlerts = dueAlerts;
    notifier.calls = [];
    await relaunchApp();
    expect(countCalls('cancelAlert') + countCalls('scheduleAlert')).toBe(0);
  });
});

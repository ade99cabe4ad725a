import { MINUTE_MS } from '@domain/duration';
import { getRemainingMs } from '@domain/match/rules/sinBins';
import { createMatchDriver } from '@test/createMatchDriver';
import { failNextStatement } from '@test/failNextStatement';
import { flushPromises } from '@test/flushPromises';
import { setKeepsScreenOn } from '@test/ownedWrites';
import { recordStatements } from '@test/recordStatements';

const OPERATIONS = {
  advance: ({ services }, durationMs) => services.clock.advanceTime(durationMs),
  shift: ({ services }, offsetMs) => services.clock.shiftWallTime(offsetMs),
  reboot: ({ services }, durationMs) => services.clock.rebootPhone(durationMs),
  start: driver => driver.startMatch({ sinBinEnabled: true }),
  sinBin: driver => driver.saveTeamEvent('sinBin', 'home'),
  tick: ({ store }) => store.actions.checkWallTime(),
  lock: ({ store }) => store.actions.sampleClock(),
  unlock({ store }) {
    store.actions.sampleClock();
    store.actions.refreshAlerts();
  },
  launch(driver) {
    driver.relaunchStore();
    driver.store.actions.refreshAlerts();
  },
  failSample: ({ services }) =>
    failNextStatement(services.sqlConnection, sql =>
      sql.includes('SET clockSample'),
    ),
  corruptSample: ({ services }) =>
    services.sqlConnection.executeSql("UPDATE matches SET clockSample = '{'"),
};

/** Runs comma-separated `OPERATIONS`, each with an optional number of minutes. */
async function runScenario(scenario) {
  const driver = createMatchDriver();
  for (const operation of scenario.split(', ')) {
    const [name, minutes] = operation.split(' ');
    OPERATIONS[name](driver, minutes * MINUTE_MS);
    await flushPromises();
  }
  return driver;
}

describe('from a sin bin at 10:00, five minutes pass', () => {
  test.each([
    'lock, advance 5, unlock',
    'advance 5, launch',
    'reboot 3, advance 2, launch',
    'reboot 1, advance 1, launch, reboot 1, advance 2, launch',
    'failSample, lock, advance 5, failSample, launch',
    ...['shift -60', 'shift 60', 'shift -1440', 'shift 1440'].flatMap(shift => [
      `${shift}, tick, advance 5`,
      `${shift}, tick, advance 5, launch`,
      `${shift}, advance 5, launch`,
      `lock, ${shift}, advance 5, unlock`,
      `${shift}, failSample, tick, advance 5, launch`,
      `${shift}, tick, reboot 3, advance 2, launch`,
      `${shift}, launch, reboot 3, advance 2, launch`,
      `reboot 3, launch, ${shift}, tick, advance 2, launch`,
    ]),
  ])('%s: the clock, the countdown and the alert are right', async scenario => {
    const driver = await runScenario(`start, advance 10, sinBin, ${scenario}`);
    const { clock, notifier } = driver.services;
    expect(driver.getClockText()).toBe('15:00');
    expect(
      getRemainingMs(driver.getMatch().sinBins[0], driver.getNowMs()),
    ).toBe(5 * MINUTE_MS);
    expect([...notifier.pendingAlerts.values()]).toMatchObject([
      { firesAtMs: clock.getWallTimeMs() + 5 * MINUTE_MS },
    ]);
    expect(driver.store.getState().failedWrite).toBeNull();
    driver.saveTeamEvent('goal', 'home');
    expect(driver.listMinuteLabels()).toEqual(['11', '16']);
  });
});

describe('without usable uptime, the wall time counts, back to the last event at most', () => {
  test.each([
    ['start, advance 10, lock, shift 60, reboot 5, launch', '75:00'],
    ['start, advance 10, lock, shift -2, reboot 5, launch', '13:00'],
    ['start, advance 10, lock, shift -60, reboot 5, launch', '10:00'],
    [
      'start, advance 8, sinBin, advance 2, shift -60, reboot 5, launch',
      '08:00',
    ],
    // A forward shift longer than the stored uptime is indistinguishable from a reboot.
    [
      'reboot 0, advance 20, start, advance 10, lock, shift 60, launch',
      '70:00',
    ],
    ['start, advance 10, corruptSample, launch', '10:00'],
    [
      'start, advance 8, sinBin, shift -60, corruptSample, launch, advance 1',
      '09:00',
    ],
    ['start, shift -60, corruptSample, launch, advance 1', '01:00'],
  ])('%s: %s', async (scenario, expectedClockText) => {
    expect((await runScenario(scenario)).getClockText()).toBe(
      expectedClockText,
    );
  });
});

test('a sin bin that expired while the time was set back has no late alert', async () => {
  const { services } = await runScenario(
    'start, sinBin, lock, shift -60, advance 11, launch',
  );
  expect(services.notifier.pendingAlerts.size).toBe(0);
});

test("monotonic time restarts from the phone's time at each kick-off", async () => {
  const driver = await runScenario('start, shift -60, tick');
  driver.terminateMatch();
  driver.startMatch();
  const wallTimeMs = driver.services.clock.getWallTimeMs();
  expect(driver.getNowMs()).toBe(wallTimeMs);
  expect(Date.parse(driver.getMatch().record.createdAt)).toBe(wallTimeMs);
});

test("checkWallTime neither stores nor publishes while the phone's time is unchanged", async () => {
  const { services, store } = await runScenario('start, advance 10');
  const previousState = store.getState();
  expect(
    recordStatements(services.sqlConnection, store.actions.checkWallTime),
  ).toEqual([]);
  expect(store.getState()).toBe(previousState);
});

test('keepsScreenOn is off by default and survives a relaunch', () => {
  const driver = createMatchDriver();
  expect(driver.store.getState().keepsScreenOn).toBe(false);
  for (const keepsScreenOn of [true, false]) {
    setKeepsScreenOn(driver, keepsScreenOn);
    driver.relaunchStore();
    expect(driver.store.getState().keepsScreenOn).toBe(keepsScreenOn);
  }
});

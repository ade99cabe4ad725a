import { DEFAULT_RULES } from '@domain/format/presets';
import { startTestMatch } from '@test/createMatchDriver';
import { failNextCommit } from '@test/failNextCommit';

function failGoal(onCommit?) {
  const driver = startTestMatch();
  driver.saveTeamEvent('corner', 'home');
  driver.advanceClock(11, 58);
  failNextCommit(driver.services.sqlConnection);
  const at = driver.services.clock.getNowMs();
  driver.store.actions.saveEvent({ type: 'goal', team: 'home', at }, onCommit);
  return driver;
}

test('a change is committed, then published, then confirmed', () => {
  const { store, services } = startTestMatch();
  const executeSql = jest.spyOn(services.sqlConnection, 'executeSql');
  const calls = [];
  store.subscribe(() => calls.push(executeSql.mock.lastCall?.[0], 'publish'));
  store.actions.saveEvent(
    { type: 'periodEnd', at: services.clock.getNowMs() },
    () => calls.push('onCommit'),
  );
  expect(calls).toEqual(['COMMIT', 'publish', 'onCommit']);
});

test('a failed write blocks every other write', () => {
  const driver = failGoal();
  const { actions } = driver.store;
  expect([
    driver.saveTeamEvent('corner', 'away'),
    driver.startMatch(),
    actions.undoLastEvent(),
    actions.saveFormat({ name: 'Cup', rules: DEFAULT_RULES }),
    actions.deleteMatch(driver.getMatch().record.id),
  ]).toEqual(Array(5).fill('actionUnavailable'));
  expect(driver.listEventTypes()).toEqual(['corner']);
});

test('Retry stays available until it succeeds, with the original minute', () => {
  const onCommit = jest.fn();
  const driver = failGoal(onCommit);
  driver.advanceClock(5);
  failNextCommit(driver.services.sqlConnection);
  expect(driver.store.actions.retryFailedWrite()).toBe('failed');
  expect(onCommit).not.toHaveBeenCalled();

  expect(driver.store.actions.retryFailedWrite()).toBe('committed');
  expect(onCommit).toHaveBeenCalledTimes(1);
  expect(driver.listMinuteLabels()).toEqual(['1', '12']);
});

test('dismissing drops the write and unblocks the others', () => {
  const onCommit = jest.fn();
  const driver = failGoal(onCommit);
  driver.store.actions.dismissFailedWrite();
  expect(driver.store.actions.retryFailedWrite()).toBe('actionUnavailable');
  driver.saveTeamEvent('yellow', 'away');
  driver.relaunchStore();
  expect(driver.listEventTypes()).toEqual(['corner', 'yellow']);
  expect(onCommit).not.toHaveBeenCalled();
});

import { dumpTables } from '@test/dumpTables';
import { attemptStep, continueScript, playScript } from '@test/matchScript';

const RULES = { sinBinEnabled: true, tieBreak: 'pens' };

test('a preview stores nothing, and equals the state that its command publishes', () => {
  const driver = playScript('+45:00');
  for (const command of [
    { name: 'saveEvent', type: 'periodEnd', at: driver.getNowMs() },
    { name: 'undoLastEvent' },
  ]) {
    const { previous, match } = driver.store.actions.previewCommand(command);
    expect(driver.getMatch()).toBe(previous);
    driver.dispatchCommand(command);
    expect(driver.getMatch()).toEqual(match);
  }
});

describe('Put back', () => {
  const SCRIPT =
    'yellow home Sam, +5:00, stoppageStart, +1:00, stoppageEnd, +50:00, yellow home Sam, sinBin away Kim';

  test.each([
    'undo',
    'delete 1',
    'delete 2',
    'markReturned 5',
    'setTeam 1 away',
    'setClock 3:00',
    'setLength 2 3:00',
    'setEnd 1H 45:00 2:00',
  ])('reverses "%s" exactly', step => {
    const driver = playScript(SCRIPT, RULES);
    const tables = dumpTables(driver.services.sqlConnection);
    continueScript(driver, step);
    expect(dumpTables(driver.services.sqlConnection)).not.toEqual(tables);
    continueScript(driver, '+1:00, restore');
    expect(dumpTables(driver.services.sqlConnection)).toEqual(tables);
  });

  test.each([
    'undo, corner home',
    'undo, setPlayer 1 player Jo',
    'undo, relaunch',
    'undo, restore',
    '+10:00, markReturned 5',
  ])('is not offered after "%s"', steps => {
    expect(
      attemptStep(playScript(`${SCRIPT}, ${steps}`, RULES), 'restore'),
    ).toBe('actionUnavailable');
  });
});

import { screen } from '@testing-library/react-native';
import { createMatchDriver, startTestMatch } from '@test/createMatchDriver';
import { dumpTables } from '@test/dumpTables';
import {
  expectAbsent,
  expectText,
  fillFields,
  pressElements,
  renderApp,
  resumeMatch,
} from '@test/ui/renderApp';

test('an empty app offers only New match', async () => {
  await renderApp(createMatchDriver());
  expect(screen.getByRole('button')).toHaveAccessibleName('New match');
});

test.each([
  [0, '1H'],
  [1, 'HT'],
  [2, 'Break'],
  [3, 'ET HT'],
  [4, 'PENS'],
])('resumes after %i periods at %s', async (periodCount, expectedLabel) => {
  const driver = startTestMatch({ tieBreak: 'extraTimeThenPens' });
  driver.endPeriods(periodCount);
  await resumeMatch(driver);
  expectText('live-period', expectedLabel);
});

describe('New match during a match', () => {
  let driver;
  beforeEach(async () => {
    driver = startTestMatch();
    driver.advanceClock(31);
    await renderApp(driver);
    await pressElements('home-new-match');
  });

  async function kickOffAndLeave() {
    await fillFields({ 'setup-home-name': 'Town', 'setup-away-name': 'City' });
    await pressElements('setup-kick-off', 'header-back');
    expectText('home-resume', 'Town');
  }

  test('can resume it', async () => {
    await pressElements('confirm-cancel');
    expectText('live-clock', '31:00');
  });

  test('deletes it only when the next one kicks off', async () => {
    await pressElements('confirm-accept', 'header-back');
    expectText('home-resume', 'Riverside');
    await pressElements('home-new-match', 'confirm-accept');
    await kickOffAndLeave();
    expect(dumpTables(driver.services.sqlConnection).matches).toHaveLength(1);
  });

  test('can finish and keep it, read-only after the next kick-off', async () => {
    await pressElements('confirm-finish');
    await kickOffAndLeave();
    await pressElements('home-earlier-match');
    expectText('full-time-result', "Ended early at 32'");
    expectAbsent('event-add');
  });
});

test('a damaged current match says so and can be deleted alone', async () => {
  const driver = startTestMatch();
  const { sqlConnection } = driver.services;
  driver.endPeriods(2);
  driver.advanceClock(120);
  driver.startMatch({}, { homeName: 'Town' });
  sqlConnection.executeSql(
    "UPDATE matches SET formatSnapshot = '{' WHERE homeName = 'Town'",
  );
  await renderApp(driver);
  expectText('home-damaged-match', 'Town v Rovers is damaged');
  await pressElements(
    'home-damaged-match',
    'full-time-delete',
    'confirm-accept',
  );
  expectAbsent('home-damaged-match');
  expectText('home-earlier-match', 'Riverside');
  expect(dumpTables(sqlConnection).matches).toMatchObject([
    { homeName: 'Riverside' },
  ]);
});

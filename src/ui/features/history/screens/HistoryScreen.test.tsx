import { fireEvent, screen } from '@testing-library/react-native';
import { HISTORY_PAGE_SIZE } from '@data/store/historyActions';
import { createMatchDriver, startTestMatch } from '@test/createMatchDriver';
import { dumpTables } from '@test/dumpTables';
import {
  expectText,
  flushUpdates,
  pressElements,
  renderApp,
} from '@test/ui/renderApp';

function finishMatches(driver, matchCount: number) {
  for (let index = 0; index < matchCount; index += 1) {
    driver.advanceClock(120);
    driver.startMatch({}, { homeName: `Team ${index}` });
    driver.endPeriods(2);
  }
  return driver;
}

async function openHistory(driver) {
  await renderApp(driver);
  await pressElements('home-history');
}

test('lists matches newest first, with how each ended', async () => {
  const driver = startTestMatch({ tieBreak: 'pens', shootoutKickCount: 3 });
  driver.endPeriods(2);
  [true, false, true, false].forEach(driver.saveKick);
  await openHistory(finishMatches(driver, 1));
  const [newest, oldest] = screen.getAllByTestId('history-item');
  expect(newest).toHaveAccessibleName(/^Team 0 0–0 Rovers.*Mar 2027/);
  expect(oldest).toHaveAccessibleName(/Riverside win 2–0 on penalties$/);
  await pressElements(oldest);
  expectText('full-time-result', 'Riverside win 2–0 on penalties');
});

test('opens even the latest match read-only', async () => {
  const driver = startTestMatch({ tieBreak: 'pens', shootoutKickCount: 1 });
  driver.saveTeamEvent('yellow', 'home');
  driver.endPeriods(2);
  [true, false].forEach(driver.saveKick);
  await openHistory(driver);
  await pressElements('history-item');
  expect(
    screen
      .getAllByRole('button')
      .map(({ props }) => props.testID)
      .sort(),
  ).toEqual(['full-time-copy', 'full-time-delete', 'header-back']);
});

test('loads the next page at the end of the list', async () => {
  await openHistory(finishMatches(createMatchDriver(), 3 * HISTORY_PAGE_SIZE));
  const countLoadedMatches = () =>
    screen.UNSAFE_getAllByProps({ testID: 'history-list' })[0].props.data
      .length;
  const initialCount = countLoadedMatches();
  fireEvent(screen.getByTestId('history-list'), 'endReached');
  await flushUpdates();
  expect(countLoadedMatches()).toBe(initialCount + HISTORY_PAGE_SIZE);
});

test('deletes the opened match with all its rows', async () => {
  const driver = finishMatches(createMatchDriver(), 1);
  await openHistory(driver);
  await pressElements('history-item', 'full-time-delete', 'confirm-accept');
  expect(screen.getByText('No matches yet')).toBeVisible();
  expect(
    Object.values(dumpTables(driver.services.sqlConnection)).flat(),
  ).toEqual([]);
});

test('a damaged match says so, and neither hides nor deletes another', async () => {
  const driver = finishMatches(createMatchDriver(), 2);
  driver.services.sqlConnection.executeSql(
    "UPDATE matches SET formatSnapshot = '{' WHERE homeName = 'Team 0'",
  );
  await openHistory(driver);
  await pressElements(screen.getAllByTestId('history-item')[1]);
  expect(screen.getByText('This match cannot be read')).toBeVisible();
  await pressElements('full-time-delete', 'confirm-accept');
  expectText('history-item', 'Team 1');
});

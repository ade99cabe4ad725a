import { fireEvent, screen } from '@testing-library/react-native';
import { HISTORY_PAGE_SIZE } from '@data/store/historyActions';
import { createMatchDriver, startTestMatch } from '@test/createMatchDriver';
import { dumpTables } from '@test/dumpTables';
import { failNextCommit } from '@test/failNextCommit';
import {
  expectText,
  flushUpdates,
  pressElements,
  renderApp,
} from '@test/ui/renderApp';

async function openHistory(driver, matchCount: number) {
  for (let index = 0; index < matchCount; index += 1) {
    driver.advanceClock(120);
    driver.startMatch({}, { homeName: `Team ${index}` });
    driver.endPeriods(2);
  }
  await renderApp(driver);
  await pressElements('home-history');
}

test('lists matches newest first, with the shootout score', async () => {
  const driver = startTestMatch({ tieBreak: 'pens', shootoutKickCount: 3 });
  driver.endPeriods(2);
  [true, false, true, false].forEach(driver.saveKick);
  await openHistory(driver, 1);
  const [newest, oldest] = screen.getAllByTestId('history-item');
  expect(newest).toHaveAccessibleName(/Mar 2027.*Team 0 0–0 Rovers$/);
  expect(oldest).toHaveAccessibleName(/Riverside 0–0 Rovers, penalties 2–0$/);
  await pressElements(oldest);
  expectText('full-time-result', 'Riverside win 2–0 on penalties');
  expect(screen.queryByTestId('full-time-undo')).toBeNull();
});

test('loads the next page at the end of the list', async () => {
  await openHistory(createMatchDriver(), 3 * HISTORY_PAGE_SIZE);
  const countLoadedMatches = () =>
    screen.UNSAFE_getAllByProps({ testID: 'history-list' })[0].props.data
      .length;
  const initialCount = countLoadedMatches();
  fireEvent(screen.getByTestId('history-list'), 'endReached');
  await flushUpdates();
  expect(countLoadedMatches()).toBe(initialCount + HISTORY_PAGE_SIZE);
});

test('deletes the opened match with all its rows', async () => {
  const driver = createMatchDriver();
  await openHistory(driver, 1);
  await pressElements('history-item', 'full-time-delete', 'confirm-accept');
  expect(screen.getByText('No matches yet')).toBeVisible();
  expect(
    Object.values(dumpTables(driver.services.sqlConnection)).flat(),
  ).toEqual([]);
});

test('leaves the opened match when its deletion is retried after the sheet closed', async () => {
  const driver = createMatchDriver();
  await openHistory(driver, 1);
  failNextCommit(driver.services.sqlConnection);
  await pressElements(
    'history-item',
    'full-time-delete',
    'confirm-accept',
    'confirm-cancel',
    'save-retry',
  );
  expect(screen.getByText('No matches yet')).toBeVisible();
});

import { act, screen } from '@testing-library/react-native';
import { createMatchDriver, startTestMatch } from '@test/createMatchDriver';
import { dumpTables } from '@test/dumpTables';
import { failNextCommit } from '@test/failNextCommit';
import {
  advanceClock,
  expectEvents,
  expectText,
  fillFields,
  pressElements,
  renderApp,
  resumeMatch,
} from '@test/ui/renderApp';

async function failGoalWrite(message?: string) {
  const driver = startTestMatch();
  driver.advanceClock(11);
  await resumeMatch(driver);
  failNextCommit(driver.services.sqlConnection, message);
  await pressElements('action-goal', 'team-home');
  return driver;
}

const waitOneMinute = () => act(() => jest.advanceTimersByTimeAsync(60_000));

test('a failed write shows nothing as saved and disables other writes', async () => {
  const driver = await failGoalWrite('database or disk is full');
  await pressElements('sheet-close');
  await waitOneMinute();
  expectText('toast', 'Not savedStorage is full.');
  expectEvents();
  expectText('live-score-home', '0');
  expect(driver.services.haptics.patterns).toEqual([]);
  expect(screen.getByTestId('action-corner')).toBeDisabled();
});

test('Retry writes once with the original minute and asks for the scorer', async () => {
  const driver = await failGoalWrite();
  await advanceClock(driver, 5);
  failNextCommit(driver.services.sqlConnection);
  await pressElements('save-retry');
  expectText('toast', 'Not saved');
  await pressElements('save-retry');
  expectText('sheet', "Goal saved · 12'");
  expect(screen.queryByTestId('toast')).toBeNull();
  expect(dumpTables(driver.services.sqlConnection).events).toHaveLength(1);
});

test('Dismiss drops the write and says so', async () => {
  await failGoalWrite();
  await pressElements('sheet-close', 'save-dismiss');
  expectText('toast', 'It was not saved.');
  await pressElements('action-corner', 'team-away');
  expectEvents(/Corner/);
  await waitOneMinute();
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('a retried kick-off opens Live Match from any screen above Setup', async () => {
  const driver = createMatchDriver();
  await renderApp(driver);
  await pressElements('home-new-match');
  await fillFields({ 'setup-home-name': 'A', 'setup-away-name': 'B' });
  failNextCommit(driver.services.sqlConnection);
  await pressElements('setup-kick-off', 'setup-formats');
  await advanceClock(driver, 0, 20);
  await pressElements('save-retry');
  expectText('live-clock', '00:20');
});

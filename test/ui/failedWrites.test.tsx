import { act, screen } from '@testing-library/react-native';
import { createMatchDriver, startTestMatch } from '@test/createMatchDriver';
import { dumpTables } from '@test/dumpTables';
import { failNextCommit } from '@test/failNextCommit';
import {
  advanceClock,
  expectAbsent,
  expectEvents,
  expectScore,
  expectText,
  fillFields,
  getEventRow,
  loadStoredMatch,
  pressElements,
  renderApp,
  resumeMatch,
} from '@test/ui/renderApp';

async function pressWithFailure({ services }, ...targets) {
  failNextCommit(services.sqlConnection);
  await pressElements(...targets);
  expectText('toast', 'Not saved');
}

const listHomeNames = ({ services }) =>
  dumpTables(services.sqlConnection).matches.map(match => match.homeName);

const fillTeamNames = () =>
  fillFields({ 'setup-home-name': 'Town', 'setup-away-name': 'City' });

describe('a failed match write', () => {
  let driver;
  beforeEach(async () => {
    driver = startTestMatch();
    driver.saveTeamEvent('yellow', 'away', 'Lee');
    driver.advanceClock(11);
    await resumeMatch(driver);
  });

  test('shows nothing as saved and disables other writes', async () => {
    failNextCommit(driver.services.sqlConnection, 'database or disk is full');
    await pressElements('action-goal', 'team-home', 'sheet-close');
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    expectText('toast', "Not savedGoal 12' for Riverside. Storage is full.");
    expectEvents(/Yellow/);
    expectScore(0, 0);
    expect(driver.services.haptics.patterns).toEqual([]);
    expect(screen.getByTestId('action-corner')).toBeDisabled();
  });

  test('is named by its toast, and Dismiss drops it', async () => {
    for (const [expectedName, ...targets] of [
      ["Sub 12' for Rovers", 'action-sub', 'team-away'],
      ['End of 1H', 'action-period', 'confirm-accept', 'confirm-cancel'],
      ["Stoppage at 12'", 'action-stoppage'],
      ["Undo of Yellow 1' for Rovers", 'action-undo'],
    ]) {
      await pressWithFailure(driver, ...targets);
      expectText('toast', expectedName);
      await pressElements('save-dismiss');
      expectText('toast', `${expectedName} was not saved.`);
    }
    await pressElements('action-corner', 'team-away');
    expectAbsent('toast');
    expect(loadStoredMatch(driver).record.events).toHaveLength(2);
  });

  test('is retried once, with its minute, and then asks for the scorer', async () => {
    await pressWithFailure(driver, 'action-goal', 'team-home');
    await advanceClock(driver, 5);
    await pressWithFailure(driver, 'save-retry');
    await pressElements('save-retry');
    expectText('sheet', "Goal saved · 12'");
    expectAbsent('toast');
    expect(loadStoredMatch(driver).goals).toHaveLength(1);
  });

  test('leaves no empty sheet when Retry removes the opened event', async () => {
    await pressWithFailure(driver, 'action-undo');
    await pressElements('header-back', 'home-resume');
    await pressElements(getEventRow(/Yellow/), 'save-retry');
    expectAbsent('sheet');
    expectEvents();
  });

  test('leaves no stale step when Retry ends the period', async () => {
    await pressWithFailure(driver, 'action-period', 'confirm-accept');
    await pressElements('sheet-close', 'header-back', 'home-resume');
    await pressElements('live-clock', 'save-retry');
    expectAbsent('sheet');
    expectText('live-period', 'HT');
  });

  test('mounts no sheet, which would take the back button, under another screen', async () => {
    await pressWithFailure(driver, 'action-goal', 'team-home');
    await pressElements('sheet-close', 'live-options', 'option-edit-match');
    await pressElements('save-retry');
    expect(
      screen.queryByTestId('sheet', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
    await pressElements('header-back');
    expectText('sheet', 'Who scored?');
  });

  test.each([
    ['event-player', 'player-input', 'player'],
    ['event-reason', 'reason-input', 'note'],
  ])(
    'from %s lets the sheet close, and Retry saves the text',
    async (button, input, field) => {
      await pressElements(getEventRow(/Yellow/), button);
      await fillFields({ [input]: 'Typed text' });
      await pressWithFailure(driver, 'sheet-close');
      expect(screen.getByTestId(input)).toHaveDisplayValue('Typed text');
      await pressElements('sheet-close');
      expectAbsent('sheet');
      await pressElements('save-retry');
      expect(loadStoredMatch(driver).cards[0][field]).toBe('Typed text');
    },
  );

  test('of something else keeps a typed name, and says what to do', async () => {
    await pressElements('action-goal', 'team-home');
    await fillFields({ 'player-input': 'Sam' });
    await pressWithFailure(driver, 'goal-type-penalty', 'sheet-close');
    expectText('sheet', 'Tap Retry or Dismiss');
    await pressElements('save-retry', 'sheet-close');
    expectEvents(/Penalty goal.*Sam/, /Yellow/);
  });

  test('of a name leaves it in its field after Dismiss', async () => {
    await pressElements('action-goal', 'team-home');
    await fillFields({ 'player-input': 'Sam' });
    await pressWithFailure(driver, 'player-save');
    await pressElements('save-dismiss', 'player-save');
    expectEvents(/Goal.*Sam/, /Yellow/);
  });
});

test('a match that is resumed after a failed Kick off stays', async () => {
  const driver = startTestMatch();
  await renderApp(driver);
  await pressElements('home-new-match', 'confirm-accept');
  await fillTeamNames();
  await pressWithFailure(driver, 'setup-kick-off');
  await pressElements('header-back', 'confirm-accept', 'home-resume');
  expectAbsent('save-retry');
  expect(listHomeNames(driver)).toEqual(['Riverside']);
});

test('a failed Kick off is dropped by leaving Setup, and starts at its Retry', async () => {
  const driver = createMatchDriver();
  await renderApp(driver);
  await pressElements('home-new-match');
  await fillTeamNames();
  await pressWithFailure(driver, 'setup-kick-off');
  await pressElements('setup-formats');
  expectAbsent('save-retry');
  await pressWithFailure(driver, 'header-back', 'setup-kick-off');
  await advanceClock(driver, 0, 20);
  await pressElements('save-retry');
  expectText('live-clock', '00:00');
  expect(listHomeNames(driver)).toEqual(['Town']);
});

test('Kick off asks about a match that a retried Undo has reopened', async () => {
  const driver = startTestMatch();
  driver.endPeriods(2);
  await renderApp(driver);
  await pressElements('home-last-match', 'full-time-undo');
  await pressWithFailure(driver, 'confirm-accept');
  await pressElements('full-time-done', 'home-new-match', 'save-retry');
  await fillTeamNames();
  await pressElements('setup-kick-off');
  expectText('sheet', 'A match is in progress');
  expect(listHomeNames(driver)).toEqual(['Riverside']);
});

test('cancelling a failed deletion leaves no Retry', async () => {
  const driver = startTestMatch();
  driver.endPeriods(2);
  await renderApp(driver);
  await pressElements('home-history', 'history-item', 'full-time-delete');
  await pressWithFailure(driver, 'confirm-accept');
  await pressElements('confirm-cancel');
  expectAbsent('save-retry');
  expect(listHomeNames(driver)).toEqual(['Riverside']);

  await pressWithFailure(driver, 'full-time-delete', 'confirm-accept');
  await pressElements('save-retry');
  expect(screen.getByText('No matches yet')).toBeVisible();
});

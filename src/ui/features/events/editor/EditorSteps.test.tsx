import { screen } from '@testing-library/react-native';
import { startTestMatch } from '@test/createMatchDriver';
import {
  expectAbsent,
  expectEvents,
  expectScore,
  expectText,
  fillFields,
  getEventRow,
  pressElements,
  relaunchApp,
  resumeMatch,
  saveDigits,
} from '@test/ui/renderApp';

let driver;

// 1H ended at 48:00, and 2H is in minute 60.
beforeEach(async () => {
  driver = startTestMatch({ subLimit: 1, sinBinEnabled: true });
  driver.saveTeamEvent('subOut', 'away', 'Kim', 'Ola');
  driver.advanceClock(48);
  driver.endPeriods(1);
  driver.advanceClock(15);
  driver.saveTimingEvent('periodStart');
  driver.advanceClock(14);
  driver.saveTeamEvent('sinBin', 'home', 'Sam');
  await resumeMatch(driver);
});

test('a reason is picked or typed', async () => {
  await pressElements(getEventRow(/Sam/), 'event-reason', 'reason-dissent');
  expectEvents(/Sam · Dissent/, /Sub/);
  await pressElements('event-reason');
  await fillFields({ 'reason-input': 'Kicked the flag' });
  await pressElements('reason-save');
  expectText('event-reason', 'Kicked the flag');
});

test("a sin bin's countdown follows its minute, which must have been played", async () => {
  await pressElements(getEventRow(/Sam/), 'event-minute');
  await saveDigits('61');
  expectText('sheet', 'Enter a minute from 1 to 60.');
  await pressElements('digit-minus', 'digit-minus', 'digit-save', 'event-done');
  expectEvents(/^59'/, /Sub/);
  expectText('sin-bin-countdown', '09:00');
});

test('a minute that two periods have asks which', async () => {
  await pressElements(getEventRow(/Sam/), 'event-minute');
  await saveDigits('47');
  expectText('position-2H', "47'");
  await pressElements('position-1H');
  expectEvents(/^45\+2'/, /Sub/);
});

test('an added or edited substitution obeys the limit', async () => {
  await pressElements('event-add', 'event-type-sub');
  expect(screen.getByTestId('team-away')).toBeDisabled();
  await pressElements('team-home', 'position-1H-break', 'player-skip');
  await pressElements(getEventRow(/^HT/), 'event-edit', 'team-away');
  expectText('sheet', 'That team has used all its substitutions.');
  expectEvents(/Sin bin/, /^HT.*Sub.*Riverside/, /Sub/);
});

test('an added event is not saved before its minute', async () => {
  await pressElements(
    'event-add',
    'event-type-goal',
    'team-home',
    'digit-5',
    'sheet-close',
  );
  expectScore(0, 0);
});

test('Put back reverses Delete, and lasts until another change or a launch', async () => {
  await pressElements(getEventRow(/Kim/), 'event-delete');
  expectText('restore-row', "Removed: Sub 1' for Rovers");
  await pressElements('event-restore');
  expectEvents(/Sin bin/, /Kim off, Ola on/);
  await pressElements('action-undo', 'action-stoppage');
  expectAbsent('restore-row');
  await pressElements('action-undo');
  await relaunchApp(driver);
  await pressElements('home-resume');
  expectAbsent('restore-row');
});

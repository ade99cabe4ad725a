import { screen } from '@testing-library/react-native';
import { startTestMatch } from '@test/createMatchDriver';
import {
  advanceClock,
  expectText,
  pressElements,
  resumeMatch,
} from '@test/ui/renderApp';

test('groups goals by scorer and totals each team', async () => {
  const driver = startTestMatch();
  for (const scorer of ['Sam', null, 'SAM']) {
    driver.advanceClock(15);
    driver.saveTeamEvent('goal', 'away', scorer);
  }
  driver.saveTeamEvent('yellow', 'home', 'Lee');
  driver.saveTeamEvent('yellow', 'home', 'Lee');
  await resumeMatch(driver);
  await pressElements('live-options', 'option-finish-match', 'confirm-accept');
  expectText('full-time-result', 'Rovers win 3–0');
  expectText('full-time-goals', "Sam16', 45+1'No name31'");
  expect(screen.getByLabelText('Yellow cards: home 2, away 0')).toBeVisible();
  expect(screen.getByLabelText('Red cards: home 1, away 0')).toBeVisible();
  await pressElements('full-time-done');
  expect(screen.queryByTestId('home-resume')).toBeNull();
});

test('Undo resumes a half that was ended by mistake', async () => {
  const driver = startTestMatch();
  driver.endPeriods(1);
  driver.saveTimingEvent('periodStart');
  driver.advanceClock(30);
  await resumeMatch(driver);
  await pressElements('action-period');
  expectText('sheet', 'End 2H at 30:00?That is full time: Draw, 0–0.');
  await pressElements('confirm-accept');
  await advanceClock(driver, 0, 20);
  await pressElements('full-time-undo', 'confirm-accept');
  expectText('live-clock', '30:20');
});

test('a lead after extra time wins without a shootout', async () => {
  const driver = startTestMatch({ tieBreak: 'extraTimeThenPens' });
  driver.endPeriods(3);
  driver.saveTeamEvent('goal', 'home');
  await resumeMatch(driver);
  await pressElements('action-period', 'action-period', 'confirm-accept');
  expectText('full-time-result', 'Riverside win 1–0 after extra time');
});

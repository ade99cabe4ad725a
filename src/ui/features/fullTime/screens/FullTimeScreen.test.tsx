import { screen } from '@testing-library/react-native';
import { startTestMatch } from '@test/createMatchDriver';
import {
  advanceClock,
  expectAbsent,
  expectText,
  getEventRow,
  pressElements,
  renderApp,
  resumeMatch,
  typePlayerName,
} from '@test/ui/renderApp';

async function openLastMatch(driver) {
  driver.endPeriods(2);
  await renderApp(driver);
  await pressElements('home-last-match');
}

test('groups goals by scorer and totals each team', async () => {
  const driver = startTestMatch();
  for (const scorer of ['Sam', null, 'SAM']) {
    driver.advanceClock(15);
    driver.saveTeamEvent('goal', 'away', scorer);
  }
  driver.saveTeamEvent('yellow', 'home', 'Lee');
  driver.saveTeamEvent('yellow', 'home', 'Lee');
  await openLastMatch(driver);
  expectText('full-time-result', 'Rovers win 3–0');
  expectText('full-time-goals', /Sam 16', 45\+1'\s*No name 31'/);
  expect(screen.getByLabelText('Yellow cards: home 2, away 0')).toBeVisible();
  expect(screen.getByLabelText('Red cards: home 1, away 0')).toBeVisible();
  await pressElements('full-time-done');
  expectAbsent('home-resume');
  expectText('home-last-match', '0–3');
});

test('Undo resumes a half that was ended by mistake', async () => {
  const driver = startTestMatch();
  driver.endPeriods(1);
  driver.saveTimingEvent('periodStart');
  driver.advanceClock(30);
  await resumeMatch(driver);
  await pressElements('action-period');
  expectText('sheet', /End 2H at 30:00\?.*That is full time: Draw, 0–0\./);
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

test('a golden goal opens Full Time after its scorer step', async () => {
  const driver = startTestMatch({ tieBreak: 'extraTime', goldenGoal: true });
  driver.endPeriods(2);
  await resumeMatch(driver);
  await pressElements('action-period', 'action-goal', 'team-away');
  await typePlayerName('Sam');
  expectText('full-time-result', 'Rovers win 1–0 with a golden goal');
  expectText('full-time-goals', "Sam 91'");
});

test('"Result stands" in extra time does not claim that it was completed', async () => {
  const driver = startTestMatch({ tieBreak: 'extraTime' });
  driver.endPeriods(2);
  driver.saveTimingEvent('periodStart');
  driver.saveTeamEvent('goal', 'home');
  driver.advanceClock(1, 30);
  await resumeMatch(driver);
  await pressElements('live-options', 'option-finish-match', 'confirm-accept');
  expectText('full-time-result', /^Riverside win 1–0 · Ended early at 92'$/);
});

test('a card after the whistle is labelled FT, and Copy includes it', async () => {
  const driver = startTestMatch();
  driver.saveTeamEvent('goal', 'home', 'Sam');
  driver.saveTeamEvent('subOut', 'home', 'Sam', 'Kim');
  await openLastMatch(driver);
  await pressElements('full-time-copy');
  expectText('full-time-copy', 'Copied');
  await pressElements(
    'event-add',
    'event-type-red',
    'team-away',
    'position-2H-break',
  );
  await typePlayerName('Lee');
  await pressElements(
    getEventRow(/^FT/),
    'event-reason',
    'reason-abusive-language',
    'event-done',
  );
  expectText('full-time-cards', /FT.*Lee · Abusive language/);
  expectText('full-time-copy', /Copy$/);
  await pressElements('full-time-copy');
  expect(driver.services.clipboard.texts[1].split('\n')).toEqual(
    expect.arrayContaining([
      'Riverside 1–0 Rovers',
      'HT 1–0',
      "1' Goal · Riverside · Sam",
      'FT Red · Rovers · Lee · Abusive language',
      "1' Sub · Riverside · Sam off, Kim on",
    ]),
  );
});

import { screen } from '@testing-library/react-native';
import { startTestMatch } from '@test/createMatchDriver';
import {
  expectAbsent,
  expectText,
  getEventRow,
  pressElements,
  resumeMatch,
} from '@test/ui/renderApp';

async function resumeShootout(outcomes: boolean[] = [], shootoutKickCount = 5) {
  const driver = startTestMatch({ tieBreak: 'pens', shootoutKickCount });
  driver.saveTeamEvent('yellow', 'home', 'Sam');
  driver.endPeriods(2);
  outcomes.forEach(driver.saveKick);
  await resumeMatch(driver);
}

test('either team can kick first, and a later change swaps the kicks', async () => {
  await resumeShootout();
  await pressElements('shootout-first-team', 'shootout-missed');
  expect(screen.getByLabelText('Rovers, kick 1, missed')).toBeVisible();
  expectAbsent('shootout-first-team');
  expectText('shootout-turn', /Riverside to kick.*Round 1 of 5/);
  await pressElements('live-options', 'option-first-team');
  expect(screen.getByLabelText('Riverside, kick 1, missed')).toBeVisible();
});

test("Undo removes a kick, and then the period's end after a confirm", async () => {
  await resumeShootout([true]);
  await pressElements('shootout-undo');
  expectText('shootout-score-home', '0');
  expectText('restore-row', 'Removed: Penalty scored for Riverside');
  await pressElements('shootout-undo', 'confirm-accept');
  expectText('live-period', '2H');
});

test('finishing early gives a draw', async () => {
  await resumeShootout([true]);
  await pressElements('live-options', 'option-finish-match', 'confirm-accept');
  expectText('full-time-result', 'Draw, 0–0 · Ended early in the shootout');
});

test('a kick is switched from its marker or from the event list', async () => {
  await resumeShootout([true]);
  await pressElements(screen.getByLabelText('Riverside, kick 1, scored'));
  expectText('shootout-score-home', '0');
  await pressElements('live-options', 'option-events');
  await pressElements(getEventRow(/Penalty missed/), 'confirm-accept');
  expectText('shootout-score-home', '1');
});

test('a switch that decides the shootout earlier asks, and keeps later kicks uncounted', async () => {
  await resumeShootout([true, true, true], 1);
  await pressElements(
    screen.getByLabelText('Rovers, kick 1, scored'),
    'confirm-accept',
  );
  expectText('full-time-result', 'Riverside win 1–0 on penalties');
  expect(
    screen.getByLabelText('Riverside, kick 2, scored, not counted'),
  ).toBeVisible();
  await pressElements(
    screen.getByLabelText('Rovers, kick 1, missed'),
    'confirm-accept',
  );
  expectText('shootout-turn', /Rovers to kick.*Sudden death/);
});

test('a yellow in the shootout does not count with one from the match', async () => {
  await resumeShootout([true]);
  await pressElements(
    'live-options',
    'option-add-event',
    'event-type-yellow',
    'team-home',
    'position-PENS',
    'player-option',
  );
  expectAbsent('toast');
  await pressElements('live-options', 'option-events');
  expect(getEventRow(/Sam/)).toHaveTextContent(/^PENS.*Yellow/);
});

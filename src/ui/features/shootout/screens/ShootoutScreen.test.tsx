import { screen } from '@testing-library/react-native';
import { startTestMatch } from '@test/createMatchDriver';
import { expectText, pressElements, resumeMatch } from '@test/ui/renderApp';

beforeEach(async () => {
  const driver = startTestMatch({ tieBreak: 'pens' });
  driver.endPeriods(2);
  await resumeMatch(driver);
});

test('the order can change until the first kick', async () => {
  await pressElements('shootout-first-team', 'shootout-missed');
  expect(screen.getByLabelText('Rovers, kick 1, missed')).toBeVisible();
  expect(screen.queryByTestId('shootout-first-team')).toBeNull();
  expectText('shootout-turn', 'Round 1 of 5Riverside to kick');
});

test("Undo removes a kick, and then the period's end after a confirm", async () => {
  await pressElements('shootout-scored', 'shootout-undo');
  expectText('shootout-score-home', '0');
  await pressElements('shootout-undo', 'confirm-accept');
  expectText('live-period', '2H');
});

test('finishing early gives a draw', async () => {
  await pressElements(
    'shootout-scored',
    'live-options',
    'option-finish-match',
    'confirm-accept',
  );
  expectText('full-time-result', 'Draw, 0–0');
});

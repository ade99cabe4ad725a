import { act } from '@testing-library/react-native';
import { startTestMatch } from '@test/createMatchDriver';
import {
  expectAbsent,
  expectText,
  getEventRow,
  pressElements,
  resumeMatch,
  typePlayerName,
} from '@test/ui/renderApp';

beforeEach(async () => {
  const driver = startTestMatch();
  driver.saveTeamEvent('yellow', 'home', 'Sam');
  await resumeMatch(driver);
  await pressElements('action-yellow', 'team-home', 'player-option');
  expectText('toast', 'Second yellow: red card');
});

test('a second yellow warning goes with Undo and returns with Put back', async () => {
  await pressElements('action-undo');
  expectAbsent('toast');
  await pressElements('event-restore');
  expectText('toast', 'Sam is sent off.');
});

test("a second yellow warning goes when the card's player changes", async () => {
  await pressElements(getEventRow(/Second yellow/), 'event-player');
  await typePlayerName('Lee');
  expectAbsent('toast');
});

test('a warning times out', async () => {
  await act(() => jest.advanceTimersByTimeAsync(7000));
  expectAbsent('toast');
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { startTestMatch } from '@test/createMatchDriver';
import {
  advanceClock,
  emitAppState,
  expectAbsent,
  expectText,
  fillFields,
  flushUpdates,
  loadStoredMatch,
  pressElements,
  resumeMatch,
  typePlayerName,
} from '@test/ui/renderApp';

let driver;
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

beforeEach(async () => {
  driver = startTestMatch();
  await resumeMatch(driver);
});

const getHiddenElement = (testID: string) =>
  screen.getByTestId(testID, { includeHiddenElements: true });

const pressBackdrop = () => pressElements(getHiddenElement('sheet-backdrop'));

test.each([
  ['a tap outside', pressBackdrop],
  ['the close button', () => pressElements('sheet-close')],
  [
    'the return key',
    () => fireEvent(screen.getByTestId('player-input'), 'submitEditing'),
  ],
  [
    "Android's back button",
    () => act(async () => addBackListener.mock.lastCall[1]()),
  ],
  [
    "VoiceOver's escape",
    () => fireEvent(screen.getByTestId('sheet'), 'accessibilityEscape'),
  ],
  ['leaving the screen', () => pressElements(getHiddenElement('header-back'))],
])('a scorer is saved by %s', async (_name, closeSheet) => {
  await pressElements('action-goal', 'team-home');
  await fillFields({ 'player-input': 'Sam' });
  await closeSheet();
  await flushUpdates();
  expectAbsent('sheet');
  expect(loadStoredMatch(driver).goals).toMatchObject([{ player: 'Sam' }]);
});

test('Next saves the player going off, and Skip discards only its own text', async () => {
  await pressElements('action-sub', 'team-home');
  expectText('player-save', 'Next');
  await typePlayerName('Sam');
  expect(screen.getByTestId('player-input')).toHaveDisplayValue('');
  await fillFields({ 'player-input': 'Lee' });
  await pressElements('player-skip');
  expect(loadStoredMatch(driver).substitutions).toMatchObject([
    { player: 'Sam', playerIn: null },
  ]);
});

test('a lock, and a change of goal type, leave a name in its field', async () => {
  await pressElements('action-goal', 'team-home');
  await fillFields({ 'player-input': 'Sa' });
  await emitAppState('background');
  driver.advanceClock(3);
  await emitAppState('active');
  await pressElements('goal-type-penalty');
  expect(screen.getByTestId('player-input')).toHaveDisplayValue('Sa');
});

test.each([
  ['a tap outside', pressBackdrop],
  ['a length', () => pressElements('stoppage-length-2')],
  ['Other length', () => pressElements('stoppage-length-other')],
  ['a team', () => pressElements('stoppage-away')],
])('a stoppage reason is saved by %s', async (_name, pressControl) => {
  await pressElements('action-stoppage');
  await advanceClock(driver, 3);
  await pressElements('stoppage-banner');
  await fillFields({ 'stoppage-input': 'Dog on the pitch' });
  await pressControl();
  expect(loadStoredMatch(driver).record.events[0].note).toBe(
    'Dog on the pitch',
  );
});

test('a refused reason keeps its sheet open', async () => {
  await pressElements('action-stoppage', 'event-divider', 'stoppage-away');
  await fillFields({ 'stoppage-input': 'x'.repeat(81) });
  await pressBackdrop();
  expectText('sheet', 'Use at most 80 characters for a reason.');
  await fillFields({ 'stoppage-input': 'Dog on the pitch' });
  await pressElements('stoppage-save');
  expectText('event-divider', 'Dog on the pitch · Rovers');
});

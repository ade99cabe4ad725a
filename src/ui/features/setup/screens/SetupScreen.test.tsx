import { screen } from '@testing-library/react-native';
import { DEFAULT_RULES } from '@domain/format/presets';
import { createMatchDriver } from '@test/createMatchDriver';
import {
  expectText,
  fillFields,
  pressElements,
  renderApp,
} from '@test/ui/renderApp';

async function openSetup(driver = createMatchDriver()) {
  await renderApp(driver);
  await pressElements('home-new-match');
  await fillFields({
    'setup-home-name': ' Riverside ',
    'setup-away-name': 'Rovers',
  });
  return driver;
}

async function kickOffMatch(driver) {
  await pressElements('setup-kick-off');
  driver.relaunchStore();
  return driver.getMatch().record;
}

test('a change to a preset applies to one match, and the preset stays selected', async () => {
  const driver = await openSetup();
  await pressElements('setup-format-7', 'format-extra-time', 'format-shootout');
  expect(await kickOffMatch(driver)).toMatchObject({
    homeName: 'Riverside',
    formatSnapshot: {
      name: '7-a-side',
      halfLengthMin: 25,
      subLimit: null,
      rollingSubs: true,
      tieBreak: 'extraTimeThenPens',
    },
  });
  await pressElements('header-back', 'home-new-match', 'confirm-accept');
  expect(screen.getByTestId('setup-format-7')).toBeChecked();
  expect(screen.getByTestId('format-extra-time')).not.toBeChecked();
});

test.each([
  ['', []],
  ['Summer Cup', [{ name: 'Summer Cup', halfLengthMin: 12, subLimit: 5 }]],
])('Custom with the name "%s" saves %j', async (name, expectedFormats) => {
  const driver = await openSetup();
  await pressElements('setup-format-5', 'setup-format-custom');
  expect(screen.getByTestId('format-half-length')).toHaveDisplayValue('45');
  await fillFields({
    'format-half-length': '12',
    'setup-new-format-name': name,
  });
  expect((await kickOffMatch(driver)).formatSnapshot.halfLengthMin).toBe(12);
  expect(driver.store.getState().savedFormats).toMatchObject(expectedFormats);
});

test('Custom keeps its input while a preset is selected, and never blocks it', async () => {
  const driver = await openSetup();
  await pressElements('setup-format-custom');
  await fillFields({
    'format-half-length': 'abc',
    'setup-new-format-name': '5-a-side',
  });
  await pressElements(
    'setup-kick-off',
    'setup-format-5',
    'setup-format-custom',
  );
  expect(screen.getByTestId('format-half-length')).toHaveDisplayValue('abc');
  expect(screen.getByText(/Enter a half length/)).toBeVisible();
  await pressElements('setup-format-5');
  expect((await kickOffMatch(driver)).formatSnapshot.halfLengthMin).toBe(20);
  expect(driver.store.getState().savedFormats).toEqual([]);
});

test.each([
  ['   ', 'Enter a team name.'],
  ['x'.repeat(31), 'Use at most 30 characters for the team name.'],
])('the team name "%s" is refused and kept', async (name, expectedMessage) => {
  await openSetup();
  await fillFields({ 'setup-away-name': name });
  await pressElements('setup-kick-off');
  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(screen.getByTestId('setup-away-name')).toHaveProp('value', name);
});

test('collapsed rosters are saved, and expand to show an error', async () => {
  const driver = await openSetup();
  await pressElements('setup-rosters');
  await fillFields({ 'setup-home-roster': 'Sam, sam' });
  await pressElements('setup-rosters', 'setup-kick-off');
  expect(screen.getByText(/“sam” is listed twice/)).toBeVisible();
  await fillFields({ 'setup-home-roster': 'Sam; Lee' });
  await pressElements('setup-rosters');
  expect((await kickOffMatch(driver)).rosters).toEqual({
    home: ['Sam', 'Lee'],
    away: [],
  });
});

test('a visit to Formats keeps the input and follows an edit or a deletion', async () => {
  const driver = createMatchDriver();
  driver.store.actions.saveFormat({ name: 'Cup', rules: DEFAULT_RULES });
  await openSetup(driver);
  await pressElements(screen.getByLabelText('Cup'), 'setup-formats');
  await pressElements(screen.getByLabelText('Edit Cup'));
  await fillFields({ 'format-half-length': '30' });
  await pressElements('format-save', 'header-back');
  expectText('format-summary', '2 × 30 min');
  expect(screen.getByTestId('setup-away-name')).toHaveDisplayValue('Rovers');

  await pressElements('setup-formats');
  await pressElements(
    screen.getByLabelText('Delete Cup'),
    'confirm-accept',
    'header-back',
  );
  expect(screen.getByTestId('setup-format-11')).toBeChecked();
  expectText('format-summary', '2 × 45 min');
});

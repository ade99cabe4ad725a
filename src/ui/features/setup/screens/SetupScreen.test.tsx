import { screen } from '@testing-library/react-native';
import { UNSAVED_FORMAT } from '@domain/format/presets';
import {
  createMatchDriver,
  startTestMatch,
  submitOwnedWrite,
} from '@test/createMatchDriver';
import { failNextCommit } from '@test/failNextCommit';
import {
  emitAppState,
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

function createDriverWithFormat() {
  const driver = createMatchDriver();
  const format = { ...UNSAVED_FORMAT, id: 'cup', name: 'Cup' };
  submitOwnedWrite(options => driver.store.actions.saveFormat(format, options));
  return driver;
}

/** Sends the app to the background, ends its process and launches it again. */
async function relaunchApp(driver) {
  await emitAppState('background');
  screen.unmount();
  jest.clearAllMocks();
  await renderApp(driver);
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

test('a visit to Formats keeps the input and follows an edit or a deletion', async () => {
  await openSetup(createDriverWithFormat());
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

test('changes for this match survive renaming the format', async () => {
  const driver = await openSetup(createDriverWithFormat());
  await pressElements(
    'setup-format-cup',
    'format-shootout',
    'format-kick-count-3',
    'format-clock-display-countdown',
    'setup-formats',
    'format-edit',
  );
  await fillFields({ 'format-name': 'Shield', 'format-half-length': '30' });
  await pressElements('format-save', 'header-back');
  expect((await kickOffMatch(driver)).formatSnapshot).toMatchObject({
    name: 'Shield',
    halfLengthMin: 30,
    tieBreak: 'pens',
    shootoutKickCount: 3,
    clockDisplay: 'countdown',
  });
  expect(driver.store.getState().savedFormats).toMatchObject([
    { tieBreak: 'none', clockDisplay: 'period' },
  ]);
});

test('a format created on a visit to Formats is selected on return', async () => {
  await openSetup();
  await pressElements('setup-formats', 'formats-new', 'format-period-count-4');
  await fillFields({ 'format-name': 'U8', 'format-half-length': '10' });
  await pressElements('format-save', 'header-back');
  expect(screen.getByLabelText('U8')).toBeChecked();
  expectText('format-summary', '4 × 10 min');
});

test.each([
  ['12', '12'],
  ['٣٠', '30'],
])(
  'Custom played at %s min starts the next match at %s',
  async (text, expectedText) => {
    await openSetup();
    await pressElements('setup-format-custom');
    await fillFields({ 'format-half-length': text });
    await pressElements(
      'setup-kick-off',
      'header-back',
      'home-new-match',
      'confirm-finish',
    );
    expect(screen.getByTestId('setup-format-custom')).toBeChecked();
    expect(screen.getByTestId('format-half-length')).toHaveDisplayValue(
      expectedText,
    );
  },
);

describe('a failed kick-off', () => {
  test('is retried with the current values', async () => {
    const driver = await openSetup();
    failNextCommit(driver.services.sqlConnection);
    await pressElements('setup-kick-off', 'setup-format-5');
    await fillFields({ 'setup-away-name': 'Oak Park' });
    await pressElements('save-retry');
    expectText('live-clock', '00:00');
    driver.relaunchStore();
    expect(driver.getMatch().record).toMatchObject({
      awayName: 'Oak Park',
      formatSnapshot: { id: '5' },
    });
  });

  test('cannot delete the live match once Setup is left', async () => {
    const driver = startTestMatch();
    await renderApp(driver);
    await pressElements('home-new-match', 'confirm-accept');
    await fillFields({ 'setup-home-name': 'A', 'setup-away-name': 'B' });
    failNextCommit(driver.services.sqlConnection);
    await pressElements('setup-kick-off');
    expect(screen.getByTestId('save-retry')).toBeVisible();
    await pressElements('header-back', 'confirm-accept', 'home-resume');
    expect(screen.queryByTestId('save-retry')).toBeNull();
    driver.relaunchStore();
    expect(driver.getMatch().record.homeName).toBe('Riverside');
  });
});

test.each([
  [['confirm-accept'], 'A', 0],
  [['confirm-finish'], 'A', 1],
  // Resume leaves Setup, which asks before it drops the typed names.
  [['confirm-cancel', 'confirm-accept'], 'Riverside', 0],
])(
  'Kick off asks about a match that Retry reopened: %j',
  async (answerIDs, expectedHomeName, expectedHistoryCount) => {
    const driver = startTestMatch();
    driver.endPeriods(2);
    await renderApp(driver);
    failNextCommit(driver.services.sqlConnection);
    await pressElements('home-last-match', 'full-time-undo', 'confirm-accept');
    await pressElements('full-time-done', 'home-new-match', 'save-retry');
    await fillFields({ 'setup-home-name': 'A', 'setup-away-name': 'B' });
    await pressElements('setup-kick-off');
    expectText('sheet', 'A match is in progress');
    await pressElements(...answerIDs);
    expectText('scoreboard', expectedHomeName);
    driver.relaunchStore();
    expect(driver.getMatch().record.homeName).toBe(expectedHomeName);
    expect(driver.store.getState().history.matches).toHaveLength(
      expectedHistoryCount,
    );
  },
);

describe('the draft', () => {
  test('survives a relaunch, and ends at kick-off', async () => {
    const driver = await openSetup();
    await pressElements(
      'setup-home-kit',
      'setup-home-kit-pink',
      'setup-home-players',
      'setup-format-custom',
    );
    await fillFields({
      'setup-home-roster': 'Sam\nLee',
      'format-half-length': '12',
    });
    await pressElements(screen.getByLabelText('Leave out Sam'));
    await relaunchApp(driver);
    await pressElements('home-new-match');
    expect(await kickOffMatch(driver)).toMatchObject({
      awayName: 'Rovers',
      kitColors: { home: 'pink' },
      rosters: { home: ['Lee'] },
      formatSnapshot: { id: 'custom', halfLengthMin: 12 },
    });
    await pressElements('header-back', 'home-new-match', 'confirm-accept');
    expect(screen.getByTestId('setup-away-name')).toHaveDisplayValue('');
  });

  test('is deleted by Discard', async () => {
    await relaunchApp(await openSetup());
    await pressElements(
      'home-new-match',
      'header-back',
      'confirm-accept',
      'home-new-match',
    );
    expect(screen.getByTestId('setup-away-name')).toHaveDisplayValue('');
  });

  test('holds neither a refused paste nor the id of the match to discard', async () => {
    const driver = startTestMatch();
    await renderApp(driver);
    await pressElements(
      'home-new-match',
      'confirm-accept',
      'setup-home-players',
    );
    await fillFields({
      'setup-home-name': 'Oak Park',
      'setup-home-roster': 'Sam Lee\n'.repeat(64_000),
    });
    await emitAppState('background');
    const [{ value }] = driver.services.sqlConnection.executeSql(
      "SELECT value FROM preferences WHERE name = 'setupDraft'",
    );
    expect(value).toContain('Oak Park');
    expect(value).not.toContain(driver.getMatch().record.id);
    expect(value.length).toBeLessThan(2000);
  });
});

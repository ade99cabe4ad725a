import { screen, within } from '@testing-library/react-native';
import { createMatchDriver, startTestMatch } from '@test/createMatchDriver';
import {
  expectText,
  fillFields,
  pressElements,
  renderApp,
} from '@test/ui/renderApp';

const NAMES = { 'setup-home-name': 'Riverside', 'setup-away-name': 'Rovers' };

async function openSetup(driver = createMatchDriver()) {
  await renderApp(driver);
  await pressElements('home-new-match');
  return driver;
}

async function kickOffMatch(driver) {
  await pressElements('setup-kick-off');
  expectText('live-clock', '00:00');
  driver.relaunchStore();
  return driver.getMatch().record;
}

function expectTexts(testID, expectedTexts) {
  const elements = screen.queryAllByTestId(testID);
  expect(elements).toHaveLength(expectedTexts.length);
  elements.forEach((element, index) =>
    expect(element).toHaveTextContent(expectedTexts[index]),
  );
}

describe('team names', () => {
  test.each([
    ['   ', 'Enter a team name.'],
    ['\u3164\u200b', 'Enter a team name.'],
    ['x'.repeat(31), 'Use at most 30 characters for the team name.'],
    ['RIVERSIDE ', 'Give the two teams different names.'],
  ])('%j is refused and kept', async (name, expectedMessage) => {
    await openSetup();
    await fillFields({ ...NAMES, 'setup-away-name': name });
    await pressElements('setup-kick-off');
    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(screen.getByTestId('setup-away-name')).toHaveProp('value', name);
  });

  test('changing either name resolves a shared one', async () => {
    await openSetup();
    await fillFields({ ...NAMES, 'setup-home-name': 'Rovers' });
    expect(screen.getByText(/different names/)).toBeVisible();
    await fillFields({ 'setup-home-name': 'Rovers B' });
    expect(screen.queryByText(/different names/)).toBeNull();
  });
});

describe('kit colours', () => {
  test('follow a colour in the name', async () => {
    const driver = await openSetup();
    await fillFields({ ...NAMES, 'setup-home-name': 'Blues' });
    expect(screen.getByLabelText('Change home kit colour: blue')).toBeVisible();
    expect((await kickOffMatch(driver)).kitColors).toEqual({
      home: 'blue',
      away: 'green',
    });
  });

  test('swap when a team takes that of its opponent', async () => {
    const driver = await openSetup();
    await pressElements(
      'setup-home-kit',
      'setup-home-kit-orange',
      'setup-away-kit',
      'setup-away-kit-orange',
    );
    await fillFields({ ...NAMES, 'setup-away-name': 'Reds' });
    expect((await kickOffMatch(driver)).kitColors).toEqual({
      home: 'blue',
      away: 'orange',
    });
  });
});

describe('recent teams', () => {
  function createDriverWithHistory() {
    const driver = startTestMatch(
      {},
      {
        kitColors: { home: 'red', away: 'sky' },
        rosters: {
          home: ['#1 Sam Lee', '#2 Coach', 'Marsh, T'],
          away: ['Ilo'],
        },
      },
    );
    driver.terminateMatch();
    return driver;
  }

  async function selectRecentTeam(team, name) {
    await pressElements(
      within(screen.getByTestId(`setup-${team}-card`)).getByLabelText(name),
    );
  }

  test('four taps from Home kick off between two of them', async () => {
    const driver = await openSetup(createDriverWithHistory());
    const { rosters } = driver.getMatch().record;
    await selectRecentTeam('home', 'Rovers');
    expectTexts('setup-away-recent', ['Riverside']);
    await pressElements('setup-away-recent');
    expect(await kickOffMatch(driver)).toMatchObject({
      homeName: 'Rovers',
      awayName: 'Riverside',
      kitColors: { home: 'sky', away: 'red' },
      rosters: { home: rosters.away, away: rosters.home },
    });
  });

  test('clearing one removes its roster, and none replaces a typed roster', async () => {
    const driver = await openSetup(createDriverWithHistory());
    await selectRecentTeam('home', 'Riverside');
    await pressElements('setup-home-clear', 'setup-away-players');
    await fillFields({
      'setup-home-name': 'Oak Park',
      'setup-away-roster': 'Ash',
    });
    await selectRecentTeam('away', 'Rovers');
    expect(await kickOffMatch(driver)).toMatchObject({
      kitColors: { home: 'green', away: 'sky' },
      rosters: { home: [], away: ['Ash'] },
    });
  });

  test('the row expands to show all of them', async () => {
    const driver = createDriverWithHistory();
    for (let index = 0; index < 7; index += 1) {
      driver.startMatch({}, { homeName: `A${index}`, awayName: `B${index}` });
      driver.terminateMatch();
    }
    await openSetup(driver);
    await pressElements('setup-home-all-teams');
    expect(screen.getAllByTestId('setup-home-recent')).toHaveLength(16);
  });
});

describe('a roster', () => {
  async function pasteRoster(text) {
    const driver = await openSetup();
    await pressElements('setup-home-players');
    await fillFields({ ...NAMES, 'setup-home-roster': text });
    return driver;
  }

  test.each([
    [
      'Squad for Saturday:\n7 Sam Lee\nSubs:\n12 Ilo Brandt',
      ['Squad for Saturday:', 'Subs:'],
    ],
    ['Number,Name,Age\n7,Sam Lee,11\n12,Ilo Brandt,10', [/^Number/]],
  ])('%j shows its players and excluded lines', async (text, expectedLines) => {
    await pasteRoster(text);
    expectTexts('roster-player', ['#7 Sam Lee', '#12 Ilo Brandt']);
    expectTexts('roster-excluded', expectedLines);
    expectText('setup-home-players', '2 players');
  });

  test('entries move between the groups, and stay there after an edit', async () => {
    const text = 'Oren Vale\n\n- Sam Lee\n- Ilo Brandt\n- Ash Tolley';
    const driver = await pasteRoster(text);
    await pressElements('roster-excluded');
    await pressElements(
      screen.getByLabelText('Leave out Sam Lee'),
      screen.getByLabelText('Leave out Ilo Brandt'),
    );
    await pressElements(screen.getByLabelText('Add Sam Lee'));
    await fillFields({ 'setup-home-roster': `${text}\n- Remy Quill` });
    expectTexts('roster-excluded', ['Ilo Brandt']);
    expect((await kickOffMatch(driver)).rosters.home).toEqual([
      'Sam Lee',
      'Ash Tolley',
      'Remy Quill',
      'Oren Vale',
    ]);
  });

  test('an excluded line becomes a player without its phone number', async () => {
    await pasteRoster('Sam Lee\nCoach: Jo Marsh 07700 900123');
    await pressElements('roster-excluded');
    expectTexts('roster-player', ['Sam Lee', 'Jo Marsh']);
  });

  test('one tap takes the alternative, until the text is replaced', async () => {
    const driver = await pasteRoster('Lee, Sam\nBrandt, Ilo');
    expectTexts('roster-player', ['Lee, Sam', 'Brandt, Ilo']);
    await pressElements('roster-ambiguity');
    expectTexts('roster-player', ['Lee', 'Sam', 'Brandt', 'Ilo']);
    await fillFields({ 'setup-home-roster': '1. Sam\n2. Ilo\n3. Ash' });
    expectTexts('roster-player', ['Sam', 'Ilo', 'Ash']);
    expectText('roster-interpretation', 'list numbers');
    await pressElements('roster-ambiguity');
    expect((await kickOffMatch(driver)).rosters.home).toEqual([
      '#1 Sam',
      '#2 Ilo',
      '#3 Ash',
    ]);
  });

  test('shows its error while collapsed, and a tap removes one duplicate', async () => {
    const driver = await pasteRoster('Sam; Lee; Sam');
    await pressElements('setup-home-players', 'setup-kick-off');
    expectText('roster-error', '“Sam” is listed twice');
    await pressElements('setup-home-players');
    await pressElements(
      screen.getAllByTestId('roster-player')[2],
      'setup-home-players',
    );
    expect((await kickOffMatch(driver)).rosters).toEqual({
      home: ['Sam', 'Lee'],
      away: [],
    });
  });

  test('of 500 KB gets a short refusal, and one tap undoes the paste', async () => {
    const driver = await pasteRoster('Sam');
    await fillFields({ 'setup-home-roster': 'x '.repeat(250_000) });
    await pressElements('setup-kick-off');
    expectText('roster-error', /^.{0,5}This text is too long.{0,50}$/);
    await pressElements('roster-undo-paste');
    expect((await kickOffMatch(driver)).rosters.home).toEqual(['Sam']);
  });

  test('of 500 players renders only the first 40', async () => {
    await pasteRoster('Sam Lee\n'.repeat(500));
    expect(screen.getAllByTestId('roster-player')).toHaveLength(40);
    expect(screen.getByText('and 460 more')).toBeVisible();
  });
});

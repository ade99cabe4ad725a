import { playScript } from '@test/matchScript';
import { listKnownPlayers, resolveEventPlayer } from './knownPlayers';

test.each([
  ['#8', '8', 'secondYellowRed', '#8', []],
  ['7 Sam Lee', '7', 'secondYellowRed', '7 Sam Lee', []],
  ['No. 7', '٧', 'secondYellowRed', '#7', []],
  ['Yılmaz', 'YILMAZ', 'secondYellowRed', 'Yılmaz', []],
  ['İlkay', 'ilkay', 'secondYellowRed', 'İlkay', []],
  ['Groß', 'GROSS', 'secondYellowRed', 'Groß', []],
  ['José', 'Jose', 'yellow', 'Jose', ['José']],
  ['K. Lee', 'K.Lee', 'yellow', 'K.Lee', ['K. Lee']],
  ['Sam Lee', 'S. Lee', 'yellow', 'S. Lee', ['Sam Lee']],
  ['#7 Sam', '#7 Kim', 'yellow', '#7 Kim', ['#7 Sam']],
  ['#7 Sam', '8', 'yellow', '#8', []],
])(
  'yellows for %j and %j give a %s for %j, and ask about %j',
  (firstText, text, type, player, expectedCandidates) => {
    const driver = playScript(`yellow home ${firstText}, yellow home ${text}`);
    const card = driver.getLastEvent();
    expect(card).toMatchObject({ type, player });
    expect(
      resolveEventPlayer(driver.getMatch().record, card, 'player', text)
        .candidateLabels,
    ).toEqual(expectedCandidates);
  },
);

test('the other player of a substitution is a known player', () => {
  const driver = playScript('subOut home Sam Lee');
  expect(
    resolveEventPlayer(
      driver.getMatch().record,
      driver.getLastEvent(),
      'playerIn',
      'Lee',
    ).candidateLabels,
  ).toEqual(['Sam Lee']);
});

test("a team's known players are its roster and everyone named for it, once each", () => {
  const { record } = playScript(
    'yellow home SAM, yellow away Alex, corner home, goal away Pat, subOut home Alex>Kim, goal away Lee, setGoalType 6 ownGoal, red home',
  ).getMatch();
  // The roster's `Sam` and the card's `SAM` coexist in schema version 1 data.
  const rosters = { home: ['Sam', 'Alex'], away: ['Jo'] };
  expect(listKnownPlayers({ ...record, rosters }, 'home')).toEqual([
    'Sam',
    'Alex',
    'Kim',
    'Lee',
  ]);
});

import { screen } from '@testing-library/react-native';
import { startTestMatch } from '@test/createMatchDriver';
import {
  expectAbsent,
  expectEvents,
  expectScore,
  expectText,
  fillFields,
  getEventRow,
  loadStoredMatch,
  pressElements,
  resumeMatch,
  typePlayerName,
} from '@test/ui/renderApp';

const ROSTERS = {
  rosters: {
    home: ['#7 Sam Lee', '#9 Kim', '#4 Ola', '#5 Ben'],
    away: ['#2 Ng'],
  },
};

async function enterHomeEvent(driver, action: string, name: string) {
  await resumeMatch(driver);
  await pressElements(`action-${action}`, 'team-home');
  await typePlayerName(name);
}

const listOptionLabels = () =>
  screen
    .getAllByTestId('player-option')
    .map(option => option.props.accessibilityLabel);

describe('the picker', () => {
  test('marks each status and lists likely players first', async () => {
    const driver = startTestMatch({ sinBinEnabled: true }, ROSTERS);
    ['7', '7', '5'].forEach(name =>
      driver.saveTeamEvent('yellow', 'home', name),
    );
    driver.saveTeamEvent('sinBin', 'home', 'Kim');
    driver.saveTeamEvent('subOut', 'home', 'Ola');
    await resumeMatch(driver);
    await pressElements('action-goal', 'team-home');
    expect(listOptionLabels()).toEqual([
      '#5 Ben, On a yellow',
      '#7 Sam Lee, Sent off',
      '#9 Kim, In sin bin',
      '#4 Ola, Off',
    ]);
    expectAbsent('digit-1');
  });

  test('is a digit pad for a team without a roster', async () => {
    await resumeMatch(startTestMatch());
    await pressElements(
      'action-goal',
      'team-home',
      'digit-1',
      'digit-2',
      'digit-delete',
      'digit-0',
      'player-save',
    );
    expectEvents(/Goal.*#10/);
  });

  test("offers the other team's players for an own goal", async () => {
    await resumeMatch(startTestMatch({}, ROSTERS));
    await pressElements('action-goal', 'team-home', 'goal-type-ownGoal');
    expect(listOptionLabels()).toEqual(['#2 Ng']);
    await pressElements('player-option');
    expectScore(1, 0);
    expectEvents(/Own goal.*#2 Ng/);
    await pressElements('event-item', 'event-player', 'goal-type-ownGoal');
    expectEvents(/Goal.*Tap to add scorer/);
  });
});

describe('a typed name', () => {
  test('is set, changed and cleared from the list', async () => {
    const driver = startTestMatch(
      {},
      { homeName: "Robert'); DROP TABLE events;--" },
    );
    driver.saveTeamEvent('goal', 'home');
    driver.advanceClock(9);
    await resumeMatch(driver);
    await pressElements('event-item');
    await fillFields({ 'player-input': 'Sam' });
    await pressElements('event-edit');
    expectText('event-player', 'Sam');
    await pressElements('event-player');
    await typePlayerName('<b>Ng</b> 🧤');
    expectEvents(/^1'.*<b>Ng<\/b> 🧤/);
    expectEvents(/Robert'\); DROP TABLE events;--/);
    await pressElements('event-player', 'player-clear');
    expectEvents(/Tap to add scorer/);
  });

  test('that is too long stays in its field, and the event stays saved', async () => {
    const name = 'x'.repeat(41);
    await enterHomeEvent(startTestMatch(), 'yellow', name);
    expectText('sheet', 'Use at most 40 characters for a name.');
    expect(screen.getByTestId('player-input')).toHaveDisplayValue(name);
    expectEvents(/Yellow.*Tap to add player/);
  });

  test('on an earlier yellow makes the later one red, with a warning', async () => {
    const driver = startTestMatch();
    driver.saveTeamEvent('yellow', 'home');
    driver.saveTeamEvent('yellow', 'home', 'José');
    await resumeMatch(driver);
    await pressElements(getEventRow(/Tap to add/));
    await typePlayerName(' JOSÉ ');
    expectEvents(/Second yellow, red.*José/, /Yellow.*José/);
    expectText('toast', 'José is sent off. No red needs adding.');
  });

  test.each([
    ['#8', '8'],
    ['7 Sam Lee', '7'],
    ['Yılmaz', 'YILMAZ'],
  ])('gives a second yellow for %s and %s', async (firstName, secondName) => {
    const driver = startTestMatch();
    driver.saveTeamEvent('yellow', 'home', firstName);
    await enterHomeEvent(driver, 'yellow', secondName);
    expectAbsent('sheet');
    expectEvents(/Second yellow, red/, /Yellow/);
  });

  test.each([
    ['José', 'Jose'],
    ['K. Lee', 'K.Lee'],
  ])(
    'like %s is saved as %s, and then questioned',
    async (knownName, typedName) => {
      const driver = startTestMatch();
      driver.saveTeamEvent('yellow', 'home', knownName);
      await enterHomeEvent(driver, 'yellow', typedName);
      expectText('sheet', `Is this ${knownName}?`);
      expect(loadStoredMatch(driver).cards[1]).toMatchObject({
        type: 'yellow',
        player: typedName,
      });
    },
  );

  test('that several players share offers each of them', async () => {
    const driver = startTestMatch(
      {},
      { rosters: { home: ['Sam Lee', 'Kim Lee'], away: [] } },
    );
    await enterHomeEvent(driver, 'goal', 'Lee');
    await pressElements('player-candidate');
    expectEvents(/Goal.*Kim Lee/);
  });
});

describe('an unlikely player', () => {
  test('with a red after two yellows can have that card removed', async () => {
    const driver = startTestMatch();
    ['Sam', 'Sam'].forEach(name =>
      driver.saveTeamEvent('yellow', 'home', name),
    );
    await enterHomeEvent(driver, 'red', 'sam');
    expectText('sheet', 'Sam has already been sent off.');
    await pressElements('confirm-accept');
    expectEvents(/Second yellow, red/, /Yellow/);
  });

  test('who keeps a red after two yellows has one red in the totals', async () => {
    const driver = startTestMatch({ periodCount: 1 });
    ['Sam', 'Sam'].forEach(name =>
      driver.saveTeamEvent('yellow', 'home', name),
    );
    await enterHomeEvent(driver, 'red', 'Sam');
    await pressElements('confirm-cancel', 'action-period', 'confirm-accept');
    expect(screen.getByLabelText('Red cards: home 1, away 0')).toBeVisible();
  });

  test('who comes on from the sin bin can be changed or kept', async () => {
    const driver = startTestMatch({ sinBinEnabled: true });
    driver.saveTeamEvent('sinBin', 'home', 'Sam');
    await enterHomeEvent(driver, 'sub', 'Kim');
    await typePlayerName('Sam');
    expectText('sheet', 'Sam is in the sin bin.');
    await pressElements('confirm-cancel');
    expect(loadStoredMatch(driver).substitutions[0].playerIn).toBeNull();
    await typePlayerName('Sam');
    await pressElements('confirm-accept');
    expectEvents(/Kim off, Sam on/, /Sin bin/);
  });

  test('who was replaced is refused without rolling substitutions', async () => {
    const driver = startTestMatch();
    driver.saveTeamEvent('subOut', 'home', 'Sam', 'Lee');
    await enterHomeEvent(driver, 'sub', 'Kim');
    for (const label of ['Sam, Off', 'Lee, Already on', 'Kim, In this sub']) {
      expect(screen.getByLabelText(label)).toBeDisabled();
    }
    await typePlayerName('Sam');
    expectText('sheet', 'Sam has already been replaced');
  });
});

import { DEFAULT_RULES, PRESET_FORMATS } from '@domain/format/presets';
import { createMatchDriver } from '@test/createMatchDriver';
import { dumpTables } from '@test/dumpTables';
import { deleteMatch } from '@test/ownedWrites';

let driver;

beforeEach(() => {
  driver = createMatchDriver();
});

/** Returns the id of the match. */
function playMatch(setup, rules = {}) {
  driver.startMatch(rules, setup);
  driver.terminateMatch();
  return driver.getMatch().record.id;
}

function loadSuggestions() {
  return driver.store.actions.loadSetupSuggestions();
}

function listRecentNames() {
  return loadSuggestions().recentTeams.map(({ name }) => name);
}

test('each recent team is listed once, as in the match that kicked off last', () => {
  playMatch({ rosters: { home: ['Sam'], away: ['Kim'] } });
  driver.services.clock.shiftWallTime(-3_600_000);
  playMatch({
    homeName: 'Albion',
    awayName: 'RIVERSIDE',
    kitColors: { home: 'white', away: 'red' },
    rosters: { home: [], away: ['#7 Sam'] },
  });
  expect(loadSuggestions().recentTeams).toEqual([
    { name: 'Albion', kitColor: 'white', players: [] },
    { name: 'RIVERSIDE', kitColor: 'red', players: ['#7 Sam'] },
    { name: 'Rovers', kitColor: 'blue', players: ['Kim'] },
  ]);
});

test('recent teams follow Edit match', () => {
  playMatch();
  const setup = { ...driver.getMatch().record, homeName: 'Albion' };
  driver.dispatchCommand({ name: 'editMatch', setup });
  expect(listRecentNames()).toEqual(['Albion', 'Rovers']);
});

test('recent teams come from the last 30 matches', () => {
  for (let index = 0; index <= 30; index += 1) {
    playMatch({ homeName: `Team ${index}` });
  }
  expect(listRecentNames().at(-1)).toBe('Team 1');
});

test('deleting a match removes what it suggested', () => {
  const ids = [
    playMatch({ homeName: 'Albion' }, { halfLengthMin: 12, periodCount: 4 }),
    playMatch({ homeName: 'Borough' }, { halfLengthMin: 30 }),
    playMatch({ homeName: 'City', formatSnapshot: PRESET_FORMATS[1] }),
  ];
  for (const [expectedNames, lastFormatId, rules] of [
    [['City', 'Rovers', 'Borough', 'Albion'], '7', { halfLengthMin: 30 }],
    [['Borough', 'Rovers', 'Albion'], 'custom', { halfLengthMin: 30 }],
    [['Albion', 'Rovers'], 'custom', { halfLengthMin: 12, periodCount: 4 }],
  ]) {
    expect(listRecentNames()).toEqual(expectedNames);
    expect(loadSuggestions().lastFormatId).toBe(lastFormatId);
    expect(loadSuggestions().lastCustomRules).toEqual({
      ...DEFAULT_RULES,
      ...rules,
    });
    deleteMatch(driver, ids.pop());
    driver.relaunchStore();
  }
  expect(loadSuggestions()).toEqual({
    recentTeams: [],
    lastFormatId: null,
    lastCustomRules: null,
  });
  expect(
    Object.values(dumpTables(driver.services.sqlConnection)).flat(),
  ).toEqual([]);
});

import { UNSAVED_FORMAT } from '@domain/format/presets';
import { startTestMatch } from '@test/createMatchDriver';
import { saveFormat } from '@test/ownedWrites';

/** Returns a connection to a finished match and a live one with two events. */
function createPopulatedConnection() {
  const driver = startTestMatch();
  driver.endPeriods(2);
  driver.startMatch({ sinBinEnabled: true });
  driver.saveTeamEvent('sinBin', 'home');
  driver.saveTeamEvent('goal', 'home');
  for (const name of ['Cup', 'League']) {
    saveFormat(driver, { ...UNSAVED_FORMAT, id: name, name });
  }
  return driver.services.sqlConnection;
}

test('every table is STRICT', () => {
  expect(
    createPopulatedConnection().executeSql(
      "SELECT name, strict FROM pragma_table_list WHERE name NOT LIKE 'sqlite%' ORDER BY name",
    ),
  ).toEqual(
    [
      'events',
      'formats',
      'matches',
      'period_runs',
      'preferences',
      'rosters',
      'sin_bins',
    ].map(name => ({ name, strict: 1 })),
  );
});

test.each([
  [
    "UPDATE matches SET status = 'halfTime', winner = NULL WHERE status = 'finished'",
    'matches_unfinished',
  ],
  ["UPDATE matches SET clockSample = '{}'", 'matches_current'],
  ["UPDATE matches SET winner = 'home'", 'CHECK'],
  ['UPDATE events SET seq = 1', 'events.matchId, events.seq'],
  ["UPDATE events SET id = 'same' WHERE type <> 'sinBin'", 'events.id'],
  ["UPDATE events SET team = 'visitors'", 'CHECK'],
  ['UPDATE events SET at = 1.5', 'cannot store REAL'],
  ["UPDATE events SET matchId = 'missing' WHERE type = 'goal'", 'FOREIGN KEY'],
  ["UPDATE period_runs SET matchId = matchId || '?'", 'FOREIGN KEY'],
  ["UPDATE period_runs SET period = '1H'", 'UNIQUE'],
  ["UPDATE rosters SET matchId = matchId || '?'", 'FOREIGN KEY'],
  ["UPDATE rosters SET team = 'home'", 'UNIQUE'],
  ["UPDATE sin_bins SET eventId = 'missing'", 'FOREIGN KEY'],
  ["UPDATE formats SET name = 'Cup'", 'formats.name'],
])('the schema refuses %s', (sql, expectedMessage) => {
  const connection = createPopulatedConnection();
  expect(() => connection.executeSql(sql)).toThrow(expectedMessage);
});

import { startTestMatch } from '@test/createMatchDriver';
import { deleteMatch, discardAndStartMatch } from '@test/ownedWrites';

/** Returns the full scans of tables that grow with History, with their SQL. */
function listTableScans(connection, operation) {
  const executeSql = jest.spyOn(connection, 'executeSql');
  operation();
  const queries = executeSql.mock.calls.filter(([sql]) =>
    /^(SELECT|UPDATE|DELETE)/.test(sql),
  );
  expect(queries).not.toEqual([]);
  return queries.flatMap(([sql, parameters]) =>
    connection
      .executeSql(`EXPLAIN QUERY PLAN ${sql}`, parameters)
      // These two partial indexes hold at most one row.
      .filter(({ detail }) => !/matches_(current|unfinished)/.test(detail))
      .filter(({ detail }) =>
        /^SCAN (matches|events|rosters|period_runs|sin_bins)|AUTOMATIC/.test(
          detail,
        ),
      )
      .map(() => sql),
  );
}

test.each([
  ['a launch', driver => driver.relaunchStore()],
  ['a kick-off', driver => discardAndStartMatch(driver)],
  ['finishing a match', driver => driver.terminateMatch()],
  [
    'deleting a match',
    driver => deleteMatch(driver, driver.getMatch().record.id),
  ],
])('%s scans no table that grows with History', (_, operation) => {
  const driver = startTestMatch();
  expect(
    listTableScans(driver.services.sqlConnection, () => operation(driver)),
  ).toEqual([]);
});

test("Setup's suggestions scan only the last rows of matches", () => {
  const { services, store } = startTestMatch();
  expect(
    listTableScans(services.sqlConnection, store.actions.loadSetupSuggestions),
  ).toEqual(
    Array(2).fill(
      expect.stringContaining('FROM matches ORDER BY rowid DESC LIMIT'),
    ),
  );
});

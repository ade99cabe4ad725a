import { readFileSync } from 'node:fs';
import { createMatchDriver } from '@test/createMatchDriver';
import { createTestServices } from '@test/createTestServices';

test('a database of schema version 1 opens whole', () => {
  const services = createTestServices();
  readFileSync('test/fixtures/schemaVersion1.sql', 'utf8')
    .split(/\r?\n/)
    .filter(line => line.endsWith(';'))
    .forEach(sql => services.sqlConnection.executeSql(sql));

  const driver = createMatchDriver(services);
  driver.advanceClock(135);
  driver.store.actions.loadFirstHistoryPage();

  expect(driver.getClockText()).toBe('14:00');
  expect(driver.store.getState()).toMatchObject({
    savedFormats: [{ name: 'County Cup', halfLengthMin: 30, tieBreak: 'pens' }],
    history: {
      matches: [
        { formatName: 'County Cup', shootoutScore: { home: 0, away: 2 } },
      ],
    },
    match: {
      sinBins: [{ player: 'Kim', returned: false }],
      record: {
        rosters: { home: ['José', 'Sam'], away: [] },
        events: [
          { type: 'goal', player: 'José', matchMinute: 11 },
          { type: 'stoppageStart', team: 'away', note: 'Injury' },
          { type: 'stoppageEnd' },
          { type: 'clockCorrection', correctionMs: 60_000 },
          { type: 'subOut', player: 'José', playerIn: 'Sam' },
          { type: 'sinBin', team: 'away' },
        ],
      },
    },
  });
});

import { MINUTE_MS } from '@domain/duration';
import { createMatchDriver } from '@test/createMatchDriver';
import { createTestServices } from '@test/createTestServices';
import { loadFixture } from '@test/loadFixture';

test('a database of schema version 1 opens whole', () => {
  const services = createTestServices();
  loadFixture(services.sqlConnection, 'schemaVersion1');

  services.clock.advanceTime(135 * MINUTE_MS);
  const driver = createMatchDriver(services);

  expect(driver.getClockText()).toBe('14:00');
  expect(driver.store.getState()).toMatchObject({
    savedFormats: [{ name: 'County Cup', halfLengthMin: 30, tieBreak: 'pens' }],
    history: {
      matches: [
        {
          formatName: 'County Cup',
          result: { shootoutScore: { home: 0, away: 2 } },
        },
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

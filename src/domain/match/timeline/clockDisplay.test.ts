import { parseDuration, playScript } from '@test/matchScript';
import { convertToElapsedMs } from './clockDisplay';

test.each([
  ['period', '10:05', '10:05', '56'],
  ['match', '10:05', '55:05', '56'],
  ['countdown', '10:05', '34:55', '56'],
  ['countdown', '44:59.5', '00:01', '90'],
  ['countdown', '45:00.999', '00:00', '90+1'],
  ['countdown', '45:01', '+0:01', '90+1'],
])(
  'the %s display shows %s of 2H as %s, in minute %s',
  (clockDisplay, elapsed, expectedText, expectedLabel) => {
    const driver = playScript(
      `periodEnd, periodStart, +${elapsed}, goal home`,
      { clockDisplay },
    );
    expect(driver.getClockText()).toBe(expectedText);
    expect(driver.listTeamEvents()).toEqual([`goal ${expectedLabel}`]);
  },
);

test.each([
  ['period', '10:05'],
  ['match', '55:05'],
  ['countdown', '34:55'],
])('on the %s display, a typed %s is 10:05 of 2H', (clockDisplay, text) => {
  const { record, currentRun } = playScript('periodEnd, periodStart', {
    clockDisplay,
  }).getMatch();
  expect(
    convertToElapsedMs(record.formatSnapshot, currentRun, parseDuration(text)),
  ).toBe(605_000);
});

import { playScript } from '@test/matchScript';

const RULES = { tieBreak: 'extraTimeThenPens', goldenGoal: true };
const EXTRA_TIME = 'endPeriods 2, periodStart';

test.each([
  ['periodEnd, periodStart', true, 'live', null],
  [EXTRA_TIME, true, 'finished', 'away'],
  [`goal home, goal away, ${EXTRA_TIME}`, true, 'finished', 'away'],
  ['endPeriods 3', true, 'finished', 'away'],
  ['endPeriods 3, periodStart', true, 'finished', 'away'],
  [EXTRA_TIME, false, 'live', null],
  [`${EXTRA_TIME}, corner home, add 10 goal home`, true, 'live', null],
])(
  'an away goal after "%s" with goldenGoal %s leaves the match %s',
  (script, goldenGoal, status, winner) => {
    const driver = playScript(`${script}, goal away Sam`, {
      ...RULES,
      goldenGoal,
    });
    expect(driver.getMatch()).toMatchObject({ status, winner });
    expect(driver.getLastEvent().player).toBe('Sam');
  },
);

test.each([
  ['undo', 'live', '05:00'],
  ['add 10 goal home', 'live', '05:00'],
  ['setPosition 5 80', 'live', '05:00'],
  ['setTeam 5 home', 'finished', '03:00'],
  ['add FT red home, setPosition 5 92', 'finished', '01:00'],
  ['undo, corner home, +1:00, add 92 goal away', 'finished', '05:00'],
])(
  '2 min after a golden goal at 03:00, "%s" leaves the match %s at %s',
  (steps, status, expectedClock) => {
    const driver = playScript(
      `${EXTRA_TIME}, +3:00, goal away, +2:00, ${steps}`,
      RULES,
    );
    expect(driver.getMatch().status).toBe(status);
    expect(driver.getClockText()).toBe(expectedClock);
  },
);

test('reopening the period moves a card from full time into it', () => {
  const driver = playScript(
    `${EXTRA_TIME}, +3:00, goal away, add FT red home, delete 5`,
    RULES,
  );
  expect(driver.listTeamEvents()).toEqual(['red 94']);
});

test('a golden goal entered in a break leaves that break its label', () => {
  const driver = playScript('endPeriods 3, subOut home, goal home', RULES);
  expect(driver.listTeamEvents()).toEqual(['goal 91', 'subOut ET HT']);
});

import { attemptStep, continueScript, playScript } from '@test/matchScript';

test('a goal tapped at 11:58 and committed at 12:04 is in minute 12', () => {
  const driver = playScript('+11:58');
  const at = driver.getNowMs();
  continueScript(driver, '+0:03, stoppageStart, +0:03');
  driver.dispatchCommand({ name: 'saveEvent', type: 'goal', team: 'home', at });
  expect(driver.getMatch().goals).toMatchObject([
    {
      at,
      matchMinute: 12,
      isMinuteManual: false,
      player: null,
      goalType: null,
    },
  ]);
});

test.each([
  { type: 'periodEnd' },
  { type: 'matchTermination', isAbandoned: false },
])(
  'a $type never precedes a stoppage that was tapped while its confirm was open',
  input => {
    const driver = playScript('+45:00');
    const at = driver.getNowMs();
    continueScript(driver, '+0:10, stoppageStart, +0:20, stoppageEnd, +0:05');
    driver.dispatchCommand({ name: 'saveEvent', ...input, at });
    expect(driver.getMatch().currentRun.endedAt).toBe(at + 30_000);
  },
);

test('each timing action is one row without a team', () => {
  const driver = playScript(
    'correctClock 1:00, stoppageStart, stoppageEnd, periodEnd, periodStart, finish',
  );
  expect(
    driver.getMatch().record.events.map(({ seq, team }) => team ?? seq),
  ).toEqual([1, 2, 3, 4, 5, 6]);
});

test('seq is the highest plus one, so a gap overwrites nothing', () => {
  const driver = playScript(
    'corner home, red home, goal home, delete 1, yellow home, relaunch',
  );
  expect(driver.getMatch().record.events).toMatchObject([
    { seq: 2, type: 'red' },
    { seq: 3, type: 'goal' },
    { seq: 4, type: 'yellow' },
  ]);
});

test.each([
  ['goal', '23'],
  ['corner', '45+2'],
  ['sinBin', '47'],
  ['subOut', 'HT'],
  ['yellow', 'PENS'],
  ['red', 'FT'],
])('after the match, a %s can be added at %s', (type, label) => {
  const driver = playScript(
    `+47:00, endPeriods 2, kicks 10 10 10, add ${label} ${type} away, relaunch`,
    { tieBreak: 'pens', sinBinEnabled: true },
  );
  expect(driver.listTeamEvents()).toEqual([`${type} ${label}`]);
  expect(driver.getLastEvent()).toMatchObject({
    team: 'away',
    isMinuteManual: true,
  });
});

test.each(['sinBin home', 'add 1 sinBin home'])(
  '"%s" is refused if the format has no sin bins',
  step => {
    expect(attemptStep(playScript(''), step)).toBe('actionUnavailable');
  },
);

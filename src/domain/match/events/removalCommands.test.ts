import { attemptStep, continueScript, playScript } from '@test/matchScript';

test('Undo removes the highest seq and ignores later updates', () => {
  const driver = playScript(
    '+9:00, sinBin home, add 2 corner away, setPlayer 1 player Sam, markReturned 1, undo',
    { sinBinEnabled: true },
  );
  expect(driver.listEventTypes()).toEqual(['sinBin']);
  expect(driver.getMatch().sinBins).toMatchObject([
    { player: 'Sam', returned: true },
  ]);
});

test.each([
  ['periodEnd, periodStart, +30:00, periodEnd, +0:20', 'live', '30:20', []],
  ['+45:00, periodEnd, +15:00, periodStart', 'halfTime', '45:00', []],
  ['+10:00, correctClock -1:00', 'live', '10:00', []],
  ['+10:00, stoppageStart, +1:00, periodEnd, +1:00', 'live', '10:00', []],
  ['+10:00, abandon, +1:00', 'live', '11:00', []],
  ['+50:00, red home, setEnd 1H 46:00', 'live', '50:00', ['red 45+6']],
  [
    'red home, +45:00, periodEnd, setPosition 1 HT, +2:00',
    'live',
    '47:00',
    ['red 45+1'],
  ],
  [
    'red home, goal home, +45:00, periodEnd, +15:00, periodStart, +9:00, setPosition 1 50, setPosition 2 50',
    'halfTime',
    '45:00',
    ['goal 45+1', 'red HT'],
  ],
])(
  'Undo after "%s" gives %s at %s with %j',
  (script, status, expectedClock, expectedEvents) => {
    const driver = playScript(`${script}, undo, relaunch`);
    expect(driver.getMatch()).toMatchObject({ status, winner: null });
    expect(driver.getClockText()).toBe(expectedClock);
    expect(driver.listTeamEvents()).toEqual(expectedEvents);
  },
);

test('Undo of a kick re-times nothing', () => {
  const driver = playScript('yellow home Sam, endPeriods 2, yellow home Sam', {
    tieBreak: 'extraTimeThenPens',
  });
  driver.editMatch({ tieBreak: 'pens' });
  continueScript(driver, 'kicks 1, undo');
  expect(driver.listTeamEvents()).toEqual([
    'yellow 1',
    'secondYellowRed Break',
  ]);
});

test('deleting a stoppage removes its own end and no other event', () => {
  const driver = playScript(
    'stoppageStart, red home, stoppageEnd, stoppageStart, stoppageEnd, delete 1',
  );
  expect(driver.getMatch().record.events.map(({ seq }) => seq)).toEqual([
    2, 4, 5,
  ]);
});

test.each([
  ['periodEnd', 1],
  ['periodEnd, periodStart', 2],
  ['stoppageStart, stoppageEnd', 2],
  ['finish', 1],
  ['endPeriods 2, kicks 1', 4],
  ['goal home', 2],
])('after "%s", seq %i cannot be deleted', (script, seq) => {
  expect(
    attemptStep(playScript(script, { tieBreak: 'pens' }), `delete ${seq}`),
  ).toBe('actionUnavailable');
});

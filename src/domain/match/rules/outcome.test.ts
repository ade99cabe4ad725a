import { continueScript, playScript } from '@test/matchScript';

test.each([
  [1, 'none', null, 'halfTime', '1H', null],
  [1, 'none', 'home', 'halfTime', '1H', null],
  [2, 'none', null, 'finished', '2H', 'draw'],
  [2, 'none', 'home', 'finished', '2H', 'home'],
  [2, 'extraTime', 'away', 'finished', '2H', 'away'],
  [2, 'extraTimeThenPens', 'home', 'finished', '2H', 'home'],
  [2, 'pens', 'away', 'finished', '2H', 'away'],
  [2, 'extraTime', null, 'breakBeforeET', '2H', null],
  [2, 'extraTimeThenPens', null, 'breakBeforeET', '2H', null],
  [2, 'pens', null, 'shootout', 'PENS', null],
  [3, 'extraTime', null, 'halfTime', 'ET1', null],
  [3, 'extraTime', 'home', 'halfTime', 'ET1', null],
  [4, 'extraTime', null, 'finished', 'ET2', 'draw'],
  [4, 'extraTime', 'home', 'finished', 'ET2', 'home'],
  [4, 'extraTimeThenPens', 'away', 'finished', 'ET2', 'away'],
  [4, 'extraTimeThenPens', null, 'shootout', 'PENS', null],
])(
  'ending period %i with tieBreak %s and leader %s gives %s',
  (periodNumber, tieBreak, leader, status, currentPeriod, winner) => {
    const earlierPeriods = 'periodEnd, periodStart, '.repeat(periodNumber - 1);
    const driver = playScript(
      `goal home, goal away, ${earlierPeriods}${leader ? `goal ${leader}, ` : ''}periodEnd`,
      { tieBreak },
    );
    expect(driver.getMatch()).toMatchObject({ status, currentPeriod, winner });
  },
);

test.each([
  ['finish', 'endedEarly', 'draw'],
  ['goal away, finish', 'endedEarly', 'away'],
  ['goal home, goal away, goal home, periodEnd, finish', 'endedEarly', 'home'],
  ['goal home, goal away, endPeriods 2, finish', 'endedEarly', 'draw'],
  ['endPeriods 4, kicks 10 10, finish', 'endedEarly', 'draw'],
  ['finish, add 1 goal home', 'endedEarly', 'home'],
  ['goal away, abandon', 'abandoned', null],
])('"%s" has the ending %s and the winner %s', (script, ending, winner) => {
  expect(
    playScript(script, { tieBreak: 'extraTimeThenPens' }).getMatch(),
  ).toMatchObject({ status: 'finished', ending, winner });
});

test('a correction is judged against the latest period end', () => {
  const driver = playScript('goal home, endPeriods 2, delete 1', {
    tieBreak: 'extraTime',
  });
  expect(driver.getMatch().status).toBe('breakBeforeET');
  continueScript(driver, 'add 80 goal away');
  expect(driver.getMatch()).toMatchObject({
    ending: 'regulation',
    winner: 'away',
  });
});

test('a card leaves the shootout if the last period is resumed', () => {
  const driver = playScript(
    'red home, periodEnd, periodStart, +45:00, periodEnd, setPosition 1 PENS, undo',
    { tieBreak: 'pens' },
  );
  expect(driver.getMatch().currentPeriod).toBe('2H');
  expect(driver.listTeamEvents()).toEqual(['red 90+1']);
});

test('a card leaves the shootout if extra time is put before it', () => {
  const driver = playScript('endPeriods 2, add PENS red home', {
    tieBreak: 'pens',
  });
  driver.editMatch({ tieBreak: 'extraTimeThenPens' });
  expect(driver.getMatch()).toMatchObject({
    status: 'breakBeforeET',
    currentPeriod: '2H',
  });
  expect(driver.listTeamEvents()).toEqual(['red Break']);
});

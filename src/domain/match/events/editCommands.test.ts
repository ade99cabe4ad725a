import { attemptStep, playScript } from '@test/matchScript';

const STOPPAGE = 'stoppageStart, setDetails 1 away Injury, stoppageEnd';

test.each([
  ['goal home Sam', 'setPlayer 1 player  de  JONG ', { player: 'de  JONG' }],
  ['goal home Sam', 'setPlayer 1 player SAM', { player: 'SAM' }],
  ['goal home Sam', 'setPlayer 1 player  \u200b', { player: null }],
  [
    'goal home Sam',
    `setPlayer 1 player ${'🧤'.repeat(40)}`,
    { player: '🧤'.repeat(40) },
  ],
  ['subOut home Sam>Kim', 'setPlayer 1 playerIn 7', { playerIn: '#7' }],
  ['subOut home Sam>Kim', 'setTeam 1 away', { team: 'away' }],
  ['corner home', 'setTeam 1 away', { team: 'away' }],
  ['goal home', 'setGoalType 1 ownGoal', { goalType: 'ownGoal' }],
  ['goal home Sam', 'setGoalType 1 penalty', { goalType: 'penalty' }],
  ['goal home, setGoalType 1 ownGoal', 'setGoalType 1', { goalType: null }],
  [
    'red home Sam',
    'setReason 1  Violent conduct ',
    { note: 'Violent conduct' },
  ],
  ['sinBin home, setReason 1 Dissent', 'setReason 1', { note: null }],
  [
    STOPPAGE,
    `setDetails 1 none ${'x'.repeat(80)}`,
    { team: null, note: 'x'.repeat(80) },
  ],
  [`${STOPPAGE}, finish`, 'setDetails 1 home  ', { team: 'home', note: null }],
  ['goal home', 'setPosition 1 1', { isMinuteManual: true }],
])('after "%s", "%s" changes only %j', (script, step, expectedFields) => {
  const driver = playScript(`${script}, +20:00`, { sinBinEnabled: true });
  const [event, ...otherEvents] = driver.getMatch().record.events;
  const expectedEvents = [{ ...event, ...expectedFields }, ...otherEvents];
  expect(attemptStep(driver, step)).toBe('committed');
  expect(driver.getMatch().record.events).toEqual(expectedEvents);
  driver.relaunchStore();
  expect(driver.getMatch().record.events).toEqual(expectedEvents);
});

test.each([
  ['goal home Sam', `setPlayer 1 player ${'x'.repeat(41)}`, 'nameTooLong'],
  [STOPPAGE, `setDetails 1 none ${'x'.repeat(81)}`, 'noteTooLong'],
  ['red home', `setReason 1 ${'x'.repeat(81)}`, 'noteTooLong'],
  ...[
    ['corner home', 'setPlayer 1 player Sam'],
    ['goal home', 'setPlayer 1 playerIn Sam'],
    ['goal home', 'setTeam 1 home'],
    ['goal home', 'setReason 1 Dissent'],
    ['sinBin home, markReturned 1', 'markReturned 1'],
    // Seq 2 is an event of another type, and seq 3 does not exist.
    ...[2, 3].flatMap(seq =>
      [
        `setPlayer ${seq} player Sam`,
        `setTeam ${seq} home`,
        `setPosition ${seq} 1`,
        `setGoalType ${seq} penalty`,
        `setReason ${seq} Dissent`,
        `setDetails ${seq} none Drinks`,
        `toggleKick ${seq}`,
        `markReturned ${seq}`,
      ].map(step => [STOPPAGE, step]),
    ),
  ].map(row => [...row, 'actionUnavailable']),
])('after "%s", "%s" is refused as %s', (script, step, expectedReason) => {
  const driver = playScript(script, { sinBinEnabled: true });
  const { record } = driver.getMatch();
  expect(attemptStep(driver, step)).toBe(expectedReason);
  driver.relaunchStore();
  expect(driver.getMatch().record).toEqual(record);
});

test.each([
  ['goal home Pat, setTeam 1 away', { player: 'Pat' }],
  ['goal home Sam, setTeam 1 away', { player: null }],
  ['goal home Pat, red home Pat, setTeam 1 away', { player: null }],
  ['goal home Jo, setTeam 1 away', { player: 'Jo' }],
  ['goal home 9, setTeam 1 away', { player: '#9 Kim' }],
  ['subOut home Pat>Sam, setTeam 1 away', { player: 'Pat', playerIn: null }],
  ['goal home Sam, setGoalType 1 penalty', { player: 'Sam' }],
  ['goal home Sam, setGoalType 1 ownGoal', { team: 'home', player: null }],
  ['goal home Kim, setGoalType 1 ownGoal', { team: 'home', player: '#9 Kim' }],
  ['goal home Kim, setGoalType 1 ownGoal, setGoalType 1', { player: null }],
  ['goal home Kim, setGoalType 1 ownGoal, setTeam 1 away', { player: null }],
])(
  'with Sam at home, #9 Kim away and a Jo in each roster, "%s" leaves %j',
  (script, expectedFields) => {
    const rosters = { home: ['Sam', 'Jo'], away: ['#9 Kim', 'Jo'] };
    expect(
      playScript(script, {}, { rosters }).getMatch().record.events[0],
    ).toMatchObject(expectedFields);
  },
);

import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createMatchDriver } from '@test/createMatchDriver';
import { createTemporaryDirectory } from '@test/createTemporaryDirectory';
import { injectErrors } from './errors/injectErrors';
import { createOnTimePlan } from './onTimeSteps';
import { parseOptions } from './parseOptions';
import { replayMatch } from './replayMatch';
import { replaySchema } from './replaySchema';
import { EVENT_ERROR_KINDS, INPUT_ERROR_KINDS } from './Step';

const directory = createTemporaryDirectory();

function createEvent(
  elapsedSec,
  type,
  team,
  player,
  expectedMinuteLabel,
  playerIn?,
) {
  return { elapsedSec, type, team, player, playerIn, expectedMinuteLabel };
}

/** Returns a consistent match after `editReplay` has changed it. */
function createReplay(editReplay?) {
  const replay = {
    id: 'final',
    homeName: 'Riverside',
    awayName: 'Rovers',
    format: { halfLengthMin: 20, tieBreak: 'pens', shootoutKickCount: 3 },
    periods: [
      {
        period: '1H',
        durationSec: 1300,
        events: [
          createEvent(59, 'yellow', 'home', 'Sam', '1'),
          {
            ...createEvent(1260, 'goal', 'away', null, '20+2'),
            goalType: 'ownGoal',
          },
        ],
      },
      {
        period: '2H',
        durationSec: 1200,
        events: [
          createEvent(0, 'substitution', 'away', 'Alex', '21', 'Kim'),
          {
            ...createEvent(300, 'goal', 'home', 'Sam', '26'),
            goalType: 'penalty',
          },
          createEvent(300, 'yellow', 'home', 'SAM', '26'),
        ],
      },
    ],
    shootoutKicks: ['away', 'home', 'away', 'home'].map(team => ({
      team,
      scored: team === 'away',
    })),
    expected: {
      winner: 'away',
      score: { home: 1, away: 1 },
      shootoutScore: { home: 0, away: 2 },
      penaltyGoalCount: { home: 1, away: 0 },
      ownGoalCount: { home: 0, away: 1 },
      secondYellowCount: { home: 1, away: 0 },
      dismissalCount: { home: 1, away: 0 },
      substitutionCount: { home: 0, away: 1 },
    },
  };
  editReplay?.(replay);
  return replay;
}

function listMismatches(editReplay) {
  const replay = replaySchema.parse(createReplay(editReplay));
  return replayMatch(createMatchDriver(), replay, createOnTimePlan(replay));
}

function runReplayCommand(lines, ...args) {
  const path = join(directory, 'replay.jsonl');
  writeFileSync(path, lines.join('\n'));
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', join(__dirname, 'main.ts'), path, ...args],
    { encoding: 'utf8' },
  );
  return { status, outputLines: (stdout + stderr).trim().split('\n') };
}

test.each([
  'score',
  'shootoutScore',
  'penaltyGoalCount',
  'ownGoalCount',
  'secondYellowCount',
  'dismissalCount',
  'substitutionCount',
])('a wrong expected.%s is reported', field => {
  const mismatches = listMismatches(replay => {
    replay.expected[field] = { home: 9, away: 9 };
  });
  expect(mismatches).toEqual([
    `${field}: expected {"home":9,"away":9}, received ${JSON.stringify(createReplay().expected[field])}`,
  ]);
});

test.each([
  [
    'minute label of event 2: expected "22", received "20+2"',
    ({ periods }) => (periods[0].events[1].expectedMinuteLabel = '22'),
  ],
  [
    'substitution at 2H 0 s: expected "committed", received "actionUnavailable"',
    ({ format }) => (format.subLimit = 0),
  ],
  [
    'period: expected "ET1", received "2H"',
    ({ periods }) => (periods[1].period = 'ET1'),
  ],
  [
    'shootoutKicks[1].team: expected "away", received "home"',
    ({ shootoutKicks }) => (shootoutKicks[1].team = 'away'),
  ],
  [
    'shootoutKicks[4]: expected "committed", received "actionUnavailable"',
    ({ shootoutKicks }) => shootoutKicks.push(shootoutKicks[0]),
  ],
])('reports %s', (expectedMismatch, editReplay) => {
  expect(listMismatches(editReplay)).toContain(expectedMismatch);
});

test('goalType, penaltyGoalCount and ownGoalCount are optional', () => {
  const mismatches = listMismatches(({ periods, expected }) => {
    periods
      .flatMap(({ events }) => events)
      .forEach(event => delete event.goalType);
    delete expected.penaltyGoalCount;
    delete expected.ownGoalCount;
  });
  expect(mismatches).toEqual([]);
});

function addGoldenGoal(replay) {
  Object.assign(replay.format, {
    tieBreak: 'extraTime',
    goldenGoal: true,
    subLimit: 1,
    extraTimeSubstitutionCount: 1,
  });
  replay.periods.push(
    {
      period: 'ET1',
      durationSec: 900,
      events: [createEvent(60, 'substitution', 'away', 'Kim', '42', 'Jo')],
    },
    {
      period: 'ET2',
      durationSec: null,
      events: [createEvent(600, 'goal', 'away', 'Jo', '66')],
    },
  );
  replay.shootoutKicks = [];
  replay.expected.shootoutScore = null;
  replay.expected.score.away = 2;
  replay.expected.substitutionCount.away = 2;
}

describe.each([
  ['a shootout', undefined],
  ['a golden goal', addGoldenGoal],
])('errors in a match with %s', (_, editReplay) => {
  const replay = replaySchema.parse(createReplay(editReplay));
  const plans = Array.from({ length: 40 }, (__, seed) =>
    injectErrors(replay, seed),
  );
  const countErrors = ({ steps }, kinds) =>
    steps.filter(step => kinds.includes(step.correctedError)).length;

  test('affect half of its events, and only a late or missed one gets a manual minute', () => {
    const driver = createMatchDriver();
    for (const plan of plans) {
      expect(replayMatch(driver, replay, plan)).toEqual([]);
      expect(countErrors(plan, EVENT_ERROR_KINDS)).toBeGreaterThanOrEqual(
        driver.listTeamEvents().length / 2,
      );
      expect(
        driver.getMatch().record.events.filter(event => event.isMinuteManual),
      ).toHaveLength(countErrors(plan, ['lateEntry', 'missedEvent']));
    }
  });

  test('depend only on the seed', () => {
    const listTimes = ({ steps }) => steps.map(step => step.atMs);
    expect(listTimes(injectErrors(replay, 1))).toEqual(listTimes(plans[1]));
    expect(listTimes(plans[2])).not.toEqual(listTimes(plans[1]));
  });

  test.each(INPUT_ERROR_KINDS)(
    'fail it if one %s is left uncorrected',
    kind => {
      const driver = createMatchDriver();
      const mismatchCounts = plans.flatMap(({ schedule, steps }) =>
        steps
          .filter(step => step.correctedError === kind)
          .map(
            omitted =>
              replayMatch(driver, replay, {
                schedule,
                steps: steps.filter(step => step !== omitted),
              }).length,
          ),
      );
      expect(mismatchCounts.length).toBeGreaterThan(0);
      expect(mismatchCounts).not.toContain(0);
    },
  );
});

test.each([
  ['a --error-seed x', /--error-seed must be an integer .* received "x"/],
  ['a --error-seed -1', 'received "-1"'],
  ['a --error-seed 1.5', 'received "1.5"'],
  ['a --error-seed=', 'received ""'],
  ['a --error-seed', 'received no value'],
  ['a --seed 1', 'Unknown option --seed'],
  ['--error-seed 1', 'Expected 1 FILE, received 0'],
  ['a 1', 'Expected 1 FILE, received 2'],
])('the arguments "%s" are refused', (args, expectedMessage) => {
  expect(() => parseOptions(args.split(' '))).toThrow(expectedMessage);
});

describe('the command', () => {
  const validLine = JSON.stringify(createReplay());

  test('exits with 0 if every match passes', () => {
    expect(runReplayCommand([validLine, '', validLine])).toEqual({
      status: 0,
      outputLines: ['2 passed, 0 failed'],
    });
  });

  test('with --error-seed prints the error count before the last line', () => {
    expect(runReplayCommand([validLine], '--error-seed', '0')).toEqual({
      status: 0,
      outputLines: [
        '3 of 5 events affected',
        expect.stringMatching(/^\d+ errors injected$/),
        '1 passed, 0 failed',
      ],
    });
  });

  test('prints the usage after an invalid argument, and exits with 2', () => {
    expect(runReplayCommand([validLine], '--error-seed', 'x')).toEqual({
      status: 2,
      outputLines: [
        expect.stringMatching(/^--error-seed/),
        expect.stringMatching(/^Usage/),
      ],
    });
  });

  test('prints each mismatch and malformed line, and exits with 1', () => {
    const wrongReplay = createReplay(
      ({ expected }) => (expected.winner = 'home'),
    );
    expect(
      runReplayCommand([JSON.stringify(wrongReplay), '{', validLine]),
    ).toEqual({
      status: 1,
      outputLines: [
        'final: winner: expected "home", received "away"',
        expect.stringMatching(/^line 2: SyntaxError/),
        '1 passed, 2 failed',
      ],
    });
  });
});

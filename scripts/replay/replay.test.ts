import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createMatchDriver } from '@test/createMatchDriver';
import { createTemporaryDirectory } from '@test/createTemporaryDirectory';
import { replayMatch } from './replayMatch';
import { replaySchema } from './replaySchema';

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
          createEvent(1260, 'goal', 'away', null, '20+2'),
        ],
      },
      {
        period: '2H',
        durationSec: 1200,
        events: [
          createEvent(0, 'substitution', 'away', 'Alex', '21', 'Kim'),
          createEvent(300, 'goal', 'home', 'Sam', '26'),
          createEvent(300, 'yellow', 'home', 'Sam', '26'),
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
      secondYellowCount: { home: 1, away: 0 },
      dismissalCount: { home: 1, away: 0 },
      substitutionCount: { home: 0, away: 1 },
    },
  };
  editReplay?.(replay);
  return replay;
}

function listMismatches(editReplay) {
  return replayMatch(
    createMatchDriver(),
    replaySchema.parse(createReplay(editReplay)),
  );
}

function runReplayCommand(lines) {
  const path = join(directory, 'replay.jsonl');
  writeFileSync(path, lines.join('\n'));
  const { status, stdout } = spawnSync(
    process.execPath,
    ['--import', 'tsx', join(__dirname, 'main.ts'), path],
    { encoding: 'utf8' },
  );
  return { status, outputLines: stdout.trim().split('\n') };
}

test.each([
  'score',
  'shootoutScore',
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

describe('the command', () => {
  const validLine = JSON.stringify(createReplay());

  test('exits with 0 if every match passes', () => {
    expect(runReplayCommand([validLine, '', validLine])).toEqual({
      status: 0,
      outputLines: ['2 passed, 0 failed'],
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

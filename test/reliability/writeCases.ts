import type { WriteResult } from '@data/store/types';
import { DEFAULT_RULES } from '@domain/format/presets';
import { createMatchSetup, startTestMatch } from '../createMatchDriver';
import type { MatchDriver } from '../createMatchDriver';
import { applyStep } from './applyStep';

interface WriteCase {
  name: string;
  prepareState?(driver: MatchDriver): void;
  executeWrite(driver: MatchDriver): WriteResult | undefined;
}

const CUP_RULES = {
  ...DEFAULT_RULES,
  tieBreak: 'extraTimeThenPens',
  goldenGoal: true,
  shootoutKickCount: 3,
  sinBinEnabled: true,
} as const;

/** Returns a saved format, a finished match, and a live match at 11:58. */
export function createPopulatedDriver(): MatchDriver {
  const driver = startTestMatch(CUP_RULES);
  driver.saveTeamEvent('sinBin', 'away', 'Alex');
  driver.saveTimingEvent('matchTermination');
  driver.store.actions.loadFirstHistoryPage();
  applyStep(driver, { kind: 'saveFormat', rules: CUP_RULES, offset: null });
  driver.advanceClock(60);
  driver.startMatch(CUP_RULES);
  driver.advanceClock(11, 58);
  driver.saveTeamEvent('sinBin', 'home', 'Kim');
  return driver;
}

function nameLastPlayer(
  driver: MatchDriver,
  name: string,
  offset = 0,
): WriteResult | undefined {
  return applyStep(driver, {
    kind: 'namePlayer',
    offset,
    field: 'player',
    name,
  });
}

function prepareDecidingKick(driver: MatchDriver): void {
  driver.endPeriods(4);
  [true, false, true].forEach(driver.saveKick);
}

const EVENT_CASES: WriteCase[] = [
  ...(['goal', 'yellow', 'red', 'subOut', 'corner', 'sinBin'] as const).map(
    (type): WriteCase => ({
      name: type,
      executeWrite: driver => driver.saveTeamEvent(type, 'home'),
    }),
  ),
  ...(['stoppageStart', 'periodEnd', 'matchTermination'] as const).map(
    (type): WriteCase => ({
      name: type,
      executeWrite: driver => driver.saveTimingEvent(type),
    }),
  ),
  { name: 'clockCorrection', executeWrite: driver => driver.correctClock(-1) },
  {
    name: 'stoppageEnd',
    prepareState: driver => driver.saveTimingEvent('stoppageStart'),
    executeWrite: driver => driver.saveTimingEvent('stoppageEnd'),
  },
  {
    name: 'periodStart',
    prepareState: driver => driver.endPeriods(1),
    executeWrite: driver => driver.saveTimingEvent('periodStart'),
  },
  {
    name: 'golden goal',
    prepareState(driver) {
      driver.endPeriods(2);
      driver.saveTimingEvent('periodStart');
    },
    executeWrite: driver => driver.saveTeamEvent('goal', 'away'),
  },
  {
    name: 'penalty',
    prepareState: driver => driver.endPeriods(4),
    executeWrite: driver => driver.saveKick(true),
  },
  {
    name: 'deciding penalty',
    prepareState: prepareDecidingKick,
    executeWrite: driver => driver.saveKick(false),
  },
];

const UNDO_CASES = EVENT_CASES.map((eventCase): WriteCase => ({
  name: `Undo of ${eventCase.name}`,
  prepareState(driver) {
    eventCase.prepareState?.(driver);
    eventCase.executeWrite(driver);
  },
  executeWrite: driver => driver.store.actions.undoLastEvent(),
}));

const UPDATE_CASES: WriteCase[] = [
  {
    name: 'renaming a sin bin',
    executeWrite: driver => nameLastPlayer(driver, 'Sam'),
  },
  {
    name: 'naming a yellow that makes a later one the second',
    prepareState(driver) {
      driver.saveTeamEvent('yellow', 'home');
      driver.saveTeamEvent('yellow', 'home', 'Sam');
    },
    executeWrite: driver => nameLastPlayer(driver, 'Sam', 1),
  },
  {
    name: 'describing a stoppage',
    prepareState: driver => driver.saveTimingEvent('stoppageStart'),
    executeWrite: ({ store }) =>
      store.actions.describeStoppage({ seq: 2, team: 'home', note: 'Injury' }),
  },
  {
    name: 'returning a player',
    executeWrite: driver =>
      applyStep(driver, { kind: 'returnPlayer', offset: 0 }),
  },
  {
    name: 'changing the shootout order',
    prepareState: driver => driver.endPeriods(4),
    executeWrite: ({ store }) => store.actions.setShootoutFirstTeam('away'),
  },
];

/** Every kind of write that the store makes, from `createPopulatedDriver`. */
export const WRITE_CASES: WriteCase[] = [
  ...EVENT_CASES,
  ...UNDO_CASES,
  ...UPDATE_CASES,
  {
    name: 'kick-off',
    prepareState: driver => driver.saveTimingEvent('matchTermination'),
    executeWrite: driver => driver.startMatch(),
  },
  {
    name: 'kick-off that discards a match and saves a format',
    executeWrite: ({ store }) =>
      store.actions.startMatch({ ...createMatchSetup(), newFormatName: 'Cup' }),
  },
  {
    name: 'creating a format',
    executeWrite: driver =>
      applyStep(driver, {
        kind: 'saveFormat',
        rules: DEFAULT_RULES,
        offset: null,
      }),
  },
  {
    name: 'editing a format',
    executeWrite: driver =>
      applyStep(driver, {
        kind: 'saveFormat',
        rules: DEFAULT_RULES,
        offset: 0,
      }),
  },
  {
    name: 'deleting a format',
    executeWrite: driver =>
      applyStep(driver, { kind: 'deleteFormat', offset: 0 }),
  },
  {
    name: 'deleting a match',
    executeWrite({ store }) {
      const [match] = store.getState().history.matches;
      return match && store.actions.deleteMatch(match.id);
    },
  },
];

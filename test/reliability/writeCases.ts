import { MINUTE_MS } from '@domain/duration';
import { DEFAULT_RULES } from '@domain/format/presets';
import { startTestMatch } from '../createMatchDriver';
import type { MatchDriver } from '../createMatchDriver';
import { applyStep } from './applyStep';
import type { Step } from './Step';

/** Maps a case's name to its steps. The last step is the write under test. */
type WriteCases = Record<string, Step[]>;

const CUP_RULES = {
  ...DEFAULT_RULES,
  tieBreak: 'extraTimeThenPens',
  goldenGoal: true,
  shootoutKickCount: 1,
  sinBinEnabled: true,
  sinBinUsesPlayingTime: true,
} as const;

/** Returns a saved format, a finished match, and a live match at 11:58. */
export function createPopulatedDriver(steps: Step[] = []): MatchDriver {
  const driver = startTestMatch(CUP_RULES);
  driver.saveTeamEvent('sinBin', 'away', 'Alex');
  driver.terminateMatch();
  applyStep(driver, { name: 'saveFormat', rules: CUP_RULES, offset: null });
  driver.advanceClock(60);
  driver.startMatch(CUP_RULES);
  driver.advanceClock(11, 58);
  driver.saveTeamEvent('sinBin', 'home', 'Kim');
  steps.forEach(step => applyStep(driver, step));
  return driver;
}

const GOAL: Step = { name: 'saveEvent', type: 'goal', team: 'home' };
const YELLOW: Step = { name: 'saveEvent', type: 'yellow', team: 'home' };
const KICK: Step = { name: 'saveEvent', type: 'penalty', scored: true };
const ABANDON: Step = {
  name: 'saveEvent',
  type: 'matchTermination',
  isAbandoned: true,
};
const SET_PLAYER: Step = {
  name: 'setEventPlayer',
  field: 'player',
  text: 'Sam',
};
const UNDO: Step = { name: 'undoLastEvent' };
const TOGGLE_PERIOD: Step = { name: 'togglePeriod' };
const TOGGLE_STOPPAGE: Step = { name: 'toggleStoppage' };
const ADVANCE_CLOCK: Step = { name: 'advanceClock', durationMs: 5 * MINUTE_MS };
const START_EXTRA_TIME: Step[] = Array(4).fill(TOGGLE_PERIOD);
const START_SHOOTOUT: Step[] = Array(7).fill(TOGGLE_PERIOD);

function appendStep(cases: WriteCases, step: Step): WriteCases {
  return Object.fromEntries(
    Object.entries(cases).map(([name, steps]) => [
      `${step.name} after ${name}`,
      [...steps, step],
    ]),
  );
}

const EVENT_CASES: WriteCases = {
  ...Object.fromEntries(
    (['goal', 'yellow', 'red', 'subOut', 'corner', 'sinBin'] as const).map(
      type => [type, [{ name: 'saveEvent', type, team: 'home' }]],
    ),
  ),
  stoppageStart: [TOGGLE_STOPPAGE],
  stoppageEnd: [TOGGLE_STOPPAGE, TOGGLE_STOPPAGE],
  periodEnd: [TOGGLE_PERIOD],
  periodStart: [TOGGLE_PERIOD, TOGGLE_PERIOD],
  matchTermination: [ABANDON],
  correctClock: [{ name: 'correctClock', correctionMs: -MINUTE_MS }],
  addEvent: [
    { name: 'addEvent', type: 'sinBin', team: 'away', positionIndex: 1 },
  ],
  'golden goal': [...START_EXTRA_TIME, GOAL],
  penalty: [...START_SHOOTOUT, KICK],
  'deciding penalty': [...START_SHOOTOUT, KICK, { ...KICK, scored: false }],
};

const RESTORABLE_CASES: WriteCases = {
  undoLastEvent: [UNDO],
  'deleting a sin bin': [GOAL, { name: 'deleteEvent', offset: 1 }],
  'deleting a stoppage': [
    TOGGLE_STOPPAGE,
    ADVANCE_CLOCK,
    TOGGLE_STOPPAGE,
    GOAL,
    { name: 'deleteEvent', offset: 2 },
  ],
  setEventTeam: [{ name: 'setEventTeam', team: 'away' }],
  markSinBinReturned: [{ name: 'markSinBinReturned' }],
  setClock: [{ name: 'setClock', elapsedMs: 20 * MINUTE_MS }],
  setStoppageLength: [
    TOGGLE_STOPPAGE,
    ADVANCE_CLOCK,
    GOAL,
    { name: 'setStoppageLength', lengthMs: MINUTE_MS },
  ],
  setPeriodStart: [
    TOGGLE_PERIOD,
    ADVANCE_CLOCK,
    GOAL,
    { name: 'setPeriodStart', elapsedMs: MINUTE_MS },
  ],
  setPeriodEnd: [
    {
      name: 'setPeriodEnd',
      elapsedMs: 5 * MINUTE_MS,
      nextElapsedMs: MINUTE_MS,
    },
  ],
};

/** Every kind of write that the user asks for, from `createPopulatedDriver`. */
export const WRITE_CASES: WriteCases = {
  ...EVENT_CASES,
  ...appendStep(EVENT_CASES, UNDO),
  ...RESTORABLE_CASES,
  ...appendStep(RESTORABLE_CASES, { name: 'restorePreviousRecord' }),
  'the first event after a launch': [{ name: 'relaunch' }, GOAL],
  'renaming a sin bin': [SET_PLAYER],
  'naming a yellow that makes a later one the second': [
    YELLOW,
    YELLOW,
    SET_PLAYER,
    { ...SET_PLAYER, offset: 1 },
  ],
  setEventPosition: [{ name: 'setEventPosition', positionIndex: 1 }],
  setGoalType: [GOAL, { name: 'setGoalType', goalType: 'ownGoal' }],
  setCardReason: [{ name: 'setCardReason', note: 'Dissent' }],
  setStoppageDetails: [
    TOGGLE_STOPPAGE,
    { name: 'setStoppageDetails', team: 'home', note: 'Injury' },
  ],
  toggleKick: [...START_SHOOTOUT, KICK, KICK, { name: 'toggleKick' }],
  setShootoutFirstTeam: [
    ...START_SHOOTOUT,
    KICK,
    { name: 'setShootoutFirstTeam', team: 'away' },
  ],
  editMatch: [
    {
      name: 'editMatch',
      setup: { homeName: 'Albion', rosters: { home: ['#4 Kim'], away: [] } },
      rules: { periodCount: 4 },
    },
  ],
  'kick-off': [
    ABANDON,
    { name: 'saveSetupDraft', draft: 'Albion' },
    { name: 'startMatch', rules: DEFAULT_RULES },
  ],
  'kick-off that discards a match and saves a format': [
    {
      name: 'startMatch',
      rules: DEFAULT_RULES,
      discardsMatch: true,
      savesFormat: true,
    },
  ],
  'creating a format': [
    { name: 'saveFormat', rules: DEFAULT_RULES, offset: null },
  ],
  'editing a format': [{ name: 'saveFormat', rules: DEFAULT_RULES, offset: 0 }],
  deleteFormat: [{ name: 'deleteFormat', offset: 0 }],
  'deleting an earlier match': [{ name: 'deleteMatch', offset: 0 }],
  'deleting the latest match': [ABANDON, { name: 'deleteMatch', offset: 0 }],
  setKeepsScreenOn: [{ name: 'setKeepsScreenOn', keepsScreenOn: true }],
};

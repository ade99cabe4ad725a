import { rulesSchema } from '@domain/format/rulesSchema';
import type { FormatRules, RuleName } from '@domain/format/rulesSchema';
import { hasExtraTime, hasShootout } from '@domain/format/tieBreak';
import type { MatchState } from '../types';

/** A rule, with `tieBreak` split into its two independent parts. */
export type SettingName =
  Exclude<RuleName, 'tieBreak'> | 'extraTime' | 'shootout';

/** Maps each setting that play has fixed to the reason, in the user's words. */
export type SettingLocks = Partial<Record<SettingName, string>>;

const ALL_SETTINGS: SettingName[] = [
  ...rulesSchema.keyof().exclude(['tieBreak']).options,
  'extraTime',
  'shootout',
];

export function getSettingLocks(state: MatchState): SettingLocks {
  const { periodRuns, currentRun } = state;
  const locks: SettingLocks = {};

  function lockSettings(
    isLocked: boolean,
    reason: string,
    names: SettingName[],
  ): void {
    for (const name of isLocked ? names : []) {
      locks[name] ??= reason;
    }
  }

  lockSettings(state.status === 'finished', 'The match is over.', ALL_SETTINGS);
  lockSettings(
    periodRuns.some(run => run.endedAt !== null),
    'The first period is over.',
    ['periodCount'],
  );
  lockSettings(currentRun.isExtraTime, 'Extra time has started.', [
    'extraTime',
    'extraTimePeriodCount',
    'etHalfMin',
    'goldenGoal',
  ]);
  lockSettings(state.kicks.length > 0, 'The shootout has started.', [
    'extraTime',
    'shootout',
    'shootoutKickCount',
  ]);
  lockSettings(state.sinBins.length > 0, 'A sin bin is recorded.', [
    'sinBinEnabled',
    'sinBinMin',
    'sinBinUsesPlayingTime',
    'sinBinCountsAsYellow',
  ]);
  lockSettings(
    periodRuns.some(run => run.stoppages.length > 0),
    'A stoppage is recorded.',
    ['clockStopsForStoppage'],
  );
  return locks;
}

function getSettings(rules: FormatRules): Record<SettingName, unknown> {
  return {
    ...rules,
    extraTime: hasExtraTime(rules.tieBreak),
    shootout: hasShootout(rules.tieBreak),
  };
}

export function changesLockedSetting(
  state: MatchState,
  rules: FormatRules,
): boolean {
  const locks = getSettingLocks(state);
  const current = getSettings(state.record.formatSnapshot);
  const next = getSettings(rules);
  return ALL_SETTINGS.some(name => locks[name] && current[name] !== next[name]);
}

import { DEFAULT_RULES } from './presets';
import type { FormatRules } from './rulesSchema';
import { hasExtraTime, hasShootout } from './tieBreak';

const CLOCK_DISPLAY_NAMES = {
  period: null,
  match: 'match clock',
  countdown: 'countdown',
};

/** Returns `4 × 12 min`, or `12 min` for a single period. */
function describePeriods(periodCount: number, lengthMin: number): string {
  return `${periodCount === 1 ? '' : `${periodCount} × `}${lengthMin} min`;
}

function describeSubstitutions(rules: FormatRules): string {
  const {
    subLimit,
    substitutionWindowLimit: windowLimit,
    extraTimeSubstitutionCount: extraCount,
  } = rules;
  const noun = `${rules.rollingSubs ? 'rolling ' : ''}sub${subLimit === 1 ? '' : 's'}`;
  const windows =
    windowLimit === null
      ? ''
      : ` in ${windowLimit} window${windowLimit === 1 ? '' : 's'}`;
  const limit =
    subLimit === 0 ? 'no subs' : `${subLimit ?? 'unlimited'} ${noun}${windows}`;
  return subLimit !== null && hasExtraTime(rules.tieBreak) && extraCount > 0
    ? `${limit} (+${extraCount} in extra time)`
    : limit;
}

function describeShootout(kickCount: number): string {
  switch (kickCount) {
    case DEFAULT_RULES.shootoutKickCount:
      return 'penalties';
    case 1:
      return 'sudden-death penalties';
    default:
      return `${kickCount} penalties each`;
  }
}

function describeTieBreak(rules: FormatRules): string {
  const stages: string[] = [];
  if (hasExtraTime(rules.tieBreak)) {
    const periods = describePeriods(
      rules.extraTimePeriodCount,
      rules.etHalfMin,
    );
    stages.push(
      `${periods} ${rules.goldenGoal ? 'golden goal' : 'extra time'}`,
    );
  }
  if (hasShootout(rules.tieBreak)) {
    stages.push(describeShootout(rules.shootoutKickCount));
  }
  return `if level: ${stages.join(', then ')}`;
}

function describeSinBin(rules: FormatRules): string {
  return [
    `${rules.sinBinMin} min sin bin`,
    rules.sinBinUsesPlayingTime ? ' in playing time' : '',
    rules.sinBinCountsAsYellow ? ', counts as a yellow' : '',
  ].join('');
}

/** Returns `rules` as one sentence, omitting options that are off. */
export function summarizeFormat(rules: FormatRules): string {
  return [
    `${rules.periodCount} × ${rules.halfLengthMin} min`,
    CLOCK_DISPLAY_NAMES[rules.clockDisplay],
    !rules.clockStopsForStoppage && 'running clock',
    describeSubstitutions(rules),
    rules.tieBreak !== 'none' && describeTieBreak(rules),
    rules.sinBinEnabled && describeSinBin(rules),
  ]
    .filter(Boolean)
    .join(' · ');
}

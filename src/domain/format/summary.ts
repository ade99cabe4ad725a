import { DEFAULT_RULES } from './presets';
import { hasExtraTime, hasShootout } from './tieBreak';
import type { FormatRules } from './types';

function describeSubstitutions(rules: FormatRules): string {
  const { subLimit, extraTimeSubstitutionCount: extraCount } = rules;
  const noun = `${rules.rollingSubs ? 'rolling ' : ''}sub${subLimit === 1 ? '' : 's'}`;
  if (subLimit === null) {
    return `unlimited ${noun}`;
  }
  const limit = subLimit === 0 ? 'no subs' : `${subLimit} ${noun}`;
  return hasExtraTime(rules.tieBreak) && extraCount > 0
    ? `${limit} (+${extraCount} in extra time)`
    : limit;
}

function describeTieBreak(rules: FormatRules): string {
  const stages: string[] = [];
  if (hasExtraTime(rules.tieBreak)) {
    const kind = rules.goldenGoal ? 'golden goal' : 'extra time';
    stages.push(`2 × ${rules.etHalfMin} min ${kind}`);
  }
  if (hasShootout(rules.tieBreak)) {
    stages.push(
      rules.shootoutKickCount === DEFAULT_RULES.shootoutKickCount
        ? 'penalties'
        : `${rules.shootoutKickCount} penalties each`,
    );
  }
  return `if level: ${stages.join(', then ')}`;
}

/** Returns `rules` as one sentence, omitting options that are off. */
export function summarizeFormat(rules: FormatRules): string {
  return [
    `2 × ${rules.halfLengthMin} min`,
    !rules.clockStopsForStoppage && 'running clock',
    describeSubstitutions(rules),
    rules.tieBreak !== 'none' && describeTieBreak(rules),
    rules.sinBinEnabled && `${rules.sinBinMin} min sin bin`,
  ]
    .filter(Boolean)
    .join(' · ');
}

import { formatPlayerLabel, parsePlayerLabel } from '@domain/team/playerLabel';
import { parseRoster } from '@domain/team/roster';
import type { ParsedRoster, RosterAmbiguity } from '@domain/team/roster';
import { sanitizeText } from '@domain/text';
import type { RosterInput } from './rosterInput';

/** Two teams, each with its current text and that of its deferred preview. */
const CACHE_SIZE = 4;

export type RosterGroup = 'player' | 'excluded';

export interface RosterEntry {
  /** Stays the same while other lines of the text change. */
  key: string;
  label: string;
}

export interface ResolvedRoster {
  players: RosterEntry[];
  excludedLines: RosterEntry[];
  ambiguity: RosterAmbiguity | null;
}

// A keystroke in any field validates the whole form, rosters included.
const parseCache = new Map<string, ParsedRoster>();

function parseRosterCached(text: string): ParsedRoster {
  const roster = parseCache.get(text) ?? parseRoster(text);
  parseCache.delete(text);
  parseCache.set(text, roster);
  for (const staleText of [...parseCache.keys()].slice(0, -CACHE_SIZE)) {
    parseCache.delete(staleText);
  }
  return roster;
}

/** Returns the entries of `labels` that stay in `group`, and those that left. */
function partitionEntries(
  group: RosterGroup,
  labels: string[],
  movedKeys: string[],
): Record<'kept' | 'moved', RosterEntry[]> {
  const occurrenceCounts = new Map<string, number>();
  const entries = labels.map(label => {
    const occurrenceIndex = occurrenceCounts.get(label) ?? 0;
    occurrenceCounts.set(label, occurrenceIndex + 1);
    return { key: `${group}:${occurrenceIndex}:${label}`, label };
  });
  return {
    kept: entries.filter(({ key }) => !movedKeys.includes(key)),
    moved: entries.filter(({ key }) => movedKeys.includes(key)),
  };
}

/**
 * Parses an excluded line alone and without a prefix such as `Coach:`, which
 * drops any contact details. Unless that gives one player, the line is the label.
 */
function convertLineToPlayer({ key, label: line }: RosterEntry): RosterEntry {
  const { players } = parseRoster(line.replace(/^[^:\d]+:/, ''));
  const label = players.length === 1 ? players[0] : undefined;
  return {
    key,
    label: label ?? formatPlayerLabel(parsePlayerLabel(sanitizeText(line))),
  };
}

/** Parses the text of `input`, and applies the user's corrections. */
export function resolveRoster({
  text,
  usesAlternative,
  movedKeys,
}: RosterInput): ResolvedRoster {
  if (text === '') {
    return { players: [], excludedLines: [], ambiguity: null };
  }
  const { ambiguity, ...parsed } = parseRosterCached(text);
  const players = partitionEntries(
    'player',
    usesAlternative && ambiguity
      ? ambiguity.alternativePlayers
      : parsed.players,
    movedKeys,
  );
  const lines = partitionEntries('excluded', parsed.excludedLines, movedKeys);
  return {
    players: players.kept.concat(lines.moved.map(convertLineToPlayer)),
    excludedLines: players.moved.concat(lines.kept),
    ambiguity,
  };
}

import * as z from 'zod';
import { findRosterTextError, formatRoster } from '@domain/team/roster';
import { sanitizeText } from '@domain/text';

const EXCERPT_LENGTH = 40;

export const rosterInputSchema = z.object({
  text: z.string(),
  /** True if the user chose the parser's `alternativePlayers`. */
  usesAlternative: z.boolean(),
  /** The keys of the preview entries that the user moved to the other group. */
  movedKeys: z.array(z.string()),
  /** The text as a recent team supplied it, or null if none did. */
  restoredText: z.string().nullable(),
  /** Set while the field shows the start of a paste that was too long. */
  refusedPaste: z
    .object({ excerpt: z.string(), message: z.string() })
    .nullable(),
});

/** A roster as a form holds it: the text, and corrections to its preview. */
export type RosterInput = z.output<typeof rosterInputSchema>;

export const EMPTY_ROSTER_INPUT: RosterInput = {
  text: '',
  usesAlternative: false,
  movedKeys: [],
  restoredText: null,
  refusedPaste: null,
};

export function createRosterInput(players: readonly string[]): RosterInput {
  return { ...EMPTY_ROSTER_INPUT, text: formatRoster(players) };
}

/** True if the two texts share over half of `previous`, at their two ends. */
function isPartialEdit(previous: string, next: string): boolean {
  const maxLength = Math.min(previous.length, next.length);
  let prefixLength = 0;
  while (
    prefixLength < maxLength &&
    previous[prefixLength] === next[prefixLength]
  ) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxLength &&
    previous.at(-1 - suffixLength) === next.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return prefixLength + suffixLength > previous.length / 2;
}

/**
 * Corrections survive an edit of the text, and not its replacement. Text that
 * is too long never enters the form, so it costs no later render or write.
 */
export function setRosterText(input: RosterInput, text: string): RosterInput {
  const message = findRosterTextError(text);
  if (message !== null) {
    const excerpt = `${sanitizeText(text.slice(0, EXCERPT_LENGTH))}…`;
    return { ...input, refusedPaste: { excerpt, message } };
  }
  const base = isPartialEdit(input.text, text) ? input : EMPTY_ROSTER_INPUT;
  return { ...base, text, refusedPaste: null };
}

export function moveRosterEntry(input: RosterInput, key: string): RosterInput {
  const { movedKeys } = input;
  return {
    ...input,
    movedKeys: movedKeys.includes(key)
      ? movedKeys.filter(movedKey => movedKey !== key)
      : [...movedKeys, key],
  };
}

import type { ChangeKind, MatchChange } from '../events/MatchChange';

const PREFIXES: Record<ChangeKind, { attempted: string; done: string }> = {
  saved: { attempted: '', done: 'Saved' },
  added: { attempted: '', done: 'Added' },
  edited: { attempted: 'Change to ', done: 'Changed' },
  teamChanged: { attempted: 'Change to ', done: 'Team changed' },
  undone: { attempted: 'Undo of ', done: 'Removed' },
  deleted: { attempted: 'Deleting ', done: 'Removed' },
  returnedEarly: { attempted: 'Early return from ', done: 'Returned early' },
  timingUpdated: { attempted: '', done: 'Time changed' },
  restored: { attempted: 'Putting back ', done: 'Put back' },
};

/** Names a change that was stored: `Removed: Corner 88' for Rovers`. */
export function describeChange({ kind, description }: MatchChange): string {
  return `${PREFIXES[kind].done}: ${description}`;
}

/** Names a change that was not stored: `Undo of Corner 88' for Rovers`. */
export function describeAttempt({ kind, description }: MatchChange): string {
  return PREFIXES[kind].attempted + description;
}

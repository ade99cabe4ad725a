import type { WriteResult } from '@data/store/types';
import { MAX_NOTE_LENGTH } from '@domain/match/commands';
import { MAX_PLAYER_NAME_LENGTH } from '@domain/match/players';
import type { PlayerViolation } from '@domain/match/types';

/** Shown under a disabled name in the picker. */
export const VIOLATION_CAPTIONS: Record<PlayerViolation, string> = {
  sentOff: 'Sent off',
  alreadyOff: 'Already off',
  alreadyOn: 'Already on',
  cannotReturn: 'Replaced',
  replacesSelf: 'In this sub',
};

/** Returns why the rules refused the typed `text`, if they did. */
export function describeRefusal(
  result: WriteResult,
  text: string,
): string | undefined {
  const name = text.trim();
  const messages: Partial<Record<WriteResult, string>> = {
    sentOff: `${name} has already been sent off.`,
    alreadyOff: `${name} is already off the pitch.`,
    alreadyOn: `${name} is already on the pitch.`,
    cannotReturn: `${name} was replaced and cannot come back on: this format has no rolling subs.`,
    replacesSelf: `${name} cannot replace themselves.`,
    nameTooLong: `Use at most ${MAX_PLAYER_NAME_LENGTH} characters for a name.`,
    noteTooLong: `Use at most ${MAX_NOTE_LENGTH} characters for a reason.`,
  };
  return messages[result];
}

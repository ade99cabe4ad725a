import * as z from 'zod';
import { countCharacters, sanitizeText } from '../text';
import { findRosterError, parseRoster } from './roster';

const MAX_TEAM_NAME_LENGTH = 30;

export const teamNameSchema = z
  .string()
  .overwrite(sanitizeText)
  .min(1, 'Enter a team name.')
  .refine(
    name => countCharacters(name) <= MAX_TEAM_NAME_LENGTH,
    `Use at most ${MAX_TEAM_NAME_LENGTH} characters for the team name.`,
  );

export const rosterSchema = z.string().transform((text, context): string[] => {
  const names = parseRoster(text);
  const message = findRosterError(names);
  if (message !== null) {
    context.addIssue({ code: 'custom', message });
  }
  return names;
});

import * as z from 'zod';
import {
  countCharacters,
  getNameKey,
  hasVisibleCharacter,
  sanitizeText,
} from '../text';
import type { TeamNames } from './teams';

export const MAX_TEAM_NAME_LENGTH = 30;

export const teamNameSchema = z
  .string()
  .overwrite(sanitizeText)
  .refine(hasVisibleCharacter, 'Enter a team name.')
  .refine(
    name => countCharacters(name) <= MAX_TEAM_NAME_LENGTH,
    `Use at most ${MAX_TEAM_NAME_LENGTH} characters for the team name.`,
  );

function createNameSchema(storedName?: string): z.ZodType<string, string> {
  return storedName === undefined
    ? teamNameSchema
    : z.literal(storedName).or(teamNameSchema);
}

/** Returns the schema of two different names. The `stored` ones always pass. */
export function createTeamNamesSchema(
  stored?: TeamNames,
): z.ZodType<TeamNames, TeamNames> {
  return z
    .object({
      homeName: createNameSchema(stored?.homeName),
      awayName: createNameSchema(stored?.awayName),
    })
    .refine(
      ({ homeName, awayName }) =>
        getNameKey(homeName) !== getNameKey(awayName) ||
        (homeName === stored?.homeName && awayName === stored.awayName),
      { path: ['awayName'], message: 'Give the two teams different names.' },
    );
}

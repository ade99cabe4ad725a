import * as z from 'zod';
import { countCharacters, hasVisibleCharacter, sanitizeText } from '../text';

export const MAX_TEAM_NAME_LENGTH = 30;

export const teamNameSchema = z
  .string()
  .overwrite(sanitizeText)
  .refine(hasVisibleCharacter, 'Enter a team name.')
  .refine(
    name => countCharacters(name) <= MAX_TEAM_NAME_LENGTH,
    `Use at most ${MAX_TEAM_NAME_LENGTH} characters for the team name.`,
  );

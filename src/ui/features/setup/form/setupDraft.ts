import * as z from 'zod';
import { rulesInputSchema } from '@domain/format/rulesInput';
import { teamsInputSchema } from './teamsInput';

/** By format id: the rules as entered, and the format's own at that time. */
const ruleEditsSchema = z.record(
  z.string(),
  z.object({ input: rulesInputSchema, base: rulesInputSchema }),
);

export const setupDraftSchema = z.object({
  teams: teamsInputSchema,
  formatId: z.string(),
  ruleEdits: ruleEditsSchema,
  newFormatName: z.string(),
});

export type RuleEdits = z.output<typeof ruleEditsSchema>;

export type SetupDraft = z.output<typeof setupDraftSchema>;

import * as z from 'zod';
import { rulesInputSchema } from '@domain/format/rulesInput';
import { findRosterTextError } from '@domain/team/roster';
import { mapTeams } from '@domain/team/teams';
import { EMPTY_ROSTER_INPUT } from './rosterInput';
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

/** Removes each roster whose text the form has refused as too long. */
export function limitDraftSize(draft: SetupDraft): SetupDraft {
  const rosters = mapTeams(team => {
    const roster = draft.teams.rosters[team];
    return findRosterTextError(roster.text) === null
      ? roster
      : EMPTY_ROSTER_INPUT;
  });
  return { ...draft, teams: { ...draft.teams, rosters } };
}

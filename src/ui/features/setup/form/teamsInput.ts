import * as z from 'zod';
import type { MatchSetup } from '@domain/match/types';
import { getDefaultKitColors, KIT_COLORS } from '@domain/team/kitColors';
import { findRosterError } from '@domain/team/roster';
import { createTeamNamesSchema } from '@domain/team/teamNameSchema';
import { mapTeams } from '@domain/team/teams';
import { resolveRoster } from './resolveRoster';
import {
  createRosterInput,
  EMPTY_ROSTER_INPUT,
  rosterInputSchema,
} from './rosterInput';
import type { RosterInput } from './rosterInput';

export type TeamsSetup = Omit<MatchSetup, 'formatSnapshot'>;

/** Checks the shape of a `TeamsInput`, and not its text. */
export const teamsInputSchema = z.object({
  names: z.object({ homeName: z.string(), awayName: z.string() }),
  /** Null leaves a team's colour to follow its name. */
  chosenColors: z.object(mapTeams(() => z.enum(KIT_COLORS).nullable())),
  rosters: z.object(mapTeams(() => rosterInputSchema)),
});

export type TeamsInput = z.output<typeof teamsInputSchema>;

/** The part of a form that the team cards edit. */
export interface TeamsForm {
  teams: TeamsInput;
}

export const EMPTY_TEAMS_INPUT: TeamsInput = {
  names: { homeName: '', awayName: '' },
  chosenColors: mapTeams(() => null),
  rosters: mapTeams(() => EMPTY_ROSTER_INPUT),
};

export function createTeamsInput({
  homeName,
  awayName,
  kitColors,
  rosters,
}: TeamsSetup): TeamsInput {
  return {
    names: { homeName, awayName },
    chosenColors: kitColors,
    rosters: mapTeams(team => createRosterInput(rosters[team])),
  };
}

function createRosterSchema(
  storedPlayers: readonly string[] = [],
): z.ZodType<string[], RosterInput> {
  return rosterInputSchema.transform((input, context) => {
    const players = resolveRoster(input).players.map(({ label }) => label);
    const isUnchanged =
      players.length === storedPlayers.length &&
      players.every((label, index) => label === storedPlayers[index]);
    const message =
      input.refusedPaste?.message ??
      (isUnchanged ? null : findRosterError(players));
    if (message !== null) {
      context.addIssue({ code: 'custom', message });
    }
    return players;
  });
}

/**
 * Returns the schema that converts form input to a match's teams. Values equal
 * to those in `stored` always pass, since schema version 1 had fewer checks.
 */
export function createTeamsFormSchema(
  stored?: TeamsSetup,
): z.ZodType<TeamsSetup, TeamsInput> {
  return z
    .object({
      names: createTeamNamesSchema(stored),
      chosenColors: teamsInputSchema.shape.chosenColors,
      rosters: z.object(
        mapTeams(team => createRosterSchema(stored?.rosters[team])),
      ),
    })
    .transform(({ names, chosenColors, rosters }) => ({
      ...names,
      kitColors: getDefaultKitColors(names, chosenColors),
      rosters,
    }));
}

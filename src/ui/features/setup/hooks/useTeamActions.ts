import { useFormContext } from 'react-hook-form';
import type { RecentTeam } from '@data/db/setupRepository';
import { getDefaultKitColors } from '@domain/team/kitColors';
import type { KitColor } from '@domain/team/kitColors';
import { getOpponent, getTeamName } from '@domain/team/teams';
import type { Team } from '@domain/team/teams';
import { createRosterInput, EMPTY_ROSTER_INPUT } from '../form/rosterInput';
import type { TeamsForm } from '../form/teamsInput';

const USER_CHANGE = { shouldDirty: true, shouldValidate: true };

interface TeamActions {
  /** If the opponent has `kitColor`, the two teams swap colours. */
  selectKitColor(kitColor: KitColor): void;
  /** Keeps a roster that the user has already entered. */
  restoreTeam(recentTeam: RecentTeam): void;
  /** Removes a recent team's colour and roster, unless the roster was edited. */
  clearRestoredValues(): void;
}

/** Returns the changes to one team that affect several form fields. */
export function useTeamActions(team: Team): TeamActions {
  const { getValues, setValue } = useFormContext<TeamsForm>();
  const colorPath = `teams.chosenColors.${team}` as const;
  const rosterPath = `teams.rosters.${team}` as const;

  return {
    selectKitColor(kitColor) {
      const { names, chosenColors } = getValues('teams');
      const colors = getDefaultKitColors(names, chosenColors);
      const opponent = getOpponent(team);
      // An opponent that is still blank keeps following the name it will get.
      const isOpponentBlank =
        chosenColors[opponent] === null && getTeamName(names, opponent) === '';
      if (colors[opponent] === kitColor && !isOpponentBlank) {
        setValue(`teams.chosenColors.${opponent}`, colors[team], USER_CHANGE);
      }
      setValue(colorPath, kitColor, USER_CHANGE);
    },
    restoreTeam({ name, kitColor, players }) {
      const { text, restoredText } = getValues(rosterPath);
      if (text.trim() === '' || restoredText !== null) {
        const roster = createRosterInput(players);
        setValue(
          rosterPath,
          { ...roster, restoredText: roster.text },
          USER_CHANGE,
        );
      }
      setValue(colorPath, kitColor, USER_CHANGE);
      setValue(`teams.names.${team}Name`, name, USER_CHANGE);
    },
    clearRestoredValues() {
      const { text, restoredText } = getValues(rosterPath);
      if (text === restoredText) {
        setValue(rosterPath, EMPTY_ROSTER_INPUT, USER_CHANGE);
        setValue(colorPath, null, USER_CHANGE);
      }
    },
  };
}

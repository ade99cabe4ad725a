import { useWatch } from 'react-hook-form';
import { getDefaultKitColors } from '@domain/team/kitColors';
import type { KitColor } from '@domain/team/kitColors';
import type { Team } from '@domain/team/teams';
import type { TeamsForm } from '../form/teamsInput';

/** Returns the colour that `team` would be saved with. */
export function useKitColor(team: Team): KitColor {
  return useWatch<TeamsForm, 'teams', unknown, KitColor>({
    name: 'teams',
    compute: ({ names, chosenColors }) =>
      getDefaultKitColors(names, chosenColors)[team],
  });
}

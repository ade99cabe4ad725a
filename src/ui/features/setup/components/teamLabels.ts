import type { KitColor } from '@domain/team/kitColors';
import type { PerTeam } from '@domain/team/teams';

export const TEAM_TITLES: PerTeam<string> = {
  home: 'Home team',
  away: 'Away team',
};

export function getKitColorLabel(kitColor: KitColor): string {
  return kitColor.charAt(0).toUpperCase() + kitColor.slice(1);
}

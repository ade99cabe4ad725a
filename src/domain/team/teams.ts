export const TEAMS = ['home', 'away'] as const;

export type Team = (typeof TEAMS)[number];

export type PerTeam<Value> = Record<Team, Value>;

export interface TeamNames {
  homeName: string;
  awayName: string;
}

export function getOpponent(team: Team): Team {
  return team === 'home' ? 'away' : 'home';
}

export function getTeamName(names: TeamNames, team: Team): string {
  return team === 'home' ? names.homeName : names.awayName;
}

export function mapTeams<Value>(
  getValue: (team: Team) => Value,
): PerTeam<Value> {
  return { home: getValue('home'), away: getValue('away') };
}

export function getLeader(score: PerTeam<number>): Team | null {
  return TEAMS.find(team => score[team] > score[getOpponent(team)]) ?? null;
}

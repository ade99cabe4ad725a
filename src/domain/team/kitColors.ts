import { getNameKey, splitWords } from '../text';
import type { PerTeam, TeamNames } from './teams';
import { getOpponent, getTeamName, mapTeams, TEAMS } from './teams';

export const KIT_COLORS = [
  'red',
  'blue',
  'green',
  'purple',
  'black',
  'yellow',
  'orange',
  'sky',
  'pink',
  'white',
] as const;

export type KitColor = (typeof KIT_COLORS)[number];

/** Returns the first colour that is a whole word of `name`, or its plural. */
function findColorInName(name: string): KitColor | null {
  const colors = splitWords(getNameKey(name)).flatMap(word =>
    KIT_COLORS.filter(color => word === color || word === `${color}s`),
  );
  return colors[0] ?? null;
}

/**
 * Returns two different colours. In order of precedence: `chosenColors`, the
 * colour in a team's name, then green for home and blue for away. At equal
 * precedence, home keeps a colour that both teams have.
 */
export function getDefaultKitColors(
  names: TeamNames,
  chosenColors: PerTeam<KitColor | null> = { home: null, away: null },
): PerTeam<KitColor> {
  const namedColors = mapTeams(team =>
    findColorInName(getTeamName(names, team)),
  );
  const colors: PerTeam<KitColor | null> = { home: null, away: null };
  for (const candidateColors of [chosenColors, namedColors]) {
    for (const team of TEAMS) {
      if (candidateColors[team] !== colors[getOpponent(team)]) {
        colors[team] ??= candidateColors[team];
      }
    }
  }
  const home = colors.home ?? (colors.away === 'green' ? 'blue' : 'green');
  const away = colors.away ?? (home === 'blue' ? 'green' : 'blue');
  return { home, away };
}

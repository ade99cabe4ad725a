import { UNSAVED_FORMAT } from '@domain/format/presets';
import { rulesSchema } from '@domain/format/rulesSchema';
import type { FormatRules } from '@domain/format/rulesSchema';
import type { KitColor } from '@domain/team/kitColors';
import { getNameKey } from '@domain/text';
import { kitColorSchema, playersSchema } from './loadMatch';
import { parseJsonColumn } from './parseJsonColumn';
import type { SqlConnection } from './SqlConnection';

/** Bounds the cost of finding recent teams, however long History is. */
const RECENT_MATCH_COUNT = 30;

export interface RecentTeam {
  name: string;
  kitColor: KitColor;
  players: string[];
}

/** What earlier matches suggest for the next one. */
export interface SetupSuggestions {
  /** The most recent first, each as it was in its latest match. */
  recentTeams: RecentTeam[];
  lastFormatId: string | null;
  lastCustomRules: FormatRules | null;
}

function listRecentTeams(connection: SqlConnection): RecentTeam[] {
  const rows = connection.executeSql<Record<keyof RecentTeam, string>>(
    `SELECT iif(team = 'home', homeName, awayName) AS name,
        iif(team = 'home', homeKitColor, awayKitColor) AS kitColor, players
      FROM (SELECT rowid AS position, * FROM matches ORDER BY rowid DESC LIMIT ?)
        CROSS JOIN rosters ON matchId = id
      ORDER BY position DESC, team DESC`,
    [RECENT_MATCH_COUNT],
  );
  const teams = new Map<string, RecentTeam>();
  for (const { name, ...row } of rows) {
    const kitColor = kitColorSchema.safeParse(row.kitColor).data;
    const players =
      !teams.has(getNameKey(name)) &&
      parseJsonColumn(playersSchema, row.players);
    if (kitColor && players) {
      teams.set(getNameKey(name), { name, kitColor, players });
    }
  }
  return [...teams.values()];
}

export function loadSetupSuggestions(
  connection: SqlConnection,
): SetupSuggestions {
  const [lastMatch] = connection.executeSql<{ formatId: string | null }>(
    'SELECT formatId FROM matches ORDER BY rowid DESC LIMIT 1',
  );
  const [lastCustomMatch] = connection.executeSql(
    `SELECT formatSnapshot FROM matches WHERE formatId = ?
      ORDER BY rowid DESC LIMIT 1`,
    [UNSAVED_FORMAT.id],
  );
  return {
    recentTeams: listRecentTeams(connection),
    lastFormatId: lastMatch?.formatId ?? null,
    lastCustomRules: parseJsonColumn(
      rulesSchema,
      lastCustomMatch?.formatSnapshot,
    ),
  };
}

export interface RosterAmbiguity {
  /**
   * The interpretation that `players` uses: `Lee, Sam` as one player, or the
   * numbers 1, 2, 3 as list numbering.
   */
  kind: 'surnameFirst' | 'listNumbering';
  /** `Lee` and `Sam` as two players, or 1, 2, 3 as shirt numbers. */
  alternativePlayers: string[];
}

export interface ParsedRoster {
  players: string[];
  /**
   * Each line with words that gave no player, and each phrase that was removed
   * from a line of players, in input order. Values can repeat.
   */
  excludedLines: string[];
  ambiguity: RosterAmbiguity | null;
}

import { memoizeByText } from '../memoizeByText';
import { getNameKey } from '../text';
import { getNameSimilarity } from './nameSimilarity';
import type { PlayerLabelParts } from './playerLabel';
import { formatPlayerLabel, parsePlayerLabel } from './playerLabel';

export interface PlayerResolution {
  label: string;
  /** Whether `label` is exactly one of `knownLabels`. */
  isKnown: boolean;
  /** Known labels that `label` resembles, likeliest first. Empty if known. */
  candidateLabels: string[];
}

interface Player extends PlayerLabelParts {
  label: string;
  labelKey: string;
  nameKey: string;
}

// Ranks an equal shirt number below equal letters and above a partial name.
const SHIRT_NUMBER_SCORE = 3.5;

const createPlayer = memoizeByText((label): Player => {
  const { shirtNumber, name } = parsePlayerLabel(label);
  return {
    shirtNumber,
    name,
    label,
    labelKey: getNameKey(label),
    nameKey: getNameKey(name),
  };
});

/** The ways in which typed text can equal a known player, strictest first. */
const EQUALITY_CONDITIONS: ((typed: Player, known: Player) => boolean)[] = [
  (typed, known) =>
    known.name === '' && known.label === formatPlayerLabel(typed),
  (typed, known) => known.labelKey === typed.labelKey,
  (typed, known) =>
    known.nameKey === typed.nameKey && known.shirtNumber === typed.shirtNumber,
  (typed, known) =>
    typed.shirtNumber === null && known.nameKey === typed.nameKey,
  (typed, known) =>
    typed.name === '' && known.shirtNumber === typed.shirtNumber,
];

/**
 * Returns the one of `knownLabels` that `text` identifies: the only player that
 * the strictest satisfied condition selects.
 */
export function findKnownLabel(
  text: string,
  knownLabels: readonly string[],
): string | undefined {
  if (knownLabels.includes(text)) {
    return text;
  }
  const typed = createPlayer(text);
  const players = [...new Set(knownLabels)].map(createPlayer);
  const equalPlayers = EQUALITY_CONDITIONS.map(isEqual =>
    players.filter(known => isEqual(typed, known)),
  ).find(selectedPlayers => selectedPlayers.length > 0);
  return equalPlayers?.length === 1 ? equalPlayers[0]?.label : undefined;
}

function scoreCandidate(typed: Player, player: Player): number {
  const nameScore = getNameSimilarity(typed.name, player.name);
  if (typed.shirtNumber === null || player.shirtNumber === null) {
    return nameScore;
  }
  return typed.shirtNumber === player.shirtNumber
    ? nameScore + SHIRT_NUMBER_SCORE
    : nameScore / 2;
}

/** Resolves sanitized, non-blank `text` against one team's `knownLabels`. */
export function resolvePlayerLabel(
  text: string,
  knownLabels: readonly string[],
): PlayerResolution {
  const knownLabel = findKnownLabel(text, knownLabels);
  if (knownLabel !== undefined) {
    return { label: knownLabel, isKnown: true, candidateLabels: [] };
  }
  const typed = createPlayer(text);
  return {
    label: typed.name === '' ? formatPlayerLabel(typed) : text,
    isKnown: false,
    candidateLabels: [...new Set(knownLabels)]
      .map(label => ({
        label,
        score: scoreCandidate(typed, createPlayer(label)),
      }))
      .filter(({ score }) => score > 0)
      .sort((first, second) => second.score - first.score)
      .map(({ label }) => label),
  };
}

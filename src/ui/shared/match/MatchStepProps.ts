import type { MatchState } from '@domain/match/types';

/** The props of a sheet step that acts on the match in play. */
export interface MatchStepProps {
  match: MatchState;
  onClose: () => void;
}

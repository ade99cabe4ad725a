import type { MatchState } from '@domain/match/types';
import type { LiveActions } from '../hooks/useLiveActions';

export interface LiveProps {
  match: MatchState;
  actions: LiveActions;
}

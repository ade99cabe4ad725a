import { useMemo } from 'react';
import { isViolation } from '@domain/match/events/MatchChange';
import { TEAMS } from '@domain/team/teams';
import { useStoreActions } from '@ui/shared/StoreContext';
import type { StepProps } from '../steps/MatchStep';
import { getStepAfterEntry } from '../steps/stepSelectors';

/** Returns the roster that each button of an open team step would lead to. */
export function useUpcomingSteps({ match, step }: StepProps): StepProps[] {
  const { previewCommand } = useStoreActions();
  return useMemo(() => {
    if (step.kind !== 'team' || step.type === 'corner') {
      return [];
    }
    const { type, at } = step;
    return TEAMS.filter(team => match.record.rosters[team].length > 0).flatMap(
      team => {
        const preview = previewCommand({ name: 'saveEvent', type, team, at });
        const nextStep =
          !isViolation(preview) && getStepAfterEntry(preview.match);
        return nextStep ? { match: preview.match, step: nextStep } : [];
      },
    );
  }, [match, previewCommand, step]);
}

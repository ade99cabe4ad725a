import { useCallback } from 'react';
import type { TeamEventType } from '@domain/match/events/MatchEvent';
import { useMatchController } from '@ui/features/events';
import { useServices } from '@ui/shared/StoreContext';

export type BarAction =
  | Exclude<TeamEventType, 'sinBin'>
  | 'stoppageStart'
  | 'stoppageEnd'
  | 'periodStart'
  | 'periodEnd';

/** Returns the handler of the action bar's event buttons. */
export function useBarAction(): (type: BarAction) => void {
  const { store } = useServices();
  const { showStep, submitCommand } = useMatchController();
  return useCallback(
    type => {
      const at = store.getNowMs();
      switch (type) {
        case 'stoppageStart':
        case 'stoppageEnd':
          submitCommand({ name: 'saveEvent', type, at }, 'unchanged');
          break;
        case 'periodStart':
          submitCommand({ name: 'saveEvent', type, at }, null);
          break;
        case 'periodEnd':
          showStep({ kind: 'periodEnd', at });
          break;
        default:
          showStep({ kind: 'team', type, at });
      }
    },
    [showStep, store, submitCommand],
  );
}

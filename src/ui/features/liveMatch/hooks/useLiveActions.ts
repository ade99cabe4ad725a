import { useMemo } from 'react';
import { getPlayerFields } from '@domain/match/players';
import type {
  MatchEvent,
  SinBin,
  Team,
  TeamEventType,
  TimingEventType,
} from '@domain/match/types';
import { useUndo } from '@ui/shared/match/useUndo';
import type { SheetController } from '@ui/shared/sheets/useSheet';
import { useServices } from '@ui/shared/StoreContext';
import type { LiveStep } from '../sheets/LiveStep';

export type BarAction =
  | Exclude<TeamEventType | TimingEventType, 'sinBin' | 'matchTermination'>
  | 'undo';

export interface LiveActions {
  showStep(step: LiveStep): void;
  closeSheet(): void;
  startAction(action: BarAction): void;
  /** Commits the event, then asks for its players. `at` defaults to now. */
  saveTeamEvent(type: TeamEventType, team: Team, at?: number): void;
  editEvent(event: MatchEvent): void;
  clearSinBin(sinBin: SinBin): void;
}

/** Returns the handlers of Live Match's controls. Their identity is stable. */
export function useLiveActions({
  showStep,
  closeSheet,
}: SheetController<LiveStep>): LiveActions {
  const { store, clock } = useServices();
  const requestUndo = useUndo(showStep);

  return useMemo(() => {
    const { saveEvent, returnPlayer } = store.actions;

    function editEvent({ type, seq }: MatchEvent): void {
      showStep(
        type === 'stoppageStart'
          ? { kind: 'stoppage', seq }
          : { kind: 'player', seq, field: 'player' },
      );
    }

    function promptForPlayers(): void {
      const event = store.getState().match?.record.events.at(-1);
      if (event && getPlayerFields(event.type).length > 0) {
        editEvent(event);
      } else {
        closeSheet();
      }
    }

    function startAction(type: BarAction): void {
      const at = clock.getNowMs();
      switch (type) {
        case 'undo':
          requestUndo();
          break;
        case 'periodEnd':
          showStep({ kind: 'periodEnd', at });
          break;
        case 'periodStart':
        case 'stoppageStart':
        case 'stoppageEnd':
          saveEvent({ type, at });
          break;
        default:
          showStep({ kind: 'team', type, at });
      }
    }

    return {
      showStep,
      closeSheet,
      startAction,
      editEvent,
      saveTeamEvent: (type, team, at = clock.getNowMs()) =>
        saveEvent({ type, team, at }, promptForPlayers),
      clearSinBin: sinBin =>
        clock.getNowMs() >= sinBin.endsAt
          ? returnPlayer(sinBin.eventId)
          : showStep({ kind: 'earlyReturn', sinBin }),
    };
  }, [clock, closeSheet, requestUndo, showStep, store]);
}

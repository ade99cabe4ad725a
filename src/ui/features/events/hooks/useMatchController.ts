import { createContext, useContext, useEffect, useMemo, useRef } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import type { StoreCommand } from '@data/store/matchActions';
import { selectIsWriteLocked } from '@data/store/selectors';
import { isViolation } from '@domain/match/events/MatchChange';
import { needsConfirmation } from '@domain/match/events/needsConfirmation';
import { findEvent } from '@domain/match/events/recordEdits';
import type { MatchState } from '@domain/match/types';
import { useStableCallback } from '@ui/shared/hooks/useStableCallback';
import type { SheetController } from '@ui/shared/sheets/useSheet';
import { useServices } from '@ui/shared/StoreContext';
import { getViolationMessage } from '../getViolationMessage';
import type { MatchStep, NextStepSelector } from '../steps/MatchStep';
import { getStepForEvent } from '../steps/stepSelectors';

/** What the controls of a match screen can do. Its identity is constant. */
export interface MatchController {
  showStep(step: MatchStep | null): void;
  openEvent(eventId: string): void;
  /**
   * Commits `command`, after a confirm if the rules call for one, and then
   * shows `nextStep`. Returns a message if the rules refuse the command.
   */
  submitCommand(
    command: StoreCommand,
    nextStep: MatchStep | null | NextStepSelector | 'unchanged',
  ): string | undefined;
}

export const MatchControllerContext = createContext<MatchController | null>(
  null,
);

export function useMatchController(): MatchController {
  const controller = useContext(MatchControllerContext);
  if (!controller) {
    throw new Error('useMatchController requires an enclosing MatchScreen');
  }
  return controller;
}

export function useNewMatchController(
  match: MatchState,
  { step, showStep }: SheetController<MatchStep>,
): MatchController {
  const { store } = useServices();
  const dispatchedCommandRef = useRef<StoreCommand>(null);
  // A step can be invalid for the next state, so every commit closes the sheet.
  // One that this controller dispatched shows its next step in the same render.
  useEffect(
    () =>
      store.subscribe((state, previous) => {
        if (state.match !== previous.match) {
          showStep(null);
        }
      }),
    [showStep, store],
  );
  // A confirm describes one state, so it does not outlast another command.
  const getRetainedStep = useStableCallback(() =>
    step?.kind === 'confirm' ? null : step,
  );

  const openEvent = useStableCallback((eventId: string) => {
    const event = findEvent(match.record, eventId);
    showStep(event ? getStepForEvent(event) : null);
  });

  const submitCommand: MatchController['submitCommand'] = useStableCallback(
    (command, nextStep) => {
      function getNextStep(nextMatch: MatchState): MatchStep | null {
        if (nextStep === 'unchanged') {
          return getRetainedStep();
        }
        return typeof nextStep === 'function' ? nextStep(nextMatch) : nextStep;
      }

      const preview = store.actions.previewCommand(command);
      if (isViolation(preview)) {
        return getViolationMessage(match, preview);
      }
      if (selectIsWriteLocked(store.getState())) {
        // Closing loses no input if the failed write already holds `command`.
        if (shallow(command, dispatchedCommandRef.current)) {
          showStep(null);
        }
        return undefined;
      }
      const isConfirmed = step?.kind === 'confirm' && step.command === command;
      if (!isConfirmed && needsConfirmation(preview, store.getNowMs())) {
        showStep({
          kind: 'confirm',
          command,
          getNextStep,
          cancelStep: getRetainedStep(),
        });
      } else {
        dispatchedCommandRef.current = command;
        store.actions.dispatchCommand(command, {
          onCommit: () => showStep(getNextStep(preview.match)),
        });
      }
      return undefined;
    },
  );

  return useMemo(
    () => ({ showStep, openEvent, submitCommand }),
    [openEvent, showStep, submitCommand],
  );
}

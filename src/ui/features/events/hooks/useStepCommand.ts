import { useState } from 'react';
import { useMatchController } from './useMatchController';
import type { MatchController } from './useMatchController';

interface StepCommand extends Pick<MatchController, 'showStep'> {
  /** Why the step's last command was refused. */
  errorMessage: string | undefined;
  submitCommand(
    ...parameters: Parameters<MatchController['submitCommand']>
  ): void;
}

/** The controller for a step that shows a refusal beside its input. */
export function useStepCommand(): StepCommand {
  const { showStep, submitCommand } = useMatchController();
  const [errorMessage, setErrorMessage] = useState<string>();
  return {
    showStep,
    errorMessage,
    submitCommand: (...parameters) =>
      setErrorMessage(submitCommand(...parameters)),
  };
}

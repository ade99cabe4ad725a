import type { ReactNode } from 'react';
import { formatClock, getElapsedMs } from '@domain/match/clock';
import { previewPeriodEnd } from '@domain/match/previews';
import type { MatchState } from '@domain/match/types';
import type { MatchStepProps } from '@ui/shared/match/MatchStepProps';
import { describeResult } from '@ui/shared/match/resultText';
import { ConfirmStep } from '@ui/shared/sheets/ConfirmStep';
import { useStoreActions } from '@ui/shared/StoreContext';

interface PeriodEndStepProps extends MatchStepProps {
  at: number;
}

function describeNextStage(ended: MatchState): string {
  switch (ended.status) {
    case 'halfTime':
      return 'Half time comes next.';
    case 'breakBeforeET':
      return 'The score is level, so extra time comes next.';
    case 'shootout':
      return 'The score is level, so a penalty shootout comes next.';
    default:
      return `That is full time: ${describeResult(ended)}.`;
  }
}

export function PeriodEndStep({
  match,
  at,
  onClose,
}: PeriodEndStepProps): ReactNode {
  const { saveEvent } = useStoreActions();
  const label = `End ${match.currentPeriod}`;
  return (
    <ConfirmStep
      title={`${label} at ${formatClock(getElapsedMs(match, at))}?`}
      message={describeNextStage(previewPeriodEnd(match, at))}
      acceptLabel={label}
      cancelLabel="Play on"
      onAccept={() => saveEvent({ type: 'periodEnd', at }, onClose)}
      onCancel={onClose}
    />
  );
}

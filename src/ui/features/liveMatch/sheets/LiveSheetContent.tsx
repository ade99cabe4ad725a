import type { ReactNode } from 'react';
import { FinishStep } from '@ui/shared/match/FinishStep';
import { OptionsStep } from '@ui/shared/match/OptionsStep';
import { UndoStep } from '@ui/shared/match/UndoStep';
import type { LiveProps } from '../components/LiveProps';
import { ClockStep } from './ClockStep';
import { EarlyReturnStep } from './EarlyReturnStep';
import type { LiveStep } from './LiveStep';
import { PeriodEndStep } from './PeriodEndStep';
import { PlayerStep } from './PlayerStep';
import { StoppageStep } from './StoppageStep';
import { TeamStep } from './TeamStep';

interface LiveSheetContentProps extends LiveProps {
  step: LiveStep;
}

export function LiveSheetContent({
  step,
  match,
  actions: { showStep, closeSheet, saveTeamEvent },
}: LiveSheetContentProps): ReactNode {
  const props = { match, onClose: closeSheet };
  const event = 'seq' in step && match.record.events[step.seq - 1];
  switch (step.kind) {
    case 'team':
      return (
        <TeamStep
          {...props}
          type={step.type}
          at={step.at}
          onSelect={(type, team) => saveTeamEvent(type, team, step.at)}
        />
      );
    case 'player':
      return (
        event && (
          <PlayerStep
            key={`${step.seq}:${step.field}`}
            {...props}
            event={event}
            field={step.field}
            onNextField={field => showStep({ ...step, field })}
          />
        )
      );
    case 'stoppage':
      return event && <StoppageStep {...props} event={event} />;
    case 'periodEnd':
      return <PeriodEndStep {...props} at={step.at} />;
    case 'earlyReturn':
      return <EarlyReturnStep {...props} sinBin={step.sinBin} />;
    case 'undo':
      return <UndoStep {...props} />;
    case 'clock':
      return <ClockStep {...props} />;
    case 'finish':
      return <FinishStep {...props} />;
    case 'options':
      return (
        <OptionsStep
          {...props}
          onCorrectClock={() => showStep({ kind: 'clock' })}
          onFinish={() => showStep({ kind: 'finish' })}
        />
      );
  }
}

import type { ReactNode } from 'react';
import { MINUTE_MS } from '@domain/duration';
import type { TeamEventType } from '@domain/match/events/MatchEvent';
import { EVENT_TYPE_NAMES } from '@domain/match/report/eventText';
import { getAvailableActions } from '@domain/match/rules/availableActions';
import { exceedsWindowLimit } from '@domain/match/rules/substitutions';
import {
  getMinuteLabel,
  getPeriodLabel,
} from '@domain/match/timeline/positionLabels';
import { getPositionAt } from '@domain/match/timeline/positions';
import type { Team } from '@domain/team/teams';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { useClockTick } from '@ui/shared/hooks/useClockTick';
import { SheetStep } from '@ui/shared/sheets/SheetStep';
import { useMatchController } from '../hooks/useMatchController';
import type { StepProps } from '../steps/MatchStep';
import { getStepAfterEntry } from '../steps/stepSelectors';
import { TeamButtons } from './TeamButtons';

/** Commits the event that an action bar tap began. */
export function TeamStep({ match, step }: StepProps<'team'>): ReactNode {
  const { submitCommand } = useMatchController();
  const { type, at } = step;
  const typeName = EVENT_TYPE_NAMES[type];
  const position = getPositionAt(match, step);
  const minuteLabel = getMinuteLabel(match, position);
  const time = minuteLabel
    ? `Minute ${minuteLabel}`
    : getPeriodLabel(match, position);
  const ageMin = useClockTick(nowMs => Math.floor((nowMs - at) / MINUTE_MS));
  const offersSinBin =
    (type === 'yellow' || type === 'red') && getAvailableActions(match).sinBin;

  function saveEvent(eventType: TeamEventType, team: Team): void {
    submitCommand(
      { name: 'saveEvent', type: eventType, team, at },
      getStepAfterEntry,
    );
  }

  return (
    <SheetStep
      title={`${typeName} for which team?`}
      subtitle={
        ageMin > 0 ? (
          <ThemedText variant="captionStrong" color="warning">
            {`${time} · tapped ${ageMin} min ago. Tap ${typeName} again to use the time now.`}
          </ThemedText>
        ) : (
          time
        )
      }
      footer={
        <TeamButtons
          teams={match.record}
          type={type}
          getWarning={team =>
            type === 'subOut' &&
            exceedsWindowLimit(match, { ...position, team }) &&
            'No window left'
          }
          onSelect={team => saveEvent(type, team)}
        />
      }
    >
      {offersSinBin && (
        <TeamButtons
          teams={match.record}
          type="sinBin"
          isSecondary
          onSelect={team => saveEvent('sinBin', team)}
        />
      )}
    </SheetStep>
  );
}

import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { getRunningStoppage } from '@domain/match/timeline/buildTimeline';
import type { MatchState } from '@domain/match/types';
import { useMatchController } from '@ui/features/events';
import type { MatchProps, MatchStep } from '@ui/features/events';
import { useClockTick } from '@ui/shared/hooks/useClockTick';
import { useStableCallback } from '@ui/shared/hooks/useStableCallback';
import { ClockFace } from './ClockFace';
import { getClockPanelContent } from './clockPanelContent';
import type { ClockPanelContent } from './clockPanelContent';

function getRepairStep(
  match: MatchState,
  look: ClockPanelContent['look'],
): MatchStep {
  const stoppage = getRunningStoppage(match);
  if (stoppage) {
    return { kind: 'stoppage', eventId: stoppage.id };
  }
  if (look === 'break' && match.nextPeriod) {
    return { kind: 'periodStartTime', period: match.nextPeriod.period };
  }
  return look === 'expired'
    ? { kind: 'periodEndTime', period: match.currentRun.period }
    : { kind: 'clock' };
}

/** The clock in one of four looks. A tap opens the repair for that look. */
export function ClockPanel({
  match,
  style,
}: MatchProps & { style: ViewStyle }): ReactNode {
  const { showStep } = useMatchController();
  const content = useClockTick(nowMs => getClockPanelContent(match, nowMs));
  const openRepair = useStableCallback(() =>
    showStep(getRepairStep(match, content.look)),
  );
  return (
    <ClockFace
      {...content}
      nextPeriodLabel={match.nextPeriod?.label}
      onPress={openRepair}
      style={style}
    />
  );
}

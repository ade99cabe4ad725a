import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getAvailableActions } from '@domain/match/availableActions';
import { getSubstitutionLimit } from '@domain/match/substitutions';
import { mapTeams } from '@domain/match/teams';
import type { SinBin } from '@domain/match/types';
import { Tappable } from '@ui/shared/components/Tappable';
import { useGuardOnChange } from '@ui/shared/hooks/useTapGuard';
import { MatchClock } from '@ui/shared/match/MatchClock';
import { describeScore } from '@ui/shared/match/resultText';
import { ScoreLine } from '@ui/shared/match/ScoreLine';
import { layout, SPACING, useIsCompact } from '@ui/shared/theme';
import { ClockStatus } from './ClockStatus';
import type { LiveProps } from './LiveProps';
import { SinBinRow } from './SinBinRow';

interface ScoreboardProps extends LiveProps {
  sinBins: SinBin[];
}

export function Scoreboard({
  match,
  sinBins,
  actions,
}: ScoreboardProps): ReactNode {
  const isCompact = useIsCompact();
  // Clearing a countdown moves the next one, or an event, under the finger.
  useGuardOnChange(sinBins.length);
  const limit = getSubstitutionLimit(match);
  const captions = mapTeams(
    team =>
      `Subs ${match.substitutionCounts[team]}${limit === Infinity ? '' : `/${limit}`}`,
  );

  function openClockCorrection(): void {
    if (getAvailableActions(match).clockCorrection) {
      actions.showStep({ kind: 'clock' });
    }
  }

  return (
    // Scrolls only if the event list has no height left to give up, so that
    // the action bar is never pushed off the screen.
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.scoreboard}
      contentContainerStyle={styles.content}
      testID="scoreboard"
    >
      <View>
        <Tappable
          role="button"
          accessibilityLabel={`${describeScore(match.record, match.score)}. Home ${captions.home}, away ${captions.away}. Hold to correct the clock`}
          onLongPress={openClockCorrection}
          testID="live-score"
        >
          <ScoreLine
            names={match.record}
            score={match.score}
            captions={captions}
            variant={isCompact ? 'score' : 'display'}
            testIDPrefix="live-score"
          />
        </Tappable>
        <MatchClock
          role="timer"
          match={match}
          variant={isCompact ? 'display' : 'clock'}
          style={layout.centeredText}
          testID="live-clock"
        />
        <ClockStatus match={match} actions={actions} />
      </View>
      {sinBins.length > 0 && (
        <SinBinRow
          record={match.record}
          sinBins={sinBins}
          onPress={actions.clearSinBin}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scoreboard: { flexGrow: 0 },
  content: { gap: SPACING.sm, padding: SPACING.sm, paddingTop: 0 },
});

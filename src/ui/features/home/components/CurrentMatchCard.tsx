import { memo, useDeferredValue } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  describeEnding,
  describeScore,
  formatScore,
  getMatchResult,
} from '@domain/match/report/result';
import type { MatchResult } from '@domain/match/report/result';
import { describeCurrentPosition } from '@domain/match/report/transitionText';
import { getClockText } from '@domain/match/timeline/clockDisplay';
import type { MatchState } from '@domain/match/types';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import type { IconName } from '@ui/shared/components/Icon';
import { ScoreHeader } from '@ui/shared/components/ScoreHeader';
import { Surface } from '@ui/shared/components/Surface';
import { Tappable } from '@ui/shared/components/Tappable';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { useClockTick } from '@ui/shared/hooks/useClockTick';
import {
  getRouteForStatus,
  useStackNavigation,
} from '@ui/shared/navigation/routes';
import { useStoreState } from '@ui/shared/StoreContext';
import { BORDER_WIDTHS, layout, RADII, SIZES } from '@ui/shared/theme';
import type { ToneName } from '@ui/shared/theme';

interface MatchLinkProps {
  match: MatchState;
  label: string;
  icon: IconName;
  tone: ToneName;
  caption?: string | null;
  testID: string;
}

/** A whole card that opens the screen for the match's status. */
function MatchLink({
  match,
  label,
  icon,
  tone,
  caption,
  testID,
}: MatchLinkProps): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Tappable
      role="button"
      accessibilityLabel={`${label}, ${describeScore(match.record, match.score)}`}
      onPress={() => navigation.navigate(getRouteForStatus(match.status))}
      testID={testID}
    >
      <Card>
        {match.status !== 'finished' && <MatchProgress match={match} />}
        <ScoreHeader teams={match.record} score={match.score} />
        {caption && (
          <ThemedText
            variant="caption"
            color="secondary"
            style={layout.centeredText}
          >
            {caption}
          </ThemedText>
        )}
        <Surface tone={tone} style={[layout.row, styles.action]}>
          <Icon name={icon} />
          <ThemedText variant="label">{label}</ThemedText>
        </Surface>
      </Card>
    </Tappable>
  );
}

function MatchProgress({ match }: { match: MatchState }): ReactNode {
  const [position, clockText] = useClockTick(nowMs => [
    describeCurrentPosition(match, nowMs),
    getClockText(match, nowMs),
  ]);
  return (
    <View style={layout.row}>
      <ThemedText variant="title" color="accent" style={layout.fill}>
        {position}
      </ThemedText>
      <ThemedText variant="title">
        {match.status === 'live' && clockText}
        {match.status === 'shootout' &&
          `Penalties ${formatScore(match.shootout.score)}`}
      </ThemedText>
    </View>
  );
}

function LastMatch({
  match,
  result,
}: {
  match: MatchState;
  result: MatchResult;
}): ReactNode {
  return (
    <>
      <ThemedText role="heading" variant="label">
        Last match
      </ThemedText>
      <MatchLink
        match={match}
        label="Review or correct"
        icon="pencil-outline"
        tone="outlined"
        caption={describeEnding(match.record, result)}
        testID="home-last-match"
      />
    </>
  );
}

const MatchSection = memo(({ match }: { match: MatchState }): ReactNode => {
  const result = getMatchResult(match);
  return result ? (
    <LastMatch match={match} result={result} />
  ) : (
    <MatchLink
      match={match}
      label="Resume match"
      icon="play"
      tone="primary"
      testID="home-resume"
    />
  );
});

/** The Resume banner, or else the Last match card. */
export function CurrentMatchCard(): ReactNode {
  // Home stays mounted beneath the match, whose saves must paint first.
  const match = useDeferredValue(useStoreState(state => state.match));
  return match && <MatchSection match={match} />;
}

const styles = StyleSheet.create({
  action: {
    minHeight: SIZES.largeBadge,
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: BORDER_WIDTHS.thin,
  },
});

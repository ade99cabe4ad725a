import { useDeferredValue } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectLiveMatch } from '@data/store/selectLiveMatch';
import type { MatchState } from '@domain/match/types';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { Surface } from '@ui/shared/components/Surface';
import { Tappable } from '@ui/shared/components/Tappable';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { MatchClock, PeriodAndMinute } from '@ui/shared/match/MatchClock';
import { describeScore } from '@ui/shared/match/resultText';
import { ScoreLine } from '@ui/shared/match/ScoreLine';
import { useStoreState } from '@ui/shared/StoreContext';
import { layout, RADII, SIZES } from '@ui/shared/theme';

interface ResumeBannerProps {
  onPress: (match: MatchState) => void;
}

function MatchBanner({
  match,
  onPress,
}: ResumeBannerProps & { match: MatchState }): ReactNode {
  return (
    <Tappable
      role="button"
      accessibilityLabel={`Resume match, ${describeScore(match.record, match.score)}`}
      onPress={() => onPress(match)}
      testID="home-resume"
    >
      <Card>
        <View style={layout.row}>
          <ThemedText variant="title" color="accent" style={layout.fill}>
            <PeriodAndMinute match={match} />
          </ThemedText>
          {match.status === 'live' && (
            <MatchClock match={match} variant="title" />
          )}
        </View>
        <ScoreLine names={match.record} score={match.score} />
        <Surface tone="primary" style={[layout.row, styles.action]}>
          <Icon name="play" />
          <ThemedText variant="label">Resume match</ThemedText>
        </Surface>
      </Card>
    </Tappable>
  );
}

export function ResumeBanner({ onPress }: ResumeBannerProps): ReactNode {
  const match = useStoreState(selectLiveMatch);
  // Home stays mounted beneath the match, whose saves must paint first.
  return useDeferredValue(
    match && <MatchBanner match={match} onPress={onPress} />,
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: SIZES.playControl,
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});

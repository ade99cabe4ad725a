import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import type { MatchSummary } from '@data/db/historyRepository';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { Surface } from '@ui/shared/components/Surface';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { formatDate, formatTimeOfDay } from '@ui/shared/match/dateText';
import { describeScore } from '@ui/shared/match/resultText';
import { ScoreLine } from '@ui/shared/match/ScoreLine';
import { useStackNavigation } from '@ui/shared/navigation/routes';
import { layout, RADII, SIZES, SPACING } from '@ui/shared/theme';
import { SwipeableRowButton } from './SwipeableRowButton';

interface HistoryItemProps {
  match: MatchSummary;
  onDelete: (match: MatchSummary) => void;
}

function renderDeleteAction(): ReactNode {
  return (
    <Surface aria-hidden tone="red" style={styles.deleteAction}>
      <Icon name="delete-outline" size="lg" />
    </Surface>
  );
}

export const HistoryItem = memo(
  ({ match, onDelete }: HistoryItemProps): ReactNode => {
    const { createdAt, score, shootoutScore, formatName } = match;
    const navigation = useStackNavigation();
    const date = `${formatDate(createdAt)}, ${formatTimeOfDay(createdAt)}`;
    const penalties = shootoutScore
      ? `, penalties ${shootoutScore.home}–${shootoutScore.away}`
      : '';
    return (
      <Swipeable
        // Without a key, FlashList would recycle an open row for another match.
        key={match.id}
        overshootRight={false}
        renderRightActions={renderDeleteAction}
        onSwipeableOpen={(_direction, swipeable) => {
          swipeable.close();
          onDelete(match);
        }}
        containerStyle={styles.item}
      >
        <SwipeableRowButton
          accessibilityLabel={`${date}, ${describeScore(match, score)}${penalties}`}
          onPress={() =>
            navigation.navigate('PastMatch', { matchId: match.id })
          }
          testID="history-item"
        >
          <Card>
            <View style={[layout.grid, styles.captions]}>
              <ThemedText variant="caption" color="secondary">
                {date}
              </ThemedText>
              <ThemedText
                variant="captionStrong"
                color="accent"
                style={layout.shrink}
              >
                {formatName}
              </ThemedText>
            </View>
            <ScoreLine
              names={match}
              score={score}
              shootoutScore={shootoutScore}
            />
          </Card>
        </SwipeableRowButton>
      </Swipeable>
    );
  },
);

const styles = StyleSheet.create({
  item: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
  captions: { justifyContent: 'space-between', rowGap: 0 },
  deleteAction: {
    width: SIZES.tallControl,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: SPACING.sm,
    borderRadius: RADII.card,
  },
});

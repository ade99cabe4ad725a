import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RectButton, Swipeable } from 'react-native-gesture-handler';
import type { MatchSummary } from '@data/db/historyRepository';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { Surface } from '@ui/shared/components/Surface';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { useIsGuarded } from '@ui/shared/hooks/useTapGuard';
import { formatDate, formatTimeOfDay } from '@ui/shared/match/dateText';
import { describeScore } from '@ui/shared/match/resultText';
import { ScoreLine } from '@ui/shared/match/ScoreLine';
import {
  layout,
  PRESSED_OPACITY,
  RADII,
  SIZES,
  SPACING,
} from '@ui/shared/theme';

interface HistoryItemProps {
  match: MatchSummary;
  onOpen: () => void;
  onDelete: () => void;
}

function renderDeleteAction(): ReactNode {
  return (
    <Surface aria-hidden tone="red" style={styles.deleteAction}>
      <Icon name="delete-outline" size="lg" />
    </Surface>
  );
}

export function HistoryItem({
  match,
  onOpen,
  onDelete,
}: HistoryItemProps): ReactNode {
  const { createdAt, score, shootoutScore, formatName } = match;
  const [isPressed, setIsPressed] = useState(false);
  const isGuarded = useIsGuarded();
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
        onDelete();
      }}
      containerStyle={styles.item}
    >
      {/* A gesture-handler button, so that a swipe cancels the press. */}
      <RectButton
        accessible
        accessibilityRole="button"
        accessibilityLabel={`${date}, ${describeScore(match, score)}${penalties}`}
        aria-disabled={isGuarded}
        enabled={!isGuarded}
        onActiveStateChange={setIsPressed}
        onPress={onOpen}
        style={isPressed && styles.pressed}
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
      </RectButton>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  item: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
  pressed: { opacity: PRESSED_OPACITY },
  captions: { justifyContent: 'space-between', rowGap: 0 },
  deleteAction: {
    width: SIZES.tallControl,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: SPACING.sm,
    borderRadius: RADII.card,
  },
});

import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import type { MatchSummary } from '@data/db/historyRepository';
import { Icon } from '@ui/shared/components/Icon';
import { Surface } from '@ui/shared/components/Surface';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { useStackNavigation } from '@ui/shared/navigation/routes';
import { layout, RADII, SIZES, SPACING } from '@ui/shared/theme';
import { getSummaryLabel } from '../summaryText';
import { SummaryCard } from './SummaryCard';
import { SwipeableRowButton } from './SwipeableRowButton';

interface HistoryItemProps {
  match: MatchSummary;
  /** Set for the first match of a day. */
  dayHeading: string | null;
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
  ({ match, dayHeading, onDelete }: HistoryItemProps): ReactNode => {
    const navigation = useStackNavigation();
    return (
      <>
        {dayHeading !== null && (
          <ThemedText role="heading" variant="label" style={styles.heading}>
            {dayHeading}
          </ThemedText>
        )}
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
            accessibilityLabel={getSummaryLabel(match)}
            onPress={() => navigation.navigate('PastMatch', match)}
            testID="history-item"
          >
            <SummaryCard match={match} />
          </SwipeableRowButton>
        </Swipeable>
      </>
    );
  },
);

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  item: { marginHorizontal: SPACING.md, marginVertical: SPACING.xs },
  deleteAction: {
    ...layout.centered,
    width: SIZES.tallControl,
    marginLeft: SPACING.sm,
    borderRadius: RADII.card,
  },
});

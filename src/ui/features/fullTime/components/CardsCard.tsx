import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getEventName } from '@domain/match/report/eventText';
import { describeEventDetails } from '@domain/match/report/reportText';
import { formatPosition } from '@domain/match/timeline/positionLabels';
import { EventIcon } from '@ui/features/events';
import type { MatchProps } from '@ui/features/events';
import { Card } from '@ui/shared/components/Card';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { ICON_SIZES, layout } from '@ui/shared/theme';

/** Every card and sin bin, in match order. */
export function CardsCard({ match }: MatchProps): ReactNode {
  return (
    <Card title="Cards" testID="full-time-cards">
      {match.cards.map(card => {
        const time = formatPosition(match, card);
        const details = describeEventDetails(match, card);
        return (
          <View
            key={card.id}
            accessible
            role="group"
            aria-label={`${time} ${getEventName(match, card)}, ${details}`}
            style={layout.row}
          >
            <View style={styles.icon}>
              <EventIcon type={card.type} />
            </View>
            <ThemedText variant="strong">{time}</ThemedText>
            <ThemedText style={[layout.fill, layout.shrink]}>
              {details}
            </ThemedText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  icon: { width: ICON_SIZES.md, alignItems: 'center' },
});

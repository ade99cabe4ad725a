import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddEventButton, EventList } from '@ui/features/events';
import type { MatchProps } from '@ui/features/events';
import { EditableKickBoard, KickBoard } from '@ui/features/shootout';
import { DeferredContent } from '@ui/shared/components/DeferredContent';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { layout, SPACING } from '@ui/shared/theme';
import { CardsCard } from './CardsCard';
import { ResultCard } from './ResultCard';
import { TotalsCard } from './TotalsCard';

interface MatchReportProps extends MatchProps {
  /** Without it, the report is read-only. */
  onEventPress?: (eventId: string) => void;
}

/** The result, cards, totals and events of a finished match. */
export function MatchReport({
  match,
  onEventPress,
}: MatchReportProps): ReactNode {
  const Board = onEventPress ? EditableKickBoard : KickBoard;
  return (
    <EventList
      match={match}
      onEventPress={onEventPress}
      header={
        <View style={[layout.page, styles.header]}>
          <ResultCard match={match} />
          <DeferredContent>
            {match.kicks.length > 0 && <Board match={match} />}
            {match.cards.length > 0 && <CardsCard match={match} />}
            <TotalsCard match={match} />
            <View style={layout.row}>
              <ThemedText role="heading" variant="label" style={layout.fill}>
                Events
              </ThemedText>
              {onEventPress && <AddEventButton style={styles.addButton} />}
            </View>
          </DeferredContent>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xs },
  addButton: { paddingHorizontal: SPACING.md },
});

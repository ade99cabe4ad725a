import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getSummaryLabel, SummaryCard } from '@ui/features/history';
import { Tappable } from '@ui/shared/components/Tappable';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { useStackNavigation } from '@ui/shared/navigation/routes';
import { useStoreState } from '@ui/shared/StoreContext';
import { SPACING } from '@ui/shared/theme';

const MATCH_COUNT = 3;

export function EarlierMatches(): ReactNode {
  const navigation = useStackNavigation();
  const history = useStoreState(state => state.history.matches);
  const currentMatchId = useStoreState(
    state => (state.match?.record ?? state.damagedMatch)?.id,
  );
  const matches = history
    .filter(({ id }) => id !== currentMatchId)
    .slice(0, MATCH_COUNT);
  return (
    matches.length > 0 && (
      <>
        <ThemedText role="heading" variant="label" style={styles.heading}>
          Earlier
        </ThemedText>
        {matches.map(match => (
          <Tappable
            key={match.id}
            role="button"
            accessibilityLabel={getSummaryLabel(match)}
            onPress={() => navigation.navigate('PastMatch', match)}
            testID="home-earlier-match"
          >
            <SummaryCard match={match} showsDay />
          </Tappable>
        ))}
      </>
    )
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACING.sm } });

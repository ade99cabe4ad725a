import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { selectLiveMatch } from '@data/store/selectors';
import { describeMatch } from '@ui/features/history';
import { Button } from '@ui/shared/components/Button';
import { MenuButton } from '@ui/shared/components/MenuButton';
import { Screen } from '@ui/shared/components/Screen';
import { ThemedText } from '@ui/shared/components/ThemedText';
import type { RouteProps } from '@ui/shared/navigation/routes';
import { useSheet } from '@ui/shared/sheets/useSheet';
import { useStoreState } from '@ui/shared/StoreContext';
import { layout, SPACING } from '@ui/shared/theme';
import { CurrentMatchCard } from '../components/CurrentMatchCard';
import { EarlierMatches } from '../components/EarlierMatches';
import { LiveMatchQuestionStep } from '../components/LiveMatchQuestionStep';
import { PitchDrawing } from '../components/PitchDrawing';

export function HomeScreen({ navigation }: RouteProps<'Home'>): ReactNode {
  const sheet = useSheet<'liveMatchQuestion'>();
  const hasLiveMatch = useStoreState(state => selectLiveMatch(state) !== null);
  const damagedMatch = useStoreState(state => state.damagedMatch);
  const hasMatches = useStoreState(
    ({ match, history }) => match !== null || history.matches.length > 0,
  );
  const hasFormats = useStoreState(state => state.savedFormats.length > 0);
  const openSetup = (): void => navigation.navigate('Setup');

  return (
    <Screen
      sheet={sheet}
      renderSheetStep={() => (
        <LiveMatchQuestionStep
          onDiscard={discardedMatchId =>
            navigation.navigate('Setup', { discardedMatchId })
          }
          onFinished={openSetup}
        />
      )}
      footer={
        <>
          <Button
            label="New match"
            icon="plus"
            tone={hasLiveMatch ? 'outlined' : 'primary'}
            onPress={
              hasLiveMatch
                ? () => sheet.showStep('liveMatchQuestion')
                : openSetup
            }
            testID="home-new-match"
          />
          {(hasMatches || hasFormats) && (
            <View style={layout.buttonRow}>
              <Button
                label="History"
                icon="history"
                onPress={() => navigation.navigate('History')}
                style={layout.fill}
                testID="home-history"
              />
              <Button
                label="Formats"
                icon="tune-variant"
                onPress={() => navigation.navigate('Formats')}
                style={layout.fill}
                testID="home-formats"
              />
            </View>
          )}
        </>
      }
    >
      <ScrollView contentContainerStyle={[layout.page, styles.page]}>
        <ThemedText role="heading" variant="wordmark">
          Whistlemark
        </ThemedText>
        {damagedMatch && (
          <MenuButton
            label={`${describeMatch(damagedMatch)} is damaged and cannot be read`}
            icon="alert-circle-outline"
            tone="amber"
            onPress={() => navigation.navigate('PastMatch', damagedMatch)}
            testID="home-damaged-match"
          />
        )}
        <CurrentMatchCard />
        <EarlierMatches />
        {!hasMatches && (
          <View style={styles.empty}>
            <PitchDrawing />
            <ThemedText color="secondary" style={layout.centeredText}>
              Name two teams and kick off. Every tap is saved on this phone,
              with no signal needed.
            </ThemedText>
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingTop: SPACING.md },
  empty: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
});

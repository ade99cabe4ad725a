import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { selectLiveMatch } from '@data/store/selectLiveMatch';
import type { MatchState } from '@domain/match/types';
import { Button } from '@ui/shared/components/Button';
import { Screen } from '@ui/shared/components/Screen';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { describeScore } from '@ui/shared/match/resultText';
import { getRouteForStatus } from '@ui/shared/navigation/routes';
import type { RouteProps } from '@ui/shared/navigation/routes';
import { ConfirmStep } from '@ui/shared/sheets/ConfirmStep';
import { useSheet } from '@ui/shared/sheets/useSheet';
import { useServices, useStoreState } from '@ui/shared/StoreContext';
import { layout, SPACING, useIsCompact } from '@ui/shared/theme';
import { PitchDrawing } from '../components/PitchDrawing';
import { ResumeBanner } from '../components/ResumeBanner';

export function HomeScreen({ navigation }: RouteProps<'Home'>): ReactNode {
  const sheet = useSheet<MatchState>();
  const isCompact = useIsCompact();
  const { store } = useServices();
  const hasLiveMatch = useStoreState(state => selectLiveMatch(state) !== null);
  const isEmpty = useStoreState(
    ({ match, lastFinishedFormatId, savedFormats }) =>
      !match && lastFinishedFormatId === null && savedFormats.length === 0,
  );
  const openSetup = (): void => navigation.navigate('Setup');
  const resumeMatch = ({ status }: MatchState): void =>
    navigation.navigate(getRouteForStatus(status));

  function startNewMatch(): void {
    const liveMatch = selectLiveMatch(store.getState());
    if (liveMatch) {
      sheet.showStep(liveMatch);
    } else {
      openSetup();
    }
  }

  return (
    <Screen
      sheet={sheet}
      renderSheetStep={match => (
        <ConfirmStep
          title="A match is in progress"
          message={`Resume ${describeScore(match.record, match.score)}, or discard it? It is deleted only when the new match kicks off.`}
          acceptLabel="Discard"
          cancelLabel="Resume"
          isDestructive
          onAccept={() => sheet.closeSheetThen(openSetup)}
          onCancel={() => sheet.closeSheetThen(() => resumeMatch(match))}
          onClose={sheet.closeSheet}
        />
      )}
      footer={
        <>
          <Button
            label="New match"
            icon="plus"
            tone={hasLiveMatch ? 'outlined' : 'primary'}
            onPress={startNewMatch}
            testID="home-new-match"
          />
          {!isEmpty && (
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
      <ScrollView contentContainerStyle={styles.page}>
        <View>
          <ThemedText role="heading" variant="display">
            Whistlemark
          </ThemedText>
          <ThemedText color="secondary">
            The match clock that never loses time.
          </ThemedText>
        </View>
        <View style={styles.center}>
          {!(hasLiveMatch && isCompact) && <PitchDrawing />}
          {isEmpty && (
            <ThemedText color="secondary" style={layout.centeredText}>
              Name two teams and kick off. Every tap is saved on this phone,
              with no signal needed.
            </ThemedText>
          )}
        </View>
        <ResumeBanner onPress={resumeMatch} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, padding: SPACING.lg, gap: SPACING.sm },
  center: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
});

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  getKickingTeam,
  getRoundNumber,
  isSuddenDeath,
} from '@domain/match/shootout';
import { getTeamName } from '@domain/match/teams';
import { Screen } from '@ui/shared/components/Screen';
import { Surface } from '@ui/shared/components/Surface';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { FinishStep } from '@ui/shared/match/FinishStep';
import { MatchHeader } from '@ui/shared/match/MatchHeader';
import { OptionsStep } from '@ui/shared/match/OptionsStep';
import { UndoStep } from '@ui/shared/match/UndoStep';
import { useUndo } from '@ui/shared/match/useUndo';
import { useCurrentMatch } from '@ui/shared/navigation/useCurrentMatch';
import { useSheet } from '@ui/shared/sheets/useSheet';
import { layout, RADII, SPACING } from '@ui/shared/theme';
import { KickBoard } from '../components/KickBoard';
import { KickControls } from '../components/KickControls';

const STEP_COMPONENTS = {
  undo: UndoStep,
  options: OptionsStep,
  finish: FinishStep,
};

export function ShootoutScreen(): ReactNode {
  const sheet = useSheet<{ kind: keyof typeof STEP_COMPONENTS }>();
  const match = useCurrentMatch(sheet.step !== null);
  const requestUndo = useUndo(sheet.showStep);
  const { record, score } = match;
  const kickingTeam = getKickingTeam(match);
  const round = `Round ${getRoundNumber(match)}`;

  return (
    <Screen
      footer={<KickControls match={match} onUndo={requestUndo} />}
      sheet={sheet}
      renderSheetStep={({ kind }) => {
        const Step = STEP_COMPONENTS[kind];
        return (
          <Step
            match={match}
            onFinish={() => sheet.showStep({ kind: 'finish' })}
            onClose={sheet.closeSheet}
          />
        );
      }}
    >
      <MatchHeader
        match={match}
        onOptionsPress={() => sheet.showStep({ kind: 'options' })}
      />
      <ScrollView contentContainerStyle={styles.page}>
        <View>
          <ThemedText color="secondary" style={layout.centeredText}>
            Match score {score.home}–{score.away}
          </ThemedText>
          <KickBoard match={match} />
        </View>
        <Surface
          accessible
          tone="raised"
          style={styles.turn}
          testID="shootout-turn"
        >
          <ThemedText
            variant="label"
            color={isSuddenDeath(match) ? 'warning' : 'accent'}
          >
            {isSuddenDeath(match)
              ? `Sudden death · ${round}`
              : `${round} of ${record.formatSnapshot.shootoutKickCount}`}
          </ThemedText>
          <ThemedText variant="heading" style={layout.centeredText}>
            {getTeamName(record, kickingTeam)} to kick
          </ThemedText>
        </Surface>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  turn: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
  },
});

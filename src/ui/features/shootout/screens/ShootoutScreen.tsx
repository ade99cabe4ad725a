import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Screen } from '@ui/shared/components/Screen';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { FinishStep } from '@ui/shared/match/FinishStep';
import { MatchHeader } from '@ui/shared/match/MatchHeader';
import { OptionsStep } from '@ui/shared/match/OptionsStep';
import { UndoStep } from '@ui/shared/match/UndoStep';
import { useUndo } from '@ui/shared/match/useUndo';
import { useCurrentMatch } from '@ui/shared/navigation/useCurrentMatch';
import { useSheet } from '@ui/shared/sheets/useSheet';
import {
  FIXED_REGION_MAX_SCALE,
  layout,
  MaxTextScaleContext,
  SPACING,
} from '@ui/shared/theme';
import { KickBoard } from '../components/KickBoard';
import { KickControls } from '../components/KickControls';
import { KickTurn } from '../components/KickTurn';

const STEP_COMPONENTS = {
  undo: UndoStep,
  options: OptionsStep,
  finish: FinishStep,
};

export function ShootoutScreen(): ReactNode {
  const sheet = useSheet<{ kind: keyof typeof STEP_COMPONENTS }>();
  const match = useCurrentMatch(sheet.step !== null);
  const requestUndo = useUndo(sheet.showStep);
  const { score } = match;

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
        <MaxTextScaleContext value={FIXED_REGION_MAX_SCALE}>
          <ThemedText color="secondary" style={layout.centeredText}>
            Match score {score.home}–{score.away}
          </ThemedText>
          <KickBoard match={match} />

          <KickTurn match={match} />
        </MaxTextScaleContext>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
  },
});

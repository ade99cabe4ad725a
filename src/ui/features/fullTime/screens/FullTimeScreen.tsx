import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@ui/shared/components/Button';
import { Screen } from '@ui/shared/components/Screen';
import { ScreenHeader } from '@ui/shared/components/ScreenHeader';
import { UndoStep } from '@ui/shared/match/UndoStep';
import type { RouteProps } from '@ui/shared/navigation/routes';
import { useCurrentMatch } from '@ui/shared/navigation/useCurrentMatch';
import { useSheet } from '@ui/shared/sheets/useSheet';
import { layout } from '@ui/shared/theme';
import { MatchReport } from '../components/MatchReport';

/** Full Time as reached from play, where the last event can still be undone. */
export function FullTimeScreen({
  navigation,
}: RouteProps<'FullTime'>): ReactNode {
  const sheet = useSheet<'undo'>();
  const match = useCurrentMatch(sheet.step !== null);
  return (
    <Screen
      sheet={sheet}
      renderSheetStep={() => (
        <UndoStep match={match} onClose={sheet.closeSheet} />
      )}
      footer={
        <View style={layout.buttonRow}>
          <Button
            label="Undo last event"
            isWrite
            onPress={() => sheet.showStep('undo')}
            style={layout.fill}
            testID="full-time-undo"
          />
          <Button
            label="Done"
            tone="primary"
            onPress={() => navigation.popToTop()}
            style={layout.fill}
            testID="full-time-done"
          />
        </View>
      }
    >
      <ScreenHeader title="Full Time" backLabel="Home" />
      <MatchReport match={match} />
    </Screen>
  );
}

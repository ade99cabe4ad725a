import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from '@ui/shared/components/Button';
import { Screen } from '@ui/shared/components/Screen';
import { ScreenHeader } from '@ui/shared/components/ScreenHeader';
import { DeleteMatchStep } from '@ui/shared/match/DeleteMatchStep';
import { describeScore } from '@ui/shared/match/resultText';
import type { RouteProps } from '@ui/shared/navigation/routes';
import { useSheet } from '@ui/shared/sheets/useSheet';
import { useStoreActions } from '@ui/shared/StoreContext';
import { MatchReport } from '../components/MatchReport';

/** The read-only Full Time view that History opens. */
export function PastMatchScreen({
  navigation,
  route,
}: RouteProps<'PastMatch'>): ReactNode {
  const { matchId } = route.params;
  const { loadMatch } = useStoreActions();
  const [match] = useState(() => loadMatch(matchId));
  const sheet = useSheet<'delete'>();
  return (
    <Screen
      sheet={sheet}
      renderSheetStep={() => (
        <DeleteMatchStep
          matchId={matchId}
          scoreText={describeScore(match.record, match.score)}
          onDeleted={() => sheet.closeSheetThen(() => navigation.goBack())}
          onCancel={sheet.closeSheet}
        />
      )}
      footer={
        <Button
          label="Delete match"
          icon="delete-outline"
          size="control"
          isWrite
          onPress={() => sheet.showStep('delete')}
          testID="full-time-delete"
        />
      }
    >
      <ScreenHeader title="Full Time" />
      <MatchReport match={match} />
    </Screen>
  );
}

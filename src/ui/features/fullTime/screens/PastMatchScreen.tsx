import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DeleteMatchStep } from '@ui/features/history';
import { Button } from '@ui/shared/components/Button';
import { MessagePanel } from '@ui/shared/components/MessagePanel';
import { Screen } from '@ui/shared/components/Screen';
import { ScreenHeader } from '@ui/shared/components/ScreenHeader';
import type { RouteProps } from '@ui/shared/navigation/routes';
import { useSheet } from '@ui/shared/sheets/useSheet';
import { useStoreActions } from '@ui/shared/StoreContext';
import { layout } from '@ui/shared/theme';
import { CopyButton } from '../components/CopyButton';
import { MatchReport } from '../components/MatchReport';

/** The read-only Full Time view that History opens. */
export function PastMatchScreen({
  navigation,
  route: { params },
}: RouteProps<'PastMatch'>): ReactNode {
  const { loadMatch } = useStoreActions();
  const [match] = useState(() => loadMatch(params.id));
  const sheet = useSheet<'delete'>();
  return (
    <Screen
      sheet={sheet}
      renderSheetStep={() => (
        <DeleteMatchStep
          match={params}
          score={match?.score}
          onDeleted={() => navigation.goBack()}
        />
      )}
      footer={
        <View style={layout.buttonRow}>
          <Button
            label="Delete"
            icon="delete-outline"
            isWrite
            onPress={() => sheet.showStep('delete')}
            style={layout.fill}
            testID="full-time-delete"
          />
          {match && <CopyButton match={match} />}
        </View>
      }
    >
      <ScreenHeader title="Full Time" />
      {match ? (
        <MatchReport match={match} />
      ) : (
        <MessagePanel
          icon="alert-circle-outline"
          title="This match cannot be read"
          message="Its saved data is damaged. Your other matches are not affected, and you can delete this one."
        />
      )}
    </Screen>
  );
}

import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect } from 'react';
import type { ReactNode } from 'react';
import type { MatchSummary } from '@data/db/historyRepository';
import { MessagePanel } from '@ui/shared/components/MessagePanel';
import { Screen } from '@ui/shared/components/Screen';
import { ScreenHeader } from '@ui/shared/components/ScreenHeader';
import { DeleteMatchStep } from '@ui/shared/match/DeleteMatchStep';
import { describeScore } from '@ui/shared/match/resultText';
import { useSheet } from '@ui/shared/sheets/useSheet';
import { useStoreActions, useStoreState } from '@ui/shared/StoreContext';
import { HistoryItem } from '../components/HistoryItem';

export function HistoryScreen(): ReactNode {
  const { loadFirstHistoryPage, loadNextHistoryPage } = useStoreActions();
  const matches = useStoreState(state => state.history.matches);
  const sheet = useSheet<MatchSummary>();
  // A retried write can finish or reopen the match while this screen is open.
  const winner = useStoreState(state => state.match?.winner);
  useLayoutEffect(loadFirstHistoryPage, [loadFirstHistoryPage, winner]);

  return (
    <Screen
      sheet={sheet}
      renderSheetStep={match => (
        <DeleteMatchStep
          matchId={match.id}
          scoreText={describeScore(match, match.score)}
          onDeleted={sheet.closeSheet}
          onCancel={sheet.closeSheet}
        />
      )}
    >
      <ScreenHeader title="History" />
      {matches.length === 0 ? (
        <MessagePanel
          icon="history"
          title="No matches yet"
          message="Finish a match and it is kept here, with its goals, cards and totals."
        />
      ) : (
        <FlashList
          data={matches}
          keyExtractor={match => match.id}
          renderItem={({ item }) => (
            <HistoryItem match={item} onDelete={sheet.showStep} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          drawDistance={100}
          onEndReached={loadNextHistoryPage}
          onEndReachedThreshold={1}
          testID="history-list"
        />
      )}
    </Screen>
  );
}

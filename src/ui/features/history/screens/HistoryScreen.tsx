import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useEffect } from 'react';
import type { ReactNode } from 'react';
import type { MatchSummary } from '@data/db/historyRepository';
import { MessagePanel } from '@ui/shared/components/MessagePanel';
import { Screen } from '@ui/shared/components/Screen';
import { ScreenHeader } from '@ui/shared/components/ScreenHeader';
import { useSheet } from '@ui/shared/sheets/useSheet';
import { useStoreActions, useStoreState } from '@ui/shared/StoreContext';
import { DeleteMatchStep } from '../components/DeleteMatchStep';
import { HistoryItem } from '../components/HistoryItem';
import { getDayText } from '../summaryText';

/** The rest of the list mounts while the screen slides in. */
const INITIAL_MATCH_COUNT = 2;

function getDayHeading(
  match: MatchSummary,
  newerMatch?: MatchSummary,
): string | null {
  const dayText = getDayText(match);
  return newerMatch && getDayText(newerMatch) === dayText ? null : dayText;
}

export function HistoryScreen(): ReactNode {
  const { loadFirstHistoryPage, loadNextHistoryPage } = useStoreActions();
  const matches = useStoreState(state => state.history.matches);
  const isComplete = useDeferredValue(true, false);
  const sheet = useSheet<MatchSummary>();
  // Leaving drops the later pages, so the next visit lays out only one.
  useEffect(() => loadFirstHistoryPage, [loadFirstHistoryPage]);

  return (
    <Screen
      sheet={sheet}
      renderSheetStep={match => (
        <DeleteMatchStep
          match={match}
          score={match.result?.score}
          onDeleted={sheet.closeSheet}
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
          data={isComplete ? matches : matches.slice(0, INITIAL_MATCH_COUNT)}
          keyExtractor={match => match.id}
          renderItem={({ item, index }) => (
            <HistoryItem
              match={item}
              dayHeading={getDayHeading(item, matches[index - 1])}
              onDelete={sheet.showStep}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          drawDistance={100}
          onEndReached={isComplete ? loadNextHistoryPage : undefined}
          onEndReachedThreshold={1}
          testID="history-list"
        />
      )}
    </Screen>
  );
}

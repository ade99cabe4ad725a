import { useDeferredValue } from 'react';
import type { ReactNode } from 'react';
import { Screen } from '@ui/shared/components/Screen';
import { useCurrentMatch } from '@ui/shared/navigation/useCurrentMatch';
import { useSheet } from '@ui/shared/sheets/useSheet';
import { LiveMatchBody } from '../components/LiveMatchBody';
import { useLiveActions } from '../hooks/useLiveActions';
import { LiveSheetContent } from '../sheets/LiveSheetContent';
import type { LiveStep } from '../sheets/LiveStep';

export function LiveMatchScreen(): ReactNode {
  const sheet = useSheet<LiveStep>();
  const match = useCurrentMatch(sheet.step !== null);
  const actions = useLiveActions(sheet);
  // While the sheet is open, it paints before the body that it covers.
  const deferredMatch = useDeferredValue(match);
  return (
    <Screen
      sheet={sheet}
      renderSheetStep={step => (
        <LiveSheetContent step={step} match={match} actions={actions} />
      )}
    >
      <LiveMatchBody
        match={sheet.isOpen ? deferredMatch : match}
        actions={actions}
      />
    </Screen>
  );
}

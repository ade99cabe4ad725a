import { useIsFocused, useRoute } from '@react-navigation/native';
import { useDeferredValue, useEffect } from 'react';
import type { ComponentType, ReactNode } from 'react';
import type { MatchState } from '@domain/match/types';
import { Screen } from '@ui/shared/components/Screen';
import {
  getRouteForStatus,
  useStackNavigation,
} from '@ui/shared/navigation/routes';
import { useSheet } from '@ui/shared/sheets/useSheet';
import { useStoreState } from '@ui/shared/StoreContext';
import {
  MatchControllerContext,
  useNewMatchController,
} from '../hooks/useMatchController';
import { isRestingStep } from '../steps/MatchStep';
import type { MatchStep } from '../steps/MatchStep';
import { StepContent } from '../steps/StepContent';

export interface MatchProps {
  match: MatchState;
}

export interface MatchFooterProps extends MatchProps {
  /** True while a step rests on the footer. */
  hasRestingStep: boolean;
}

interface MatchScreenProps {
  /** Memoise both, so that a change of step renders only the sheet. */
  Body: ComponentType<MatchProps>;
  Footer: ComponentType<MatchFooterProps>;
}

/**
 * The frame of Live Match, Shootout and Full Time. Once its sheet is closed, it
 * replaces itself if the match status belongs to another of them.
 */
export function MatchScreen({ Body, Footer }: MatchScreenProps): ReactNode {
  const navigation = useStackNavigation();
  const routeName = useRoute().name;
  const match = useStoreState(state => state.match);
  if (!match) {
    throw new Error(`Route ${routeName} requires store.match, received null`);
  }
  const sheet = useSheet<MatchStep>();
  const controller = useNewMatchController(match, sheet);
  const hasRestingStep = isRestingStep(sheet.step);
  const isCovered = sheet.step !== null && !hasRestingStep;

  const expectedRoute = getRouteForStatus(match.status);
  const isLeaving =
    useIsFocused() && sheet.step === null && routeName !== expectedRoute;
  useEffect(() => {
    if (isLeaving) {
      navigation.replace(expectedRoute);
    }
  }, [expectedRoute, isLeaving, navigation]);

  // A step that covers the screen, or the next screen, paints before it.
  const deferredMatch = useDeferredValue(match);
  const shownMatch = isCovered || isLeaving ? deferredMatch : match;
  return (
    <MatchControllerContext value={controller}>
      <Screen
        sheet={sheet}
        isFooterCovered={isCovered}
        renderSheetStep={step => <StepContent match={match} step={step} />}
        footer={<Footer match={shownMatch} hasRestingStep={hasRestingStep} />}
      >
        <Body match={shownMatch} />
      </Screen>
    </MatchControllerContext>
  );
}

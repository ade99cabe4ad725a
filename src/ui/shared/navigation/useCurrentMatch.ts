import { useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import type { MatchState } from '@domain/match/types';
import { useStoreState } from '../StoreContext';
import { getRouteForStatus, useStackNavigation } from './routes';

/**
 * Returns the match in play. Once no sheet is mounted, it replaces the calling
 * screen if the match status belongs to another one.
 */
export function useCurrentMatch(isSheetMounted: boolean): MatchState {
  const match = useStoreState(state => state.match);
  const navigation = useStackNavigation();
  const routeName = useRoute().name;
  const isFocused = useIsFocused();
  if (!match) {
    throw new Error(`Route ${routeName} requires store.match, received null`);
  }
  const expectedRoute = getRouteForStatus(match.status);

  useEffect(() => {
    if (isFocused && !isSheetMounted && routeName !== expectedRoute) {
      navigation.replace(expectedRoute);
    }
  }, [expectedRoute, isFocused, isSheetMounted, navigation, routeName]);
  return match;
}

import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { MatchIdentity } from '@data/db/matchRepository';
import type { Format } from '@domain/format/rulesSchema';
import type { PlayStatus } from '@domain/match/rules/outcome';

export type RouteParams = {
  Home: undefined;
  /** `discardedMatchId` is the live match that the user agreed to delete. */
  Setup: { discardedMatchId: string } | undefined;
  EditMatch: undefined;
  Formats: undefined;
  /** Without parameters, the editor creates a format. */
  FormatEditor: { mode: 'edit' | 'duplicate'; source: Format } | undefined;
  LiveMatch: undefined;
  Shootout: undefined;
  FullTime: undefined;
  History: undefined;
  PastMatch: MatchIdentity;
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Name
>;

export function useStackNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}

export function getRouteForStatus(
  status: PlayStatus,
): 'LiveMatch' | 'Shootout' | 'FullTime' {
  switch (status) {
    case 'shootout':
      return 'Shootout';
    case 'finished':
      return 'FullTime';
    default:
      return 'LiveMatch';
  }
}

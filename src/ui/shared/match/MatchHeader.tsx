import type { ReactNode } from 'react';
import type { MatchState } from '@domain/match/types';
import { IconButton } from '../components/IconButton';
import { ScreenHeader } from '../components/ScreenHeader';
import { PeriodAndMinute } from './MatchClock';

interface MatchHeaderProps {
  match: MatchState;
  onOptionsPress: () => void;
}

export function MatchHeader({
  match,
  onOptionsPress,
}: MatchHeaderProps): ReactNode {
  return (
    <ScreenHeader
      title={<PeriodAndMinute match={match} />}
      titleTestID="live-period"
      backLabel="Home"
      action={
        <IconButton
          icon="dots-vertical"
          accessibilityLabel="Match options"
          onPress={onOptionsPress}
          testID="live-options"
        />
      }
    />
  );
}

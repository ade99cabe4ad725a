import type { ReactNode } from 'react';
import { MatchScreen } from '@ui/features/events';
import { ActionBar } from '../components/ActionBar';
import { LiveMatchBody } from '../components/LiveMatchBody';

export function LiveMatchScreen(): ReactNode {
  return <MatchScreen Body={LiveMatchBody} Footer={ActionBar} />;
}

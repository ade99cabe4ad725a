import { useState } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createReportText } from '@domain/match/report/reportText';
import type { MatchState } from '@domain/match/types';
import type { MatchProps } from '@ui/features/events';
import { Button } from '@ui/shared/components/Button';
import { useServices } from '@ui/shared/StoreContext';
import { layout } from '@ui/shared/theme';
import { describeMatchTimes } from './ResultCard';

/** Reads Copied until the match changes, when the copy is out of date. */
export function CopyButton({ match }: MatchProps): ReactNode {
  const { clipboard } = useServices();
  const [copiedMatch, setCopiedMatch] = useState<MatchState>();

  function copyReport(): void {
    clipboard.setString(createReportText(match, describeMatchTimes(match)));
    setCopiedMatch(match);
    AccessibilityInfo.announceForAccessibility('Report copied');
  }

  return (
    <Button
      {...(copiedMatch === match
        ? { label: 'Copied', icon: 'check' }
        : { label: 'Copy', icon: 'content-copy' })}
      onPress={copyReport}
      style={layout.fill}
      testID="full-time-copy"
    />
  );
}

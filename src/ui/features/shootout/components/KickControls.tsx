import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getAvailableActions } from '@domain/match/availableActions';
import { getOpponent } from '@domain/match/teams';
import type { MatchState } from '@domain/match/types';
import { Button } from '@ui/shared/components/Button';
import { ButtonFrame } from '@ui/shared/components/ButtonFrame';
import { Icon } from '@ui/shared/components/Icon';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { useGuardOnChange } from '@ui/shared/hooks/useTapGuard';
import { SIDE_LABELS } from '@ui/shared/match/resultText';
import { useServices } from '@ui/shared/StoreContext';
import { layout, useIsCompact } from '@ui/shared/theme';

const OUTCOMES = [
  { scored: false, label: 'Missed', icon: 'close-thick', tone: 'red' },
  { scored: true, label: 'Scored', icon: 'check-bold', tone: 'primary' },
] as const;

interface KickControlsProps {
  match: MatchState;
  onUndo: () => void;
}

export function KickControls({ match, onUndo }: KickControlsProps): ReactNode {
  const { store, clock } = useServices();
  const { saveEvent, setShootoutFirstTeam } = store.actions;
  const isCompact = useIsCompact();
  const secondTeam = getOpponent(match.record.shootoutFirstTeam);
  const canChangeOrder = getAvailableActions(match).shootoutOrderChange;
  // Undoing the first kick puts the order button where Undo was.
  useGuardOnChange(canChangeOrder);
  return (
    <>
      <View style={layout.buttonRow}>
        <Button
          label="Undo"
          icon="undo"
          isWrite
          onPress={onUndo}
          style={layout.fill}
          testID="shootout-undo"
        />
        {canChangeOrder && (
          <Button
            label={`${SIDE_LABELS[secondTeam]} first`}
            icon="swap-vertical"
            isWrite
            onPress={() => setShootoutFirstTeam(secondTeam)}
            style={layout.fill}
            testID="shootout-first-team"
          />
        )}
      </View>
      <View style={layout.buttonRow}>
        {OUTCOMES.map(({ scored, label, icon, tone }) => (
          <ButtonFrame
            key={label}
            accessibilityLabel={label}
            tone={tone}
            size={isCompact ? 'largeControl' : 'extraLargeControl'}
            isWrite
            onPress={() =>
              saveEvent({ type: 'penalty', scored, at: clock.getNowMs() })
            }
            style={layout.fill}
            testID={`shootout-${label.toLowerCase()}`}
          >
            <Icon name={icon} size={isCompact ? 'lg' : 'xl'} />
            <ThemedText variant="score">{label}</ThemedText>
          </ButtonFrame>
        ))}
      </View>
    </>
  );
}

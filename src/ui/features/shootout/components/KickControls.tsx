import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatTeamName } from '@domain/match/report/eventText';
import { getOpponent } from '@domain/team/teams';
import { useMatchController, useUndoButton } from '@ui/features/events';
import type { MatchFooterProps } from '@ui/features/events';
import { Button } from '@ui/shared/components/Button';
import { ButtonFrame } from '@ui/shared/components/ButtonFrame';
import { Icon } from '@ui/shared/components/Icon';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { useServices } from '@ui/shared/StoreContext';
import { REPEAT_INTERVAL_MS } from '@ui/shared/tapGuard';
import { layout, useIsCompact, useIsNarrow } from '@ui/shared/theme';

const OUTCOMES = [
  { scored: false, label: 'Missed', icon: 'close-thick', tone: 'red' },
  { scored: true, label: 'Scored', icon: 'check-bold', tone: 'primary' },
] as const;

const OUTCOME_SIZES = {
  regular: { button: 'extraLargeControl', icon: 'xl' },
  compact: { button: 'largeControl', icon: 'lg' },
  narrow: { button: 'tallControl', icon: 'md' },
} as const;

export const KickControls = memo((props: MatchFooterProps): ReactNode => {
  const { record, kicks } = props.match;
  const { store } = useServices();
  const { submitCommand } = useMatchController();
  const compactSizes = useIsNarrow()
    ? OUTCOME_SIZES.narrow
    : OUTCOME_SIZES.compact;
  const sizes = useIsCompact() ? compactSizes : OUTCOME_SIZES.regular;
  const secondTeam = getOpponent(record.shootoutFirstTeam);
  return (
    <>
      <View style={layout.buttonRow}>
        <Button
          {...useUndoButton(props)}
          label={props.hasRestingStep ? 'Cancel' : 'Undo'}
          icon="undo"
          style={layout.fill}
          testID="shootout-undo"
        />
        {kicks.length === 0 && (
          <Button
            label="Swap order"
            accessibilityLabel={`Swap order, so that ${formatTeamName(record, secondTeam)} kick first`}
            icon="swap-vertical"
            isWrite
            onPress={() =>
              submitCommand(
                { name: 'setShootoutFirstTeam', team: secondTeam },
                null,
              )
            }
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
            size={sizes.button}
            isWrite
            repeatIntervalMs={REPEAT_INTERVAL_MS}
            onPress={() =>
              submitCommand(
                {
                  name: 'saveEvent',
                  type: 'penalty',
                  scored,
                  at: store.getNowMs(),
                },
                null,
              )
            }
            style={layout.fill}
            testID={`shootout-${label.toLowerCase()}`}
          >
            <Icon name={icon} size={sizes.icon} />
            <ThemedText variant="score">{label}</ThemedText>
          </ButtonFrame>
        ))}
      </View>
    </>
  );
});

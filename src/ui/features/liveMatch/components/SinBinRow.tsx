import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCountdown } from '@domain/duration';
import { formatTeamName, joinParts } from '@domain/match/report/eventText';
import { getRemainingMs } from '@domain/match/rules/sinBins';
import type { SinBin } from '@domain/match/rules/sinBins';
import type { MatchTeams } from '@domain/match/types';
import type { KitColor } from '@domain/team/kitColors';
import { isolateText } from '@domain/text';
import { useMatchController } from '@ui/features/events';
import { ButtonFrame } from '@ui/shared/components/ButtonFrame';
import { Icon } from '@ui/shared/components/Icon';
import { Surface } from '@ui/shared/components/Surface';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { useClockTick } from '@ui/shared/hooks/useClockTick';
import { BORDER_WIDTHS, layout, RADII, SIZES, SPACING } from '@ui/shared/theme';

/** More countdowns than this share one row by using smaller type. */
const MAX_WIDE_COUNT = 2;

interface CountdownChipProps {
  eventId: string;
  kitColor: KitColor;
  player: string | null;
  teamName: string;
  /** Null once the player may return. */
  timeText: string | null;
  isPaused: boolean;
  /** How many chips share the row. */
  chipCount: number;
}

const CountdownChip = memo(
  ({
    eventId,
    kitColor,
    player,
    teamName,
    timeText,
    isPaused,
    chipCount,
  }: CountdownChipProps): ReactNode => {
    const { showStep, submitCommand } = useMatchController();
    const isInline = chipCount === 1;
    const isNarrow = chipCount > MAX_WIDE_COUNT;
    const status = timeText ?? 'May return';
    return (
      <ButtonFrame
        accessibilityLabel={`Sin bin, ${joinParts(player && isolateText(player), teamName)}, ${status}${isPaused ? ', paused' : ''}`}
        tone={timeText ? 'outlined' : 'primary'}
        size="control"
        isWrite
        onPress={() =>
          timeText
            ? showStep({ kind: 'earlyReturn', eventId })
            : submitCommand({ name: 'markSinBinReturned', eventId }, null)
        }
        style={isInline ? styles.inlineChip : styles.stackedChip}
        testID="sin-bin-countdown"
      >
        {isInline && timeText && <Icon name="timer-sand" size="sm" />}
        <View style={isNarrow ? layout.centered : layout.row}>
          <ThemedText
            variant={isNarrow ? 'actionLabel' : 'label'}
            style={layout.centeredText}
          >
            {status}
          </ThemedText>
          {isPaused && <ThemedText variant="actionDetail">Paused</ThemedText>}
        </View>
        <Surface
          tone={kitColor}
          style={[styles.name, isNarrow && styles.narrowName]}
        >
          <ThemedText variant="captionStrong" numberOfLines={1}>
            {player ?? teamName}
          </ThemedText>
        </Surface>
      </ButtonFrame>
    );
  },
);

interface SinBinRowProps {
  teams: MatchTeams;
  sinBins: SinBin[];
}

export function SinBinRow({ teams, sinBins }: SinBinRowProps): ReactNode {
  const timeTexts = useClockTick(nowMs =>
    sinBins
      .map(sinBin => getRemainingMs(sinBin, nowMs))
      .map(remainingMs =>
        remainingMs > 0 ? formatCountdown(remainingMs) : null,
      ),
  );
  return (
    <View style={styles.row}>
      {sinBins.map(({ eventId, team, player, endsAt }, index) => (
        <CountdownChip
          key={eventId}
          eventId={eventId}
          kitColor={teams.kitColors[team]}
          player={player}
          teamName={formatTeamName(teams, team)}
          timeText={timeTexts[index] ?? null}
          isPaused={endsAt === null}
          chipCount={sinBins.length}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Six narrow chips fit one row of a 360 pt screen.
  row: { ...layout.grid, gap: SPACING.xs },
  inlineChip: {
    ...layout.row,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
  },
  stackedChip: {
    flex: 1,
    flexBasis: SIZES.control,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: 0,
  },
  name: {
    ...layout.shrink,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: BORDER_WIDTHS.thin,
  },
  narrowName: { paddingHorizontal: SPACING.xs, marginBottom: SPACING.xxs },
});

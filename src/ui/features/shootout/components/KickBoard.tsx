import { memo, useCallback, useRef } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatTeamName } from '@domain/match/report/eventText';
import { getRoundNumber, isKickCounted } from '@domain/match/rules/shootout';
import { getTeamName, mapTeams } from '@domain/team/teams';
import type { Team } from '@domain/team/teams';
import { useMatchController } from '@ui/features/events';
import type { MatchProps } from '@ui/features/events';
import { Badge } from '@ui/shared/components/Badge';
import { Icon } from '@ui/shared/components/Icon';
import { Surface } from '@ui/shared/components/Surface';
import { Tappable } from '@ui/shared/components/Tappable';
import { TeamBadge } from '@ui/shared/components/TeamBadge';
import { ThemedText } from '@ui/shared/components/ThemedText';
import {
  BORDER_WIDTHS,
  layout,
  RADII,
  SIZES,
  SPACING,
  useIsCompact,
} from '@ui/shared/theme';

const MARKERS = {
  scored: { icon: 'check-bold', tone: 'primary' },
  missed: { icon: 'close-thick', tone: 'red' },
} as const;

interface MarkerProps {
  team: Team;
  teamName: string;
  roundNumber: number;
  eventId?: string;
  outcome: keyof typeof MARKERS | 'pending';
  isCounted: boolean;
  onPress?: (eventId: string) => void;
}

const Marker = memo(
  ({
    team,
    teamName,
    roundNumber,
    eventId,
    outcome,
    isCounted,
    onPress,
  }: MarkerProps): ReactNode => {
    const label = `${teamName}, kick ${roundNumber}, ${outcome}${isCounted ? '' : ', not counted'}`;
    const props = {
      style: styles.marker,
      testID: `shootout-marker-${team}`,
      children:
        outcome === 'pending' ? (
          <Badge tone="outlined">
            <ThemedText variant="actionLabel" color="secondary">
              {roundNumber}
            </ThemedText>
          </Badge>
        ) : (
          <Badge tone={isCounted ? MARKERS[outcome].tone : 'disabled'}>
            <Icon name={MARKERS[outcome].icon} />
          </Badge>
        ),
    };
    return onPress && eventId ? (
      <Tappable
        role="button"
        accessibilityLabel={label}
        isWrite
        onPress={() => onPress(eventId)}
        {...props}
      />
    ) : (
      <View accessible role="img" aria-label={label} {...props} />
    );
  },
);

/** Two rows of kick markers, scrolled to the current round. */
export function KickBoard({
  match,
  onKickPress,
}: MatchProps & { onKickPress?: MarkerProps['onPress'] }): ReactNode {
  const { record } = match;
  const isCompact = useIsCompact();
  const scrollRef = useRef<ScrollView>(null);
  const kicks = mapTeams(team =>
    match.kicks.filter(kick => kick.team === team),
  );
  const roundCount = Math.max(
    record.formatSnapshot.shootoutKickCount,
    match.status === 'shootout'
      ? getRoundNumber(match)
      : kicks[record.shootoutFirstTeam].length,
  );

  function renderTeam(team: Team): ReactNode {
    const name = getTeamName(record, team);
    return (
      <View style={[layout.row, styles.team]}>
        <TeamBadge name={name} kitColor={record.kitColors[team]} />
        <ThemedText variant="strong" numberOfLines={2} style={layout.fill}>
          {name}
        </ThemedText>
        <ThemedText
          variant={isCompact ? 'figure' : 'score'}
          testID={`shootout-score-${team}`}
        >
          {match.shootout.score[team]}
        </ThemedText>
      </View>
    );
  }

  function renderMarker(team: Team, roundIndex: number): ReactNode {
    const kick = kicks[team][roundIndex];
    const outcome = kick?.scored ? 'scored' : 'missed';
    return (
      <Marker
        team={team}
        teamName={formatTeamName(record, team)}
        roundNumber={roundIndex + 1}
        eventId={kick?.id}
        outcome={kick ? outcome : 'pending'}
        isCounted={!kick || isKickCounted(match, kick)}
        onPress={onKickPress}
      />
    );
  }

  return (
    <Surface
      tone="card"
      style={[styles.board, !isCompact && styles.spaciousBoard]}
    >
      {renderTeam('home')}
      <ScrollView
        ref={scrollRef}
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() =>
          scrollRef.current?.scrollToEnd({ animated: false })
        }
        contentContainerStyle={styles.rounds}
      >
        {Array.from({ length: roundCount }, (_, roundIndex) => (
          <View key={roundIndex}>
            {renderMarker('home', roundIndex)}
            {renderMarker('away', roundIndex)}
          </View>
        ))}
      </ScrollView>
      {renderTeam('away')}
    </Surface>
  );
}

/** A board on which a tap switches a kick between scored and missed. */
export function EditableKickBoard({ match }: MatchProps): ReactNode {
  const { submitCommand } = useMatchController();
  const toggleKick = useCallback(
    (eventId: string) => submitCommand({ name: 'toggleKick', eventId }, null),
    [submitCommand],
  );
  return <KickBoard match={match} onKickPress={toggleKick} />;
}

const styles = StyleSheet.create({
  board: {
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTHS.thin,
  },
  spaciousBoard: { paddingVertical: SPACING.md, gap: SPACING.xs },
  team: { paddingHorizontal: SPACING.md },
  rounds: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    paddingVertical: SPACING.xxs,
  },
  marker: { ...layout.centered, width: SIZES.control, height: SIZES.control },
});

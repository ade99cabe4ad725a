import { useDeferredValue, useState } from 'react';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { RecentTeam } from '@data/db/setupRepository';
import { getOpponent, getTeamName } from '@domain/team/teams';
import type { Team } from '@domain/team/teams';
import { getNameKey } from '@domain/text';
import { Button } from '@ui/shared/components/Button';
import { ButtonFrame } from '@ui/shared/components/ButtonFrame';
import { Icon } from '@ui/shared/components/Icon';
import { layout, SPACING } from '@ui/shared/theme';
import type { TeamsForm } from '../form/teamsInput';

/** About as many chips as a phone shows without scrolling. */
const VISIBLE_TEAM_COUNT = 3;
const SCROLLABLE_TEAM_COUNT = 12;

interface RecentTeamListProps {
  team: Team;
  recentTeams: RecentTeam[];
  onSelect: (recentTeam: RecentTeam) => void;
}

/** One row of recent teams other than the opponent. It expands to show all. */
export function RecentTeamList({
  team,
  recentTeams,
  onSelect,
}: RecentTeamListProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const rowTeamCount = useDeferredValue(
    SCROLLABLE_TEAM_COUNT,
    VISIBLE_TEAM_COUNT,
  );
  const opponentIndex = useWatch<TeamsForm, 'teams.names', unknown, number>({
    name: 'teams.names',
    compute(names) {
      const key = getNameKey(getTeamName(names, getOpponent(team)));
      return recentTeams.findIndex(({ name }) => getNameKey(name) === key);
    },
  });
  const offeredTeams = recentTeams.filter(
    (_, index) => index !== opponentIndex,
  );

  function renderTeam(recentTeam: RecentTeam): ReactNode {
    return (
      <Button
        key={recentTeam.name}
        label={recentTeam.name}
        hasUserText
        size="control"
        onPress={() => onSelect(recentTeam)}
        style={styles.chip}
        testID={`setup-${team}-recent`}
      />
    );
  }

  if (offeredTeams.length === 0) {
    return null;
  }
  if (isExpanded || offeredTeams.length <= VISIBLE_TEAM_COUNT) {
    return <View style={layout.grid}>{offeredTeams.map(renderTeam)}</View>;
  }
  return (
    <View style={layout.buttonRow}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={layout.buttonRow}
      >
        {offeredTeams.slice(0, rowTeamCount).map(renderTeam)}
      </ScrollView>
      <ButtonFrame
        accessibilityLabel="Show all recent teams"
        size="control"
        onPress={() => setIsExpanded(true)}
        testID={`setup-${team}-all-teams`}
      >
        <Icon name="dots-horizontal" />
      </ButtonFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', paddingHorizontal: SPACING.md },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TEAMS } from '@domain/match/teams';
import type { PerTeam } from '@domain/match/types';
import { Surface } from '@ui/shared/components/Surface';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { defineThemedStyles, layout, RADII, SPACING } from '@ui/shared/theme';

interface ComparisonBarProps {
  label: string;
  values: PerTeam<number>;
  formatValue?: (value: number) => string;
}

/** One total of both teams, over a bar split in their proportion. */
export function ComparisonBar({
  label,
  values,
  formatValue = String,
}: ComparisonBarProps): ReactNode {
  const styles = useStyles();
  const homeText = formatValue(values.home);
  const awayText = formatValue(values.away);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: home ${homeText}, away ${awayText}`}
    >
      <View style={layout.row}>
        <ThemedText variant="label">{homeText}</ThemedText>
        <ThemedText
          color="secondary"
          style={[layout.fill, layout.centeredText]}
        >
          {label}
        </ThemedText>
        <ThemedText variant="label">{awayText}</ThemedText>
      </View>
      <View style={styles.track}>
        {TEAMS.filter(team => values[team] > 0).map(team => (
          <Surface key={team} tone={team} style={{ flex: values[team] }} />
        ))}
      </View>
    </View>
  );
}

const useStyles = defineThemedStyles(palette => ({
  track: {
    flexDirection: 'row',
    gap: SPACING.xs,
    height: SPACING.sm,
    marginTop: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: palette.divider,
  },
}));

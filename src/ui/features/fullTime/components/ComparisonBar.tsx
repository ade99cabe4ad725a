import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { KitColor } from '@domain/team/kitColors';
import { TEAMS } from '@domain/team/teams';
import type { PerTeam } from '@domain/team/teams';
import { Surface } from '@ui/shared/components/Surface';
import { ThemedText } from '@ui/shared/components/ThemedText';
import {
  BORDER_WIDTHS,
  defineThemedStyles,
  layout,
  RADII,
  SPACING,
} from '@ui/shared/theme';

interface ComparisonBarProps {
  label: string;
  values: PerTeam<number>;
  kitColors: PerTeam<KitColor>;
  formatValue?: (value: number) => string;
}

/** One total of both teams, over a bar split in their proportion. */
export function ComparisonBar({
  label,
  values,
  kitColors,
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
        <ThemedText style={[layout.fill, layout.centeredText]}>
          {label}
        </ThemedText>
        <ThemedText variant="label">{awayText}</ThemedText>
      </View>
      <View style={styles.track}>
        {TEAMS.filter(team => values[team] > 0).map(team => (
          <Surface
            key={team}
            tone={kitColors[team]}
            style={[styles.share, { flex: values[team] }]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = defineThemedStyles(palette => ({
  track: {
    flexDirection: 'row',
    gap: SPACING.xxs,
    height: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: palette.divider,
  },
  share: { borderRadius: RADII.pill, borderWidth: BORDER_WIDTHS.thin },
}));

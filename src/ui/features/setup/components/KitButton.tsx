import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { KitColor } from '@domain/team/kitColors';
import type { Team } from '@domain/team/teams';
import { Icon } from '@ui/shared/components/Icon';
import { Surface } from '@ui/shared/components/Surface';
import { Tappable } from '@ui/shared/components/Tappable';
import { TeamBadge } from '@ui/shared/components/TeamBadge';
import { BORDER_WIDTHS, RADII, SPACING } from '@ui/shared/theme';

interface KitButtonProps {
  team: Team;
  name: string;
  kitColor: KitColor;
  isExpanded: boolean;
  onPress: () => void;
}

/** A team's badge, which opens and closes the kit colour picker. */
export function KitButton({
  team,
  name,
  kitColor,
  ...props
}: KitButtonProps): ReactNode {
  return (
    <Tappable
      role="button"
      accessibilityLabel={`Change ${team} kit colour: ${kitColor}`}
      testID={`setup-${team}-kit`}
      {...props}
    >
      <TeamBadge name={name} kitColor={kitColor} isLarge />
      <Surface tone="outlined" style={styles.indicator}>
        <Icon
          name={props.isExpanded ? 'chevron-up' : 'chevron-down'}
          size="sm"
        />
      </Surface>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: -SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: BORDER_WIDTHS.thin,
  },
});

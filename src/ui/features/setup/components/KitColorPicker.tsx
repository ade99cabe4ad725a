import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KIT_COLORS } from '@domain/team/kitColors';
import type { KitColor } from '@domain/team/kitColors';
import { getOpponent } from '@domain/team/teams';
import type { Team } from '@domain/team/teams';
import { ButtonFrame } from '@ui/shared/components/ButtonFrame';
import { Icon } from '@ui/shared/components/Icon';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { FieldLabel } from '@ui/shared/forms/FieldLabel';
import { SPACING } from '@ui/shared/theme';
import { useKitColor } from '../hooks/useKitColor';
import { getKitColorLabel } from './teamLabels';

interface KitColorPickerProps {
  team: Team;
  kitColor: KitColor;
  onSelect: (kitColor: KitColor) => void;
}

export function KitColorPicker({
  team,
  kitColor,
  onSelect,
}: KitColorPickerProps): ReactNode {
  const opponent = getOpponent(team);
  const opponentColor = useKitColor(opponent);
  return (
    <>
      <FieldLabel
        label="Kit colour"
        hint={`${getKitColorLabel(opponentColor)} swaps with the ${opponent} team.`}
      />
      <View role="radiogroup" aria-label="Kit colour" style={styles.grid}>
        {KIT_COLORS.map(color => (
          <ButtonFrame
            key={color}
            role="radio"
            accessibilityLabel={getKitColorLabel(color)}
            tone={color}
            size="control"
            isChecked={color === kitColor}
            onPress={() => onSelect(color)}
            style={styles.swatch}
            testID={`setup-${team}-kit-${color}`}
          >
            {color === kitColor && <Icon name="check-bold" size="sm" />}
            {color === opponentColor && <Icon name="swap-vertical" size="sm" />}
            <ThemedText variant="actionDetail">
              {getKitColorLabel(color)}
            </ThemedText>
          </ButtonFrame>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  swatch: { flexGrow: 1, flexBasis: '17%', paddingHorizontal: 0 },
});

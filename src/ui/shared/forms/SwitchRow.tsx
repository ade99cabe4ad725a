import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { ThemedText } from '../components/ThemedText';
import { defineThemedStyles, layout, RADII, SIZES, SPACING } from '../theme';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID: string;
}

/** A switch whose touch target is the whole row. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  testID,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      accessibilityLabel={hint ? `${label}. ${hint}` : label}
      isChecked={value}
      onPress={() => onChange(!value)}
      style={layout.row}
      testID={testID}
    >
      <View style={layout.fill}>
        <ThemedText variant="strong">{label}</ThemedText>
        {hint !== undefined && (
          <ThemedText variant="caption" color="secondary">
            {hint}
          </ThemedText>
        )}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb}>
          {value && <Icon name="check" size="sm" color="accent" />}
        </View>
      </View>
    </Tappable>
  );
}

const useStyles = defineThemedStyles(palette => ({
  track: {
    width: 2 * (SIZES.switchThumb + SPACING.xs),
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: palette.outline,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    ...palette.tones.primary.surface,
  },
  thumb: {
    width: SIZES.switchThumb,
    height: SIZES.switchThumb,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: palette.card,
  },
}));

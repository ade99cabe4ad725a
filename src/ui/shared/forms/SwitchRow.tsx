import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { defineThemedStyles, layout, RADII, SIZES, SPACING } from '../theme';
import { FieldLabel } from './FieldLabel';
import { FormRow } from './FormRow';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  /** Disables the switch. */
  lockReason?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID: string;
}

/** A switch whose touch target is the whole row. */
export function SwitchRow({
  label,
  hint,
  lockReason,
  value,
  onChange,
  testID,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const isDisabled = lockReason !== undefined;
  return (
    <FormRow lockReason={lockReason}>
      <Tappable
        role="switch"
        accessibilityLabel={hint ? `${label}. ${hint}` : label}
        isChecked={value}
        isDisabled={isDisabled}
        onPress={() => onChange(!value)}
        style={layout.row}
        testID={testID}
      >
        <FieldLabel label={label} hint={hint} style={layout.fill} />
        <View
          style={[
            styles.track,
            value && styles.checkedTrack,
            isDisabled && styles.disabledTrack,
          ]}
        >
          <View style={styles.thumb}>
            {value && <Icon name="check" size="sm" color="accent" />}
          </View>
        </View>
      </Tappable>
    </FormRow>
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
  disabledTrack: { backgroundColor: palette.divider },
  thumb: {
    width: SIZES.switchThumb,
    height: SIZES.switchThumb,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: palette.card,
  },
}));

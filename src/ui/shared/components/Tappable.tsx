import { useContext, useId } from 'react';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { Role, StyleProp, ViewStyle } from 'react-native';
import { guardTaps, useIsGuarded } from '../hooks/useTapGuard';
import { WriteLockContext } from '../StoreContext';
import {
  ContentColorContext,
  PRESSED_OPACITY,
  SIZES,
  usePalette,
} from '../theme';
import type { ToneName } from '../theme';

export interface TappableProps {
  role: Role;
  accessibilityLabel: string;
  onPress?: () => void;
  onLongPress?: () => void;
  tone?: ToneName;
  isDisabled?: boolean;
  /** Marks a control that writes: a failed write or its own tap disables it. */
  isWrite?: boolean;
  isChecked?: boolean;
  isExpanded?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The base of every control. */
export function Tappable({
  accessibilityLabel,
  onPress,
  tone = 'transparent',
  isDisabled = false,
  isWrite = false,
  isChecked,
  isExpanded,
  style,
  ...props
}: TappableProps): ReactNode {
  const controlId = useId();
  const isGuarded = useIsGuarded(controlId);
  const isUnavailable = (useContext(WriteLockContext) && isWrite) || isDisabled;
  const { surface, content } =
    usePalette().tones[isUnavailable ? 'disabled' : tone];

  function handlePress(): void {
    if (isWrite) {
      guardTaps(controlId);
    }
    onPress?.();
  }

  return (
    <ContentColorContext value={content}>
      <Pressable
        aria-label={accessibilityLabel}
        aria-checked={isChecked}
        aria-expanded={isExpanded}
        disabled={isUnavailable || isGuarded}
        onPress={handlePress}
        style={({ pressed }) => [
          styles.base,
          surface,
          style,
          isUnavailable && styles.unavailable,
          pressed && styles.pressed,
        ]}
        {...props}
      />
    </ContentColorContext>
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: SIZES.control,
    minWidth: SIZES.control,
    borderStyle: 'solid',
  },
  unavailable: { borderStyle: 'dashed' },
  pressed: { opacity: PRESSED_OPACITY },
});

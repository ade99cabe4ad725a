import { useContext, useId } from 'react';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type {
  GestureResponderEvent,
  Role,
  StyleProp,
  ViewStyle,
} from 'react-native';
import { WriteLockContext } from '../StoreContext';
import { acceptPress, getTouchPoint } from '../tapGuard';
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
  /** Marks a control that writes, so that a failed match write disables it. */
  isWrite?: boolean;
  isChecked?: boolean;
  isExpanded?: boolean;
  /** How soon a second press of this control counts. */
  repeatIntervalMs?: number;
  /** Controls that share it are one control to the tap guard. */
  groupId?: string;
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
  repeatIntervalMs,
  groupId,
  style,
  ...props
}: TappableProps): ReactNode {
  const controlId = useId();
  const isUnavailable = (useContext(WriteLockContext) && isWrite) || isDisabled;
  const { surface, content } =
    usePalette().tones[isUnavailable ? 'disabled' : tone];

  function handlePress(event?: GestureResponderEvent): void {
    if (
      acceptPress(getTouchPoint(event), groupId ?? controlId, repeatIntervalMs)
    ) {
      onPress?.();
    }
  }

  return (
    <ContentColorContext value={content}>
      <Pressable
        aria-label={accessibilityLabel}
        aria-checked={isChecked}
        aria-expanded={isExpanded}
        disabled={isUnavailable}
        onPress={handlePress}
        // Without it, VoiceOver sends a touch, which the guard could ignore.
        onAccessibilityTap={isUnavailable ? undefined : handlePress}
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

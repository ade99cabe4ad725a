import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';
import { useIsGuarded } from '@ui/shared/hooks/useTapGuard';
import { PRESSED_OPACITY } from '@ui/shared/theme';

interface SwipeableRowButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
  testID: string;
  children: ReactNode;
}

/** A gesture-handler button, so that a swipe of its row cancels the press. */
export function SwipeableRowButton(props: SwipeableRowButtonProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const isGuarded = useIsGuarded();
  return (
    <RectButton
      accessible
      accessibilityRole="button"
      aria-disabled={isGuarded}
      enabled={!isGuarded}
      onActiveStateChange={setIsPressed}
      style={isPressed && styles.pressed}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });

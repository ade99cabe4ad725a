import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';
import { useTouchGuard } from '@ui/shared/hooks/useTouchGuard';
import { PRESSED_OPACITY } from '@ui/shared/theme';

interface SwipeableRowButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
  testID: string;
  children: ReactNode;
}

/** A gesture-handler button, so that a swipe of its row cancels the press. */
export function SwipeableRowButton({
  onPress,
  ...props
}: SwipeableRowButtonProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const { captureTouch, acceptTouch } = useTouchGuard();
  return (
    <View collapsable={false} onStartShouldSetResponderCapture={captureTouch}>
      <RectButton
        accessible
        accessibilityRole="button"
        onActiveStateChange={setIsPressed}
        onPress={() => acceptTouch() && onPress()}
        style={isPressed && styles.pressed}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });

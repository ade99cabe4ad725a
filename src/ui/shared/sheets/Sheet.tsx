import { memo } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsGuarded } from '../hooks/useTapGuard';
import {
  BACKDROP_COLOR,
  defineThemedStyles,
  MaxTextScaleContext,
  RADII,
  SHEET_MAX_SCALE,
  SPACING,
} from '../theme';
import type { SheetController } from './useSheet';

const SLIDE_DURATION_MS = 140;

interface SheetProps<Step> {
  controller: SheetController<Step>;
  children: ReactNode;
}

// A closing sheet keeps its last content: the state that its action produced
// may no longer hold what the step was about.
const RetainedContent = memo(
  ({ children }: { isOpen: boolean; children: ReactNode }) => children,
  (_previous, next) => !next.isOpen,
);

export function Sheet<Step>({
  controller,
  children,
}: SheetProps<Step>): ReactNode {
  const { isOpen, closeSheet, unmountSheet } = controller;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInert = useIsGuarded() || !isOpen;

  function handleBackdropPress(): void {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else if (!isInert) {
      closeSheet();
    }
  }

  return (
    // A native modal would cover the toasts, so coverScreen is off.
    <Modal
      coverScreen={false}
      isVisible={isOpen}
      animationInTiming={SLIDE_DURATION_MS}
      animationOutTiming={SLIDE_DURATION_MS}
      backdropTransitionInTiming={SLIDE_DURATION_MS}
      backdropTransitionOutTiming={SLIDE_DURATION_MS}
      backdropOpacity={0.5}
      useNativeDriver
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={handleBackdropPress}
          style={styles.backdrop}
          testID="sheet-backdrop"
        />
      }
      onBackButtonPress={closeSheet}
      onModalHide={unmountSheet}
      style={[styles.modal, { paddingTop: insets.top + SPACING.xl }]}
    >
      <View
        role="dialog"
        aria-modal
        aria-label="Choose an action"
        onAccessibilityEscape={closeSheet}
        style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.md }]}
        testID="sheet"
      >
        <MaxTextScaleContext value={SHEET_MAX_SCALE}>
          <RetainedContent isOpen={isOpen}>{children}</RetainedContent>
        </MaxTextScaleContext>
        {isInert && <View style={styles.touchBlocker} />}
      </View>
    </Modal>
  );
}

const useStyles = defineThemedStyles(palette => ({
  modal: { margin: 0, justifyContent: 'flex-end' },
  backdrop: { flex: 1, backgroundColor: BACKDROP_COLOR },
  sheet: {
    flexShrink: 1,
    padding: SPACING.md,
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: palette.card,
  },
  // Takes the second tap of a double tap from a text field or a closing sheet.
  touchBlocker: { position: 'absolute', inset: 0 },
}));

import { useEffect, useMemo, useRef } from 'react';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStackNavigation } from '../navigation/routes';
import { acceptPress, getTouchPoint } from '../tapGuard';
import {
  BACKDROP_COLOR,
  defineThemedStyles,
  MaxTextScaleContext,
  RADII,
  SHEET_MAX_SCALE,
  SPACING,
} from '../theme';
import { SheetContext } from './SheetContext';

// The sheet does not slide, so its buttons are in position from the first
// frame. It closes by unmounting, so it never takes a later tap.
const FADE_IN = { from: { opacity: 0.6 }, to: { opacity: 1 } };
const FADE_DURATION_MS = 80;

interface SheetProps {
  /** The height of the footer that it rests on, or 0 to reach the bottom. */
  footerHeight: number;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({
  footerHeight,
  onClose,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useStackNavigation();
  const closeHandlerRef = useRef(onClose);
  const context = useMemo(
    () => ({ closeSheet: onClose, closeHandlerRef }),
    [onClose],
  );
  const requestClose = (): void => closeHandlerRef.current();
  // A back swipe leaves the screen, and the step may hold typed text.
  useEffect(
    () => navigation.addListener('beforeRemove', requestClose),
    [navigation],
  );

  const bottom = footerHeight && footerHeight + insets.bottom;
  const paddingBottom = SPACING.md + (footerHeight ? 0 : insets.bottom);
  return (
    <View style={[styles.overlay, { bottom }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={event =>
          acceptPress(getTouchPoint(event), 'backdrop') && requestClose()
        }
        style={styles.backdrop}
        testID="sheet-backdrop"
      />
      {/* A native modal would cover the toasts, and its backdrop the footer. */}
      <Modal
        isVisible
        coverScreen={false}
        hasBackdrop={false}
        animationIn={FADE_IN}
        animationInTiming={FADE_DURATION_MS}
        useNativeDriver
        onBackButtonPress={requestClose}
        style={[styles.modal, { paddingTop: insets.top + SPACING.xl }]}
      >
        <View
          role="dialog"
          aria-label="Choose an action"
          collapsable={false}
          onAccessibilityEscape={requestClose}
          style={[styles.sheet, { paddingBottom }]}
          testID="sheet"
        >
          <MaxTextScaleContext value={SHEET_MAX_SCALE}>
            <SheetContext value={context}>{children}</SheetContext>
          </MaxTextScaleContext>
        </View>
      </Modal>
    </View>
  );
}

const useStyles = defineThemedStyles(palette => ({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0 },
  backdrop: { flex: 1, backgroundColor: BACKDROP_COLOR },
  modal: { margin: 0, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: palette.card,
  },
}));

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStackNavigation } from '../navigation/routes';
import { Sheet } from '../sheets/Sheet';
import type { SheetController } from '../sheets/useSheet';
import {
  BORDER_WIDTHS,
  defineThemedStyles,
  FIXED_REGION_MAX_SCALE,
  layout,
  MaxTextScaleContext,
  SPACING,
} from '../theme';

export interface ScreenProps<Step> {
  /** Stays fixed above the bottom safe area. */
  footer?: ReactNode;
  sheet: SheetController<Step>;
  /** By default the sheet rests on the footer, which stays usable. */
  isFooterCovered?: boolean;
  renderSheetStep: (step: Step) => ReactNode;
  children: ReactNode;
}

/** The full-screen root of every route: safe area, footer and one sheet. */
export function Screen<Step>({
  footer,
  sheet: { step, closeSheet },
  isFooterCovered = false,
  renderSheetStep,
  children,
}: ScreenProps<Step>): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  // A sheet on a covered screen would consume Android's back button.
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  useEffect(
    () => navigation.addListener('blur', closeSheet),
    [closeSheet, navigation],
  );

  // Fabric re-parents the children of a flattened view that gains aria-hidden.
  return (
    <View style={styles.root}>
      <SafeAreaView style={layout.fill}>
        <View
          collapsable={false}
          aria-hidden={step !== null}
          style={styles.root}
        >
          {children}
        </View>
        {footer && (
          <View
            collapsable={false}
            aria-hidden={isFooterCovered}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}
          >
            <MaxTextScaleContext value={FIXED_REGION_MAX_SCALE}>
              {footer}
            </MaxTextScaleContext>
          </View>
        )}
      </SafeAreaView>
      {step !== null && isFocused && (
        <Sheet
          footerHeight={isFooterCovered ? 0 : footerHeight}
          onClose={closeSheet}
        >
          {renderSheetStep(step)}
        </Sheet>
      )}
    </View>
  );
}

const useStyles = defineThemedStyles(palette => ({
  root: { flex: 1, overflow: 'hidden' },
  footer: {
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderTopWidth: BORDER_WIDTHS.thin,
    borderColor: palette.divider,
  },
}));

import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  SHEET_SCOPE,
  TapScopeContext,
  useGuardOnChange,
} from '../hooks/useTapGuard';
import { Sheet } from '../sheets/Sheet';
import type { SheetController } from '../sheets/useSheet';
import { BORDER_WIDTHS, defineThemedStyles, layout, SPACING } from '../theme';

export interface ScreenProps<Step> {
  /** Stays fixed above the bottom safe area. */
  footer?: ReactNode;
  sheet: SheetController<Step>;
  renderSheetStep: (step: Step) => ReactNode;
  children: ReactNode;
}

/** The full-screen root of every route: safe area, footer and one sheet. */
export function Screen<Step>({
  footer,
  sheet,
  renderSheetStep,
  children,
}: ScreenProps<Step>): ReactNode {
  const styles = useStyles();
  useGuardOnChange(useIsFocused());
  return (
    <View style={styles.root}>
      <View aria-hidden={sheet.isOpen} style={layout.fill}>
        <SafeAreaView style={layout.fill}>
          {children}
          {footer && <View style={styles.footer}>{footer}</View>}
        </SafeAreaView>
      </View>
      {sheet.step !== null && (
        <TapScopeContext value={SHEET_SCOPE}>
          <Sheet controller={sheet}>{renderSheetStep(sheet.step)}</Sheet>
        </TapScopeContext>
      )}
    </View>
  );
}

const useStyles = defineThemedStyles(palette => ({
  root: { flex: 1, overflow: 'hidden' },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: BORDER_WIDTHS.thin,
    borderColor: palette.divider,
  },
}));

import { createContext, useCallback, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import type { ButtonProps } from '../components/Button';
import { Card } from '../components/Card';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import type { SheetController } from '../sheets/useSheet';
import { layout, SIZES, SPACING, useIsCompact } from '../theme';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import type { FormExit } from './useFormExit';

/** Keeps the title of a card in view above its first field. */
const SCROLL_MARGIN = SIZES.control;

/** Scrolls the enclosing form so that the given field is at its top. */
export const ScrollToFieldContext = createContext<
  ((field: View) => void) | null
>(null);

interface FormScreenProps {
  title: string;
  hasUnsavedChanges: boolean;
  onDiscard?: () => void;
  exit: FormExit;
  sheet: SheetController<ReactElement>;
  /** Stays above the submit button if there is room, or else ends the form. */
  summary?: ReactNode;
  submitButton: Pick<ButtonProps, 'label' | 'icon' | 'testID'>;
  onSubmit: () => void;
  children: ReactNode;
}

/** A scrolling form with a fixed submit button. It asks before losing input. */
export function FormScreen({
  title,
  hasUnsavedChanges,
  onDiscard,
  exit,
  sheet,
  summary,
  submitButton,
  onSubmit,
  children,
}: FormScreenProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isCompact = useIsCompact();
  const isSummaryFixed = !useIsKeyboardVisible() && !isCompact;

  useDiscardConfirmation(hasUnsavedChanges, exit, sheet, onDiscard);

  const scrollToField = useCallback((field: View) => {
    if (contentRef.current) {
      field.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN) }),
      );
    }
  }, []);

  function submitForm(): void {
    // The button can be pressed again while the saved form is leaving.
    if (!exit.isLeaving()) {
      Keyboard.dismiss();
      sheet.closeSheet();
      onSubmit();
    }
  }

  return (
    <Screen
      footer={
        <>
          {summary && isSummaryFixed && (
            <View style={styles.fixedSummary}>{summary}</View>
          )}
          <Button
            tone="primary"
            isWrite
            onPress={submitForm}
            {...submitButton}
          />
        </>
      }
      sheet={sheet}
      renderSheetStep={step => step}
    >
      <ScreenHeader title={title} />
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} collapsable={false} style={layout.page}>
          <ScrollToFieldContext value={scrollToField}>
            {children}
          </ScrollToFieldContext>
          {summary && !isSummaryFixed && <Card title="Summary">{summary}</Card>}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fixedSummary: { paddingHorizontal: SPACING.xs },
});

import { usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { createContext, useCallback, useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useStackNavigation } from '../navigation/routes';
import { ConfirmStep } from '../sheets/ConfirmStep';
import { useSheet } from '../sheets/useSheet';
import { layout, SPACING } from '../theme';

/** Scrolls the enclosing form so that the given field is at its top. */
export const ScrollToFieldContext = createContext<
  ((field: View) => void) | null
>(null);

interface FormScreenProps {
  title: string;
  hasUnsavedChanges: boolean;
  /** Set once the form is saved: it is dispatched without a confirmation. */
  exitAction: NavigationAction | null;
  submitButton: ReactNode;
  children: ReactNode;
}

/** A scrolling form with a fixed submit button. It asks before losing input. */
export function FormScreen({
  title,
  hasUnsavedChanges,
  exitAction,
  submitButton,
  children,
}: FormScreenProps): ReactNode {
  const navigation = useStackNavigation();
  const sheet = useSheet<NavigationAction>();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  usePreventRemove(hasUnsavedChanges && !exitAction, ({ data }) => {
    Keyboard.dismiss();
    sheet.showStep(data.action);
  });
  useEffect(() => {
    if (exitAction) {
      navigation.dispatch(exitAction);
    }
  }, [navigation, exitAction]);

  const scrollToField = useCallback((field: View) => {
    if (contentRef.current) {
      field.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - SPACING.xl) }),
      );
    }
  }, []);

  return (
    <Screen
      footer={submitButton}
      sheet={sheet}
      renderSheetStep={action => (
        <ConfirmStep
          title="Discard your changes?"
          message="What you entered here has not been saved."
          acceptLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          isWrite={false}
          onAccept={() =>
            sheet.closeSheetThen(() => navigation.dispatch(action))
          }
          onCancel={sheet.closeSheet}
        />
      )}
    >
      <ScreenHeader title={title} />
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} collapsable={false} style={layout.page}>
          <ScrollToFieldContext value={scrollToField}>
            {children}
          </ScrollToFieldContext>
        </View>
      </ScrollView>
    </Screen>
  );
}

import { usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStableCallback } from '../hooks/useStableCallback';
import { useStackNavigation } from '../navigation/routes';
import { ConfirmStep } from '../sheets/ConfirmStep';
import type { SheetController } from '../sheets/useSheet';
import type { FormExit } from './useFormExit';

/** While `isEnabled`, asks in `sheet` before the screen is removed. */
export function useDiscardConfirmation(
  isEnabled: boolean,
  exit: FormExit,
  sheet: SheetController<ReactElement>,
  onDiscard?: () => void,
): void {
  const navigation = useStackNavigation();
  const [removal, setRemoval] = useState<{ action: NavigationAction }>();
  usePreventRemove(isEnabled, ({ data }) =>
    exit.isLeaving()
      ? navigation.dispatch(data.action)
      : setRemoval({ ...data }),
  );

  const showConfirmation = useStableCallback((action: NavigationAction) => {
    Keyboard.dismiss();
    sheet.showStep(
      <ConfirmStep
        title="Discard your changes?"
        message="What you entered here has not been saved."
        acceptLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        isWrite={false}
        onAccept={() => {
          onDiscard?.();
          navigation.dispatch(action);
        }}
      />,
    );
  });
  // In an effect, since an open sheet closes itself on the same removal event.
  useEffect(() => {
    if (removal) {
      showConfirmation(removal.action);
    }
  }, [removal, showConfirmation]);
}

import type { NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useStackNavigation } from '../navigation/routes';

export interface FormExit {
  /** True once `leaveScreen` has been called. */
  isLeaving(): boolean;
  /** Leaves a saved form, with no confirmation and no further render of it. */
  leaveScreen(): void;
}

export function useFormExit(action: NavigationAction): FormExit {
  const navigation = useStackNavigation();
  const isLeavingRef = useRef(false);
  return {
    isLeaving: () => isLeavingRef.current,
    leaveScreen() {
      isLeavingRef.current = true;
      navigation.dispatch(action);
    },
  };
}

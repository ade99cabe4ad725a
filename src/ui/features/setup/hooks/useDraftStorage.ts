import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStableCallback } from '@ui/shared/hooks/useStableCallback';
import { useStoreActions } from '@ui/shared/StoreContext';
import type { SetupDraft } from '../form/setupDraft';

interface DraftStorageOptions {
  /** True if the form started from a stored draft. */
  isRestored: boolean;
  hasChanges: boolean;
  createDraft(): SetupDraft;
}

interface DraftStorage {
  hasStoredDraft: boolean;
  deleteDraft(): void;
}

/** Stores the draft whenever the app leaves the foreground. */
export function useDraftStorage({
  isRestored,
  hasChanges,
  createDraft,
}: DraftStorageOptions): DraftStorage {
  const { saveSetupDraft } = useStoreActions();
  const [hasStoredDraft, setHasStoredDraft] = useState(isRestored);
  const saveDraft = useStableCallback(() => {
    if (hasChanges || hasStoredDraft) {
      saveSetupDraft(createDraft());
      setHasStoredDraft(true);
    }
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status !== 'active') {
        saveDraft();
      }
    });
    return () => subscription.remove();
  }, [saveDraft]);

  return { hasStoredDraft, deleteDraft: () => saveSetupDraft(null) };
}

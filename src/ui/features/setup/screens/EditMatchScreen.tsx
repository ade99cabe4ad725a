import { StackActions } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { UNSAVED_FORMAT } from '@domain/format/presets';
import { isViolation } from '@domain/match/events/MatchChange';
import type { RuleViolation } from '@domain/match/events/MatchChange';
import { needsConfirmation } from '@domain/match/events/needsConfirmation';
import { getSettingLocks } from '@domain/match/rules/lockedRules';
import { getMinimumSubLimit } from '@domain/match/rules/substitutions';
import type { MatchSetup } from '@domain/match/types';
import { TEAMS } from '@domain/team/teams';
import {
  RulesForm,
  RulesSummary,
  SettingLocksContext,
} from '@ui/features/formats';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { DeferredContent } from '@ui/shared/components/DeferredContent';
import { FormScreen } from '@ui/shared/forms/FormScreen';
import { useFormExit } from '@ui/shared/forms/useFormExit';
import { useSubmit } from '@ui/shared/hooks/useSubmit';
import { SheetStep } from '@ui/shared/sheets/SheetStep';
import { useSheet } from '@ui/shared/sheets/useSheet';
import { useServices, useStoreState } from '@ui/shared/StoreContext';
import { layout } from '@ui/shared/theme';
import { EditConfirmStep } from '../components/EditConfirmStep';
import { TeamCard } from '../components/TeamCard';
import { useEditMatchForm } from '../hooks/useEditMatchForm';

function getEditViolationMessage({ reason }: RuleViolation): string {
  return reason === 'substitutionLimit'
    ? 'A team has made more substitutions than these rules allow. Raise the limit or the extra subs.'
    : 'Play has fixed a setting that you changed. Go back and open Edit match again.';
}

export function EditMatchScreen(): ReactNode {
  const { store } = useServices();
  const match = useStoreState(state => state.match);
  if (!match) {
    throw new Error('Route EditMatch requires store.match, received null');
  }
  const { formatSnapshot } = match.record;
  const isFinished = match.status === 'finished';
  const locks = useMemo(() => getSettingLocks(match), [match]);
  // A timing correction can leave a team over the stored limit, which stays valid.
  const minSubLimit = Math.min(
    getMinimumSubLimit(match),
    formatSnapshot.subLimit ?? Infinity,
  );
  const form = useEditMatchForm(match.record, minSubLimit);
  const { isDirty } = form.formState;
  const sheet = useSheet<ReactElement>();
  const exit = useFormExit(StackActions.pop());

  function saveSetup(setup: MatchSetup, resubmit: () => void): void {
    const command = { name: 'editMatch', setup } as const;
    const preview = store.actions.previewCommand(command);
    if (isViolation(preview)) {
      sheet.showStep(
        <SheetStep title="These rules do not fit">
          <ThemedText>{getEditViolationMessage(preview)}</ThemedText>
        </SheetStep>,
      );
    } else if (needsConfirmation(preview, store.getNowMs())) {
      sheet.showStep(
        <EditConfirmStep
          command={command}
          preview={preview}
          onCommit={exit.leaveScreen}
        />,
      );
    } else {
      store.actions.dispatchCommand(command, {
        resubmit,
        onCommit: exit.leaveScreen,
      });
    }
  }

  // A write without a change would still empty the store's restoreStack.
  const submitForm = useSubmit(resubmit =>
    isDirty
      ? form.handleSubmit(setup => saveSetup(setup, resubmit))()
      : exit.leaveScreen(),
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        title="Edit match"
        hasUnsavedChanges={isDirty}
        exit={exit}
        sheet={sheet}
        summary={!isFinished && <RulesSummary />}
        submitButton={{
          label: 'Save changes',
          icon: 'check',
          testID: 'edit-match-save',
        }}
        onSubmit={submitForm}
      >
        {TEAMS.map(team => (
          <TeamCard key={team} team={team} />
        ))}
        <ThemedText
          variant="caption"
          color="secondary"
          style={layout.centeredText}
        >
          {isFinished
            ? 'The match is over, so its rules are fixed.'
            : 'Changes below apply to this match only.'}
        </ThemedText>
        {!isFinished && (
          <DeferredContent>
            <SettingLocksContext value={locks}>
              <RulesForm
                isCustom={formatSnapshot.id === UNSAVED_FORMAT.id}
                showsAllRules
                minSubLimit={minSubLimit}
              />
            </SettingLocksContext>
          </DeferredContent>
        )}
      </FormScreen>
    </FormProvider>
  );
}

import { StackActions } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import type { StartMatchCommand } from '@data/store/setupActions';
import { UNSAVED_FORMAT } from '@domain/format/presets';
import { isViolation } from '@domain/match/events/MatchChange';
import { TEAMS } from '@domain/team/teams';
import { RulesForm } from '@ui/features/formats';
import { LiveMatchQuestionStep } from '@ui/features/home';
import { Card } from '@ui/shared/components/Card';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { DeferredContent } from '@ui/shared/components/DeferredContent';
import { FormScreen } from '@ui/shared/forms/FormScreen';
import { LabelledTextField } from '@ui/shared/forms/LabelledTextField';
import { useFormExit } from '@ui/shared/forms/useFormExit';
import { useSubmit } from '@ui/shared/hooks/useSubmit';
import type { RouteProps } from '@ui/shared/navigation/routes';
import { useSheet } from '@ui/shared/sheets/useSheet';
import { useStoreActions } from '@ui/shared/StoreContext';
import { layout } from '@ui/shared/theme';
import { FormatCard } from '../components/FormatCard';
import { TeamCard } from '../components/TeamCard';
import { setupDraftSchema } from '../form/setupDraft';
import { useDraftStorage } from '../hooks/useDraftStorage';
import { useFormatSelection } from '../hooks/useFormatSelection';
import { useSetupForm } from '../hooks/useSetupForm';

export function SetupScreen({ route }: RouteProps<'Setup'>): ReactNode {
  const { loadSetupDraft, loadSetupSuggestions, startMatch } =
    useStoreActions();
  const [suggestions] = useState(loadSetupSuggestions);
  const [draft] = useState(() => loadSetupDraft(setupDraftSchema));
  const selection = useFormatSelection(
    draft?.formatId ?? suggestions.lastFormatId,
    suggestions.lastCustomRules,
  );
  const formatId = selection.selectedFormat.id;
  const [initialFormatId] = useState(formatId);
  const isCustom = formatId === UNSAVED_FORMAT.id;

  const { form, createDraft } = useSetupForm(selection.selectedFormat, draft);
  const { isDirty } = form.formState;
  const { hasStoredDraft, deleteDraft } = useDraftStorage({
    isRestored: draft !== null,
    hasChanges: isDirty || formatId !== initialFormatId,
    createDraft,
  });

  const sheet = useSheet<ReactElement>();
  // Replaced, so that Back from the match never leads to Setup.
  const exit = useFormExit(StackActions.replace('LiveMatch'));
  const discardedMatchIdRef = useRef(route.params?.discardedMatchId);

  function kickOffMatch(
    command: StartMatchCommand,
    resubmit: () => void,
  ): void {
    function resumeKickOff(discardedMatchId?: string): void {
      discardedMatchIdRef.current = discardedMatchId;
      sheet.closeSheet();
      resubmit();
    }

    const result = startMatch(
      { ...command, discardedMatchId: discardedMatchIdRef.current },
      { resubmit, onCommit: exit.leaveScreen },
    );
    if (isViolation(result)) {
      sheet.showStep(
        <LiveMatchQuestionStep
          onDiscard={resumeKickOff}
          onFinished={resumeKickOff}
        />,
      );
    }
  }

  const submitForm = useSubmit(resubmit =>
    form.handleSubmit(command => kickOffMatch(command, resubmit))(),
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        title="New match"
        hasUnsavedChanges={isDirty || hasStoredDraft}
        onDiscard={deleteDraft}
        exit={exit}
        sheet={sheet}
        submitButton={{
          label: 'Kick off',
          icon: 'whistle',
          testID: 'setup-kick-off',
        }}
        onSubmit={submitForm}
      >
        {TEAMS.map(team => (
          <TeamCard
            key={team}
            team={team}
            recentTeams={suggestions.recentTeams}
          />
        ))}
        <DeferredContent>
          <FormatCard {...selection} />
          <ThemedText
            variant="caption"
            color="secondary"
            style={layout.centeredText}
          >
            {isCustom
              ? 'Set your own rules below.'
              : 'Changes below apply to this match only.'}
          </ThemedText>
          <RulesForm isCustom={isCustom} />
          {isCustom && (
            <Card>
              <LabelledTextField
                name="newFormatName"
                label="Save this format as"
                hint="Leave it empty to play this format once."
                placeholder="Format name (optional)"
                testID="setup-new-format-name"
              />
            </Card>
          )}
        </DeferredContent>
      </FormScreen>
    </FormProvider>
  );
}

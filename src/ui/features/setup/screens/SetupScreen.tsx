import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { UNSAVED_FORMAT } from '@domain/format/presets';
import { summarizeFormat } from '@domain/format/summary';
import { TEAMS } from '@domain/match/teams';
import { RulesForm } from '@ui/features/formats';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { ChoiceGroup } from '@ui/shared/forms/ChoiceGroup';
import { FormScreen } from '@ui/shared/forms/FormScreen';
import { LabelledTextField } from '@ui/shared/forms/LabelledTextField';
import { SIDE_LABELS } from '@ui/shared/match/resultText';
import type { RouteProps } from '@ui/shared/navigation/routes';
import { useStoreActions } from '@ui/shared/StoreContext';
import { RostersCard } from '../components/RostersCard';
import { useSetupForm } from '../hooks/useSetupForm';

// A reset, because a retried kick-off can commit while Formats covers Setup.
const OPEN_LIVE_MATCH = CommonActions.reset({
  routes: [{ name: 'Home' }, { name: 'LiveMatch' }],
});

export function SetupScreen({ navigation }: RouteProps<'Setup'>): ReactNode {
  const { startMatch } = useStoreActions();
  const { form, formats, selectedFormat, selectFormat } = useSetupForm();
  const [hasStarted, setHasStarted] = useState(false);
  const isCustom = selectedFormat === UNSAVED_FORMAT;
  const submitForm = form.handleSubmit(command => {
    startMatch(command, () => setHasStarted(true));
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title="New match"
        hasUnsavedChanges={Object.keys(form.formState.dirtyFields).length > 0}
        exitAction={hasStarted ? OPEN_LIVE_MATCH : null}
        submitButton={
          <Button
            label="Kick off"
            icon="whistle"
            tone="primary"
            isWrite
            onPress={submitForm}
            testID="setup-kick-off"
          />
        }
      >
        <Card title="Teams" icon="shield-half-full">
          {TEAMS.map(team => (
            <LabelledTextField
              key={team}
              name={`${team}Name`}
              label={`${SIDE_LABELS[team]} team`}
              testID={`setup-${team}-name`}
            />
          ))}
        </Card>
        <Card title="Format" icon="soccer-field">
          <ChoiceGroup
            accessibilityLabel="Format"
            choices={formats.map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
            value={selectedFormat.id}
            onChange={selectFormat}
            testIDPrefix="setup-format"
          />
          <ThemedText color="secondary">
            {isCustom
              ? 'Set your own rules below.'
              : `${summarizeFormat(selectedFormat)}. Changes below apply to this match only.`}
          </ThemedText>
          <Button
            label="Manage formats"
            icon="tune-variant"
            tone="raised"
            size="control"
            onPress={() => navigation.navigate('Formats')}
            testID="setup-formats"
          />
        </Card>
        <RulesForm isCustom={isCustom} />
        {isCustom && (
          <Card>
            <LabelledTextField
              name="newFormatName"
              label="Save this format as"
              hint="Leave it empty to play this format once."
              testID="setup-new-format-name"
            />
          </Card>
        )}
        <RostersCard />
      </FormScreen>
    </FormProvider>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import * as z from 'zod';
import { createId } from '@data/store/createId';
import {
  createCopyName,
  createFormatNameSchema,
} from '@domain/format/formatName';
import { DEFAULT_RULES } from '@domain/format/presets';
import {
  createRulesFormSchema,
  createRulesInput,
} from '@domain/format/rulesInput';
import { Card } from '@ui/shared/components/Card';
import { FormScreen } from '@ui/shared/forms/FormScreen';
import { LabelledTextField } from '@ui/shared/forms/LabelledTextField';
import { useFormExit } from '@ui/shared/forms/useFormExit';
import { useSubmit } from '@ui/shared/hooks/useSubmit';
import type { RouteProps } from '@ui/shared/navigation/routes';
import { useSheet } from '@ui/shared/sheets/useSheet';
import { useServices, useStoreState } from '@ui/shared/StoreContext';
import { RulesForm } from '../components/RulesForm';
import { RulesSummary } from '../components/RulesSummary';

export function FormatEditorScreen({
  route: { params },
}: RouteProps<'FormatEditor'>): ReactNode {
  const { store } = useServices();
  const savedFormats = useStoreState(state => state.savedFormats);
  const sheet = useSheet<ReactElement>();
  const exit = useFormExit(StackActions.pop());
  const editedFormat = params?.mode === 'edit' ? params.source : undefined;
  const baseRules = params?.source ?? DEFAULT_RULES;
  // One id for every attempt, since a save that failed may have been applied.
  const [id] = useState(() => editedFormat?.id ?? createId(store.getNowMs()));

  const schema = useMemo(
    () =>
      z.object({
        name: createFormatNameSchema(
          savedFormats.filter(format => format.id !== id),
        ).min(1, 'Enter a name for this format.'),
        rules: createRulesFormSchema(baseRules),
      }),
    [baseRules, id, savedFormats],
  );
  const [defaultValues] = useState(() => ({
    name:
      editedFormat?.name ??
      (params ? createCopyName(params.source.name, savedFormats) : ''),
    rules: createRulesInput(baseRules),
  }));
  const form = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues,
  });
  const submitForm = useSubmit(resubmit =>
    form.handleSubmit(({ name, rules }) =>
      store.actions.saveFormat(
        { id, name, isPreset: false, ...rules },
        { resubmit, onCommit: exit.leaveScreen },
      ),
    )(),
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        title={editedFormat ? 'Edit format' : 'New format'}
        hasUnsavedChanges={form.formState.isDirty}
        exit={exit}
        sheet={sheet}
        summary={<RulesSummary />}
        submitButton={{
          label: 'Save format',
          icon: 'check',
          testID: 'format-save',
        }}
        onSubmit={submitForm}
      >
        <Card>
          <LabelledTextField
            name="name"
            label="Format name"
            placeholder="League or tournament"
            testID="format-name"
          />
        </Card>
        <RulesForm isCustom />
      </FormScreen>
    </FormProvider>
  );
}

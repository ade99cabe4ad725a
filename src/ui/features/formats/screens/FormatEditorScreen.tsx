import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import * as z from 'zod';
import { DEFAULT_RULES } from '@domain/format/presets';
import {
  createCopyName,
  createFormatNameSchema,
  createRulesInput,
  rulesSchema,
} from '@domain/format/schema';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { FormScreen } from '@ui/shared/forms/FormScreen';
import { LabelledTextField } from '@ui/shared/forms/LabelledTextField';
import type { RouteProps } from '@ui/shared/navigation/routes';
import { useStoreActions, useStoreState } from '@ui/shared/StoreContext';
import { RulesForm } from '../components/RulesForm';

export function FormatEditorScreen({
  route: { params },
}: RouteProps<'FormatEditor'>): ReactNode {
  const { saveFormat } = useStoreActions();
  const savedFormats = useStoreState(state => state.savedFormats);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const editedFormat = params?.mode === 'edit' ? params.source : undefined;
  const id = editedFormat?.id;

  const schema = useMemo(
    () =>
      z.object({
        name: createFormatNameSchema(
          savedFormats.filter(format => format.id !== id),
        ).min(1, 'Enter a name for this format.'),
        rules: rulesSchema,
      }),
    [id, savedFormats],
  );
  const form = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: {
      name:
        editedFormat?.name ??
        (params ? createCopyName(params.source.name, savedFormats) : ''),
      rules: createRulesInput(params?.source ?? DEFAULT_RULES),
    },
  });
  const submitForm = form.handleSubmit(values => {
    saveFormat({ id, ...values }, () => setExitAction(StackActions.pop()));
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={editedFormat ? 'Edit format' : 'New format'}
        hasUnsavedChanges={form.formState.isDirty}
        exitAction={exitAction}
        submitButton={
          <Button
            label="Save format"
            icon="check"
            tone="primary"
            isWrite
            onPress={submitForm}
            testID="format-save"
          />
        }
      >
        <Card>
          <LabelledTextField
            name="name"
            label="Format name"
            testID="format-name"
          />
        </Card>
        <RulesForm isCustom />
      </FormScreen>
    </FormProvider>
  );
}

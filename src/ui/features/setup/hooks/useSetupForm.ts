import { zodResolver } from '@hookform/resolvers/zod';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import type { StartMatchCommand } from '@data/store/setupActions';
import { createFormatNameSchema } from '@domain/format/formatName';
import { UNSAVED_FORMAT } from '@domain/format/presets';
import {
  createRulesFormSchema,
  createRulesInput,
  rebaseRulesInput,
} from '@domain/format/rulesInput';
import type { RulesInput } from '@domain/format/rulesInput';
import type { Format } from '@domain/format/rulesSchema';
import { useStableCallback } from '@ui/shared/hooks/useStableCallback';
import { useStoreState } from '@ui/shared/StoreContext';
import type { RuleEdits, SetupDraft } from '../form/setupDraft';
import { createTeamsFormSchema, EMPTY_TEAMS_INPUT } from '../form/teamsInput';
import type { TeamsForm } from '../form/teamsInput';

interface SetupInput extends TeamsForm {
  rules: RulesInput;
  newFormatName: string;
}

interface SetupForm {
  form: UseFormReturn<SetupInput, unknown, StartMatchCommand>;
  createDraft(): SetupDraft;
}

function createSetupSchema(
  format: Format,
  savedFormats: Format[],
): z.ZodType<StartMatchCommand, SetupInput> {
  return z
    .object({
      teams: createTeamsFormSchema(),
      rules: createRulesFormSchema(format),
      newFormatName:
        format.id === UNSAVED_FORMAT.id
          ? createFormatNameSchema(savedFormats)
          : z.string().overwrite(() => ''),
    })
    .transform(({ teams, rules, newFormatName }) => ({
      ...teams,
      formatSnapshot: { ...format, ...rules },
      newFormatName,
    }));
}

/** Returns the rules of `format`, with what was changed for this match. */
function getEditedRules(format: Format, ruleEdits: RuleEdits): RulesInput {
  const rules = createRulesInput(format);
  const edit = ruleEdits[format.id];
  return edit ? rebaseRulesInput(edit.input, edit.base, rules) : rules;
}

/**
 * The form's `rules` follow `format`. Changes to a format's rules are kept
 * while another is selected, and when the format itself is edited or renamed.
 */
export function useSetupForm(
  format: Format,
  draft: SetupDraft | null,
): SetupForm {
  const savedFormats = useStoreState(state => state.savedFormats);
  const [defaultValues] = useState<SetupInput>(() => ({
    teams: draft?.teams ?? EMPTY_TEAMS_INPUT,
    rules: getEditedRules(format, draft?.ruleEdits ?? {}),
    newFormatName: draft?.newFormatName ?? '',
  }));
  const form = useForm({
    resolver: useMemo(
      () => zodResolver(createSetupSchema(format, savedFormats)),
      [format, savedFormats],
    ),
    mode: 'onChange',
    defaultValues,
  });
  const { getValues, setValue, trigger } = form;

  const loadedFormatRef = useRef(format);
  const ruleEditsRef = useRef(draft?.ruleEdits);
  const getRuleEdits = useStableCallback((): RuleEdits => ({
    ...ruleEditsRef.current,
    [loadedFormatRef.current.id]: {
      input: { ...getValues('rules') },
      base: createRulesInput(loadedFormatRef.current),
    },
  }));
  useLayoutEffect(() => {
    if (format !== loadedFormatRef.current) {
      ruleEditsRef.current = getRuleEdits();
      loadedFormatRef.current = format;
      setValue('rules', getEditedRules(format, ruleEditsRef.current));
      trigger('rules');
    }
  }, [format, getRuleEdits, setValue, trigger]);

  return {
    form,
    createDraft: () => ({
      teams: getValues('teams'),
      formatId: format.id,
      ruleEdits: getRuleEdits(),
      newFormatName: getValues('newFormatName'),
    }),
  };
}

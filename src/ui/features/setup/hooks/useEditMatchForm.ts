import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import {
  createRulesFormSchema,
  createRulesInput,
} from '@domain/format/rulesInput';
import type { RulesInput } from '@domain/format/rulesInput';
import type { MatchSetup } from '@domain/match/types';
import { createTeamsFormSchema, createTeamsInput } from '../form/teamsInput';
import type { TeamsForm } from '../form/teamsInput';

interface EditMatchInput extends TeamsForm {
  rules: RulesInput;
}

function createEditMatchSchema(
  stored: MatchSetup,
  minSubLimit: number,
): z.ZodType<MatchSetup, EditMatchInput> {
  return z
    .object({
      teams: createTeamsFormSchema(stored),
      rules: createRulesFormSchema(stored.formatSnapshot, minSubLimit),
    })
    .transform(({ teams, rules }) => ({
      ...teams,
      formatSnapshot: { ...stored.formatSnapshot, ...rules },
    }));
}

export function useEditMatchForm(
  stored: MatchSetup,
  minSubLimit: number,
): UseFormReturn<EditMatchInput, unknown, MatchSetup> {
  const [defaultValues] = useState<EditMatchInput>(() => ({
    teams: createTeamsInput(stored),
    rules: createRulesInput(stored.formatSnapshot),
  }));
  return useForm({
    resolver: useMemo(
      () => zodResolver(createEditMatchSchema(stored, minSubLimit)),
      [minSubLimit, stored],
    ),
    mode: 'onChange',
    defaultValues,
  });
}

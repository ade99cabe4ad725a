import { zodResolver } from '@hookform/resolvers/zod';
import { useLayoutEffect, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import type { StartMatchCommand } from '@data/store/matchActions';
import { PRESET_FORMATS, UNSAVED_FORMAT } from '@domain/format/presets';
import {
  createFormatNameSchema,
  createRulesInput,
  rulesSchema,
} from '@domain/format/schema';
import type { RulesInput } from '@domain/format/schema';
import type { Format } from '@domain/format/types';
import { rosterSchema, teamNameSchema } from '@domain/match/setupSchema';
import type { PerTeam, TeamNames } from '@domain/match/types';
import { useStoreState } from '@ui/shared/StoreContext';

export interface SetupInput extends TeamNames {
  rules: RulesInput;
  newFormatName: string;
  rosters: PerTeam<string>;
}

interface SetupForm {
  form: UseFormReturn<SetupInput, unknown, StartMatchCommand>;
  formats: Format[];
  selectedFormat: Format;
  selectFormat(formatId: string): void;
}

function createSetupSchema(
  format: Format,
  savedFormats: Format[],
): z.ZodType<StartMatchCommand, SetupInput> {
  return z
    .object({
      homeName: teamNameSchema,
      awayName: teamNameSchema,
      rules: rulesSchema,
      newFormatName:
        format === UNSAVED_FORMAT
          ? createFormatNameSchema(savedFormats)
          : z.string().overwrite(() => ''),
      rosters: z.object({ home: rosterSchema, away: rosterSchema }),
    })
    .transform(({ rules, ...setup }) => ({
      ...setup,
      formatSnapshot: { ...format, ...rules },
    }));
}

export function useSetupForm(): SetupForm {
  const savedFormats = useStoreState(state => state.savedFormats);
  const lastFormatId = useStoreState(
    state =>
      state.match?.record.formatSnapshot.id ?? state.lastFinishedFormatId,
  );
  const [formatId, selectFormat] = useState(lastFormatId);
  const formats = [...PRESET_FORMATS, ...savedFormats, UNSAVED_FORMAT];
  const selectedFormat =
    formats.find(({ id }) => id === formatId) ?? PRESET_FORMATS[0];

  const form = useForm({
    resolver: useMemo(
      () => zodResolver(createSetupSchema(selectedFormat, savedFormats)),
      [savedFormats, selectedFormat],
    ),
    mode: 'onChange',
    defaultValues: {
      homeName: '',
      awayName: '',
      rules: createRulesInput(selectedFormat),
      newFormatName: '',
      rosters: { home: '', away: '' },
    },
  });

  // Each format keeps what was entered for it while another is selected. The
  // key is the format's content, so editing it in Formats loads the new rules.
  const [drafts] = useState(() => new Map<string, RulesInput>());
  const formatJson = JSON.stringify(selectedFormat);
  const { getValues, setValue, trigger } = form;
  useLayoutEffect(() => {
    if (drafts.size > 0) {
      const draft = drafts.get(formatJson);
      setValue('rules', draft ?? createRulesInput(JSON.parse(formatJson)));
      trigger('rules');
    }
    return () => {
      drafts.set(formatJson, { ...getValues('rules') });
    };
  }, [drafts, formatJson, getValues, setValue, trigger]);

  return { form, formats, selectedFormat, selectFormat };
}

import { createContext, useContext } from 'react';
import { isRuleApplicable } from '@domain/format/rulesInput';
import type { RulesInput } from '@domain/format/rulesInput';
import type { SettingLocks } from '@domain/match/rules/lockedRules';
import { useRulesSelector } from './useRulesSelector';

/** The settings that the enclosed rules form disables. */
export const SettingLocksContext = createContext<SettingLocks>({});

interface RuleStatus {
  isApplicable: boolean;
  lockReason?: string;
}

export function useRuleStatus(name: keyof RulesInput): RuleStatus {
  const locks: Partial<Record<string, string>> =
    useContext(SettingLocksContext);
  return {
    isApplicable: useRulesSelector(rules => isRuleApplicable(rules, name)),
    lockReason: locks[name],
  };
}

import { useWatch } from 'react-hook-form';
import type { RulesInput } from '@domain/format/rulesInput';

/**
 * Reads the `rules` field of the enclosing form. The caller renders again only
 * when the result of `selector` changes.
 */
export function useRulesSelector<Value>(
  selector: (rules: RulesInput) => Value,
): Value {
  return useWatch<{ rules: RulesInput }, 'rules', unknown, Value>({
    name: 'rules',
    compute: selector,
  });
}

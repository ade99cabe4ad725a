import { formatSchema } from '@domain/format/rulesSchema';
import type { MatchRecord, MatchSetup } from './types';

export function createMatchRecord(
  id: string,
  setup: MatchSetup,
  kickOffAtMs: number,
): MatchRecord {
  return {
    id,
    createdAt: new Date(kickOffAtMs).toISOString(),
    shootoutFirstTeam: 'home',
    events: [],
    returnedEventIds: [],
    ...setup,
    formatSnapshot: formatSchema.parse(setup.formatSnapshot),
  };
}

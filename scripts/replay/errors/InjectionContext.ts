import { MINUTE_MS } from '@domain/duration';
import type { FormatRules } from '@domain/format/rulesSchema';
import type { Random } from './createRandom';
import type { ScheduledPeriod } from '../schedule';

/** A period's start and stoppage are repaired by this long after its end. */
export const REPAIR_DEADLINE_MS = 5 * MINUTE_MS;

export interface InjectionContext {
  rules: FormatRules;
  schedule: ScheduledPeriod[];
  random: Random;
}

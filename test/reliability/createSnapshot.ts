import type { MatchDriver } from '../createMatchDriver';
import { dumpTables } from '../dumpTables';
import { getPersistentState } from '../getPersistentState';

const ID_RANDOM_SUFFIX = /(?<="[0-9a-z]{8})-[0-9a-z]{1,8}(?=[":\\])/g;

function serializeValue(value: unknown): string {
  return JSON.stringify(value).replace(ID_RANDOM_SUFFIX, '');
}

/**
 * Returns every table and the persistent published state, without the random
 * suffixes of ids, so two drivers that made the same changes compare as equal.
 */
export function createSnapshot(
  { services, store }: MatchDriver,
  tables = dumpTables(services.sqlConnection),
): Record<string, unknown> {
  const snapshot = JSON.parse(serializeValue(getPersistentState(store)));
  for (const [tableName, rows] of Object.entries(tables)) {
    snapshot[tableName] = rows.map(serializeValue).sort();
  }
  return snapshot;
}

import { CREATE_TABLES } from './001_createTables';
import { ADD_CORRECTIONS } from './002_addCorrections';

/** One SQL statement in each string. */
export type Migration = readonly string[];

/**
 * The statements at index N take `user_version` from N to N + 1. A released
 * migration is never edited: append a new one.
 */
export const MIGRATIONS: readonly Migration[] = [
  CREATE_TABLES,
  ADD_CORRECTIONS,
];

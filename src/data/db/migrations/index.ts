import { CREATE_TABLES } from './001_createTables';

/**
 * The statements at index N take `user_version` from N to N + 1. A released
 * migration is never edited: append a new one.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [CREATE_TABLES];

import type { StartMatchCommand } from '@data/store/setupActions';
import type { WriteResult } from '@data/store/types';
import type { Format, FormatRules } from '@domain/format/rulesSchema';
import { submitOwnedWrite } from './createMatchDriver';
import type { MatchDriver } from './createMatchDriver';

export function saveFormat(
  { store }: MatchDriver,
  format: Format,
): WriteResult {
  return submitOwnedWrite(options => store.actions.saveFormat(format, options));
}

export function deleteFormat(
  { store }: MatchDriver,
  format: Format,
): WriteResult {
  return submitOwnedWrite(options =>
    store.actions.deleteFormat(format, options),
  );
}

export function deleteMatch(
  { store }: MatchDriver,
  matchId: string,
): WriteResult {
  return submitOwnedWrite(options =>
    store.actions.deleteMatch(matchId, options),
  );
}

export function setKeepsScreenOn(
  { store }: MatchDriver,
  keepsScreenOn: boolean,
): WriteResult {
  return submitOwnedWrite(options =>
    store.actions.setKeepsScreenOn(keepsScreenOn, options),
  );
}

/** Kicks off, having agreed to delete the current match if it is unfinished. */
export function discardAndStartMatch(
  driver: MatchDriver,
  rules?: Partial<FormatRules>,
  overrides?: Partial<StartMatchCommand>,
): WriteResult {
  const discardedMatchId = driver.store.getState().match?.record.id;
  return driver.startMatch(rules, { discardedMatchId, ...overrides });
}

import { getNameKey } from '../text';
import { collectPlayerKeys, isRedCard } from './cards';
import { MINUTE_MS, SECOND_MS } from './clock';
import { mapTeams } from './teams';
import type { MatchState, SinBin } from './types';

/**
 * Returns the sin bins that are counting down or waiting to be cleared. A
 * return, the player's sending-off, the shootout and full time each close one.
 */
export function listOpenSinBins(state: MatchState): SinBin[] {
  const { status, sinBins, record } = state;
  if (status === 'shootout' || status === 'finished' || sinBins.length === 0) {
    return [];
  }
  const sentOffKeys = mapTeams(team =>
    collectPlayerKeys(record.events, team, isRedCard),
  );
  return sinBins.filter(
    ({ returned, team, player }) =>
      !returned && !(player && sentOffKeys[team].has(getNameKey(player))),
  );
}

/** Returns the countdown, rounded up to a second, from 0 to `sinBinMin`. */
export function getRemainingMs(
  sinBin: SinBin,
  sinBinMin: number,
  nowMs: number,
): number {
  const remainingSec = Math.ceil((sinBin.endsAt - nowMs) / SECOND_MS);
  return Math.max(0, Math.min(remainingSec * SECOND_MS, sinBinMin * MINUTE_MS));
}

export { formatRoster } from './formatRoster';
export { parseRoster } from './parseRoster';
export {
  findRosterError,
  findRosterTextError,
  MAX_ROSTER_SIZE,
  MAX_ROSTER_TEXT_LENGTH,
} from './rosterErrors';
export type { ParsedRoster, RosterAmbiguity } from './types';

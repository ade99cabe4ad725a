import { splitLines } from './lines';
import { readList } from './readList';
import { readTable } from './readTable';
import type { ParsedRoster } from './types';

/**
 * Reads names and shirt numbers from a typed or pasted table or list, in time
 * linear in the length of `text`. It never throws: findRosterTextError
 * validates the input, and findRosterError the result.
 */
export function parseRoster(text: string): ParsedRoster {
  const lines = splitLines(text);
  return readTable(lines) ?? readList(lines);
}

import { parseArgs } from 'node:util';

export const USAGE = 'Usage: npm run replay -- FILE [--error-seed N]';

export interface ReplayOptions {
  path: string;
  errorSeed: number | null;
}

function parseSeed(text: string | boolean): number {
  if (
    typeof text !== 'string' ||
    !/^\d+$/.test(text) ||
    !Number.isSafeInteger(Number(text))
  ) {
    throw new RangeError(
      `--error-seed must be an integer from 0 to ${Number.MAX_SAFE_INTEGER}, received ${text === true ? 'no value' : `"${text}"`}`,
    );
  }
  return Number(text);
}

/** Throws an error that names the invalid argument. */
export function parseOptions(args: string[]): ReplayOptions {
  // Strict parsing would reject `--error-seed -1` as an ambiguous option.
  const { positionals, values } = parseArgs({
    args,
    strict: false,
    options: { 'error-seed': { type: 'string' } },
  });
  const { 'error-seed': seedText, ...unknownOptions } = values;
  const [unknownName] = Object.keys(unknownOptions);
  if (unknownName !== undefined) {
    throw new TypeError(`Unknown option --${unknownName}`);
  }
  const errorSeed = seedText === undefined ? null : parseSeed(seedText);
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) {
    throw new TypeError(`Expected 1 FILE, received ${positionals.length}`);
  }
  return { path, errorSeed };
}

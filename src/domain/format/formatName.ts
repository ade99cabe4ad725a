import * as z from 'zod';
import {
  countCharacters,
  getNameKey,
  hasVisibleCharacter,
  sanitizeText,
} from '../text';
import { PRESET_FORMATS, UNSAVED_FORMAT } from './presets';
import type { Format } from './rulesSchema';

const MAX_FORMAT_NAME_LENGTH = 30;

/**
 * Returns the schema of a format name that differs from every built-in name
 * and from those of `otherFormats`. It accepts an empty name, and returns one
 * for text without a visible character.
 */
export function createFormatNameSchema(
  otherFormats: readonly Format[],
): z.ZodString {
  const takenKeys = [...PRESET_FORMATS, UNSAVED_FORMAT, ...otherFormats].map(
    format => getNameKey(format.name),
  );
  return z
    .string()
    .overwrite(name => (hasVisibleCharacter(name) ? sanitizeText(name) : ''))
    .refine(
      name => countCharacters(name) <= MAX_FORMAT_NAME_LENGTH,
      `Use at most ${MAX_FORMAT_NAME_LENGTH} characters for the format name.`,
    )
    .refine(
      name => !takenKeys.includes(getNameKey(name)),
      'There is already a format with this name. Choose another.',
    );
}

/** Returns the first valid name of the form `<name> copy`, `<name> copy 2`. */
export function createCopyName(
  name: string,
  otherFormats: readonly Format[],
): string {
  const nameSchema = createFormatNameSchema(otherFormats);
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const prefix = Array.from(name.normalize('NFC'))
      .slice(0, MAX_FORMAT_NAME_LENGTH - suffix.length)
      .join('');
    const result = nameSchema.safeParse(prefix.trimEnd() + suffix);
    if (result.success) {
      return result.data;
    }
  }
}

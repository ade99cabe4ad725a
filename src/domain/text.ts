// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u2028\u2029]+/g;

// Zero-width spaces, soft hyphens and direction marks arrive with text pasted
// from chat apps. U+200C and U+200D are kept: Persian and emoji need them.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

// Half of a surrogate pair, left by cutting an emoji, has no UTF-8 encoding, so
// SQLite would return different text than was written. Group 1 is a whole pair.
const SURROGATES = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

/** Returns `text` as one trimmed line without invisible characters. */
export function sanitizeText(text: string): string {
  return text
    .replace(SURROGATES, '$1')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(CONTROL_CHARACTERS, ' ')
    .trim();
}

/** Counts code points after composition, so `é` and `🧤` are one each. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

/** Returns the key by which two spellings of a name compare as equal. */
export function getNameKey(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

import { sanitizeText } from '@domain/text';
import fc from 'fast-check';
import { findRosterError, formatRoster, parseRoster } from '.';

const PROPERTY_OPTIONS = { seed: 20270306, numRuns: 3000 };

const TOKENS = [
  ...'Sam|Kim Roe|José|田中|علي|J.|GK|CB|Subs|Name|No.|Coach|and|1|2|3|07|٧'.split(
    '|',
  ),
  ...'09:14|555-0100|a@example.com|1️⃣|⚽| - |, |\r\n|\n\n'.split('|'),
  ...'\n\n\n   \t,;|:.#-•"“”()[]/\u200d\u3164\ud83e',
];
const rosterText = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.string({
      unit: fc.constantFrom(...TOKENS),
      maxLength: 40,
      size: 'max',
    }),
  },
  {
    weight: 1,
    arbitrary: fc.string({ unit: 'binary', maxLength: 60, size: 'max' }),
  },
);

test('formatRoster quotes only the labels that parseRoster would change', () => {
  expect(formatRoster(['#7 Sam', 'Subs:', 'Kim and Jo'])).toBe(
    '#7 Sam\n“Subs:”\n“Kim and Jo”',
  );
});

test('formatRoster quotes labels that change each other', () => {
  expect(formatRoster(['Sam 7', 'Kim 9'])).toBe('“Sam 7”\n“Kim 9”');
});

test('any text is parsed without throwing, and its players round-trip', () => {
  fc.assert(
    fc.property(rosterText, text => {
      const { players, ambiguity } = parseRoster(text);
      findRosterError(players);
      for (const labels of [players, ambiguity?.alternativePlayers ?? []]) {
        expect(parseRoster(formatRoster(labels)).players).toEqual(labels);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('any sanitized labels round-trip', () => {
  const label = rosterText.map(sanitizeText).filter(text => text !== '');
  fc.assert(
    fc.property(fc.array(label, { maxLength: 3 }), labels => {
      expect(parseRoster(formatRoster(labels)).players).toEqual(labels);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 500 },
  );
});

import { countCharacters, getNameKey, sanitizeText } from './text';

test.each([
  ['outer white space', '  Sam  Lee\u00a0', 'Sam  Lee'],
  ['a line break', 'Sam\r\nLee', 'Sam Lee'],
  ['a NUL', 'Sam\0Lee', 'Sam Lee'],
  ['direction marks', '\u2068Sam\u2069\u200b', 'Sam'],
  ['lone surrogates', 'Sa\udde4m🧤\ud83e', 'Sam🧤'],
  ['a joined emoji', '👩\u200d🦰', '👩\u200d🦰'],
  ['a Persian non-joiner', 'علی\u200cرضا', 'علی\u200cرضا'],
])('sanitizeText handles %s', (_, text, expectedText) => {
  expect(sanitizeText(text)).toBe(expectedText);
});

test.each([
  ['Jose\u0301', 4],
  ['🧤🧤', 2],
  ['손흥민', 3],
])('%s has %i characters', (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test.each([
  ['Sam', ' sAM ', true],
  ['Sam Lee', 'Sam \u00a0 Lee', true],
  ['José', 'JOSÉ', true],
  ['José', 'Jose\u0301', true],
  ['Иван', 'ИВАН', true],
  ["O'Neill", 'O’Neill', true],
  ['José', 'Jose', false],
  ['Sam Lee', 'SamLee', false],
])('whether %j matches %j is %s', (name, otherName, isMatch) => {
  expect(getNameKey(name) === getNameKey(otherName)).toBe(isMatch);
});

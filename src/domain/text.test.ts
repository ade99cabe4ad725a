import {
  countCharacters,
  getNameKey,
  hasVisibleCharacter,
  isolateText,
  normalizeDigits,
  parseInteger,
  sanitizeText,
  splitWords,
  truncateText,
} from './text';

test.each([
  ['outer white space', '  Sam  Lee\u00a0', 'Sam  Lee'],
  ['a line break', 'Sam\r\nLee', 'Sam Lee'],
  ['a NUL', 'Sam\0Lee', 'Sam Lee'],
  ['direction marks', '\u2068Sam\u2069\u200b', 'Sam'],
  ['lone surrogates', 'Sa\udde4m🧤\ud83e', 'Sam🧤'],
  ['excess marks', `a${'\u0301'.repeat(99)}b`, `a${'\u0301'.repeat(30)}b`],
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
  ['YILMAZ', 'Yılmaz', true],
  ['ilkay', 'İlkay', true],
  ['GROSS', 'Groß', true],
  ['GROẞ', 'gross', true],
  ['ΝΊΚΟΣ', 'Νίκος', true],
  ['Ｓａｍ', 'Sam\u200d', true],
  ['José', 'Jose', false],
  ['Sam Lee', 'SamLee', false],
])('whether %j matches %j is %s', (name, otherName, isMatch) => {
  expect(getNameKey(name) === getNameKey(otherName)).toBe(isMatch);
});

test.each([
  ['٠١٢٣٤٥٦٧٨٩', '0123456789'],
  ['۳۰ १२ ৪৫ ๙ ７', '30 12 45 9 7'],
  ['𝟎𝟡𝟽', '097'],
  ['Sam ½ Ⅳ 七', 'Sam ½ Ⅳ 七'],
])('normalizeDigits converts %j to %j', (text, expectedText) => {
  expect(normalizeDigits(text)).toBe(expectedText);
});

test.each([
  [' 45 ', 45],
  ['٣٠', 30],
  ['４５', 45],
  ['007', 7],
  ['-5', -5],
  ['-0', 0],
  ['', null],
  ['4.5', null],
  ['1e2', null],
  ['4 5', null],
])('parseInteger reads %j as %j', (text, expectedValue) => {
  expect(parseInteger(text)).toBe(expectedValue);
});

test.each([
  ['a letter', '\u200dA', true],
  ['an emoji', '❤\ufe0f', true],
  ['punctuation', '?', true],
  ['no text', '', false],
  ['white space and controls', ' \u3000\0', false],
  ['joiners', '\u200d\u200c', false],
  ['Hangul fillers', '\u3164\u115f\u1160\uffa0', false],
  ['a braille blank', '\u2800', false],
  ['variation selectors and tags', '\ufe0f\u{e0100}\u{e0061}', false],
  ['a bare combining mark', '\u0301', false],
])('hasVisibleCharacter handles %s', (_, text, isVisible) => {
  expect(hasVisibleCharacter(text)).toBe(isVisible);
});

test.each([
  ['K.Lee-Roe 2', ['K', 'Lee', 'Roe', '2']],
  ['सुनील छेत्री', ['सुनील', 'छेत्री']],
  ['⚽\ufe0f !', []],
])('splitWords splits %j', (text, expectedWords) => {
  expect(splitWords(text)).toEqual(expectedWords);
});

test.each([
  ['Rovers', 6, 'Rovers'],
  ['Rovers', 5, 'Rove…'],
  ['🧤🧤🧤', 2, '🧤…'],
  ['Jose\u0301', 4, 'Jose\u0301'],
  ['Rovers', 1, '…'],
  ['Rovers', 0, ''],
])('truncateText limits %j to %i', (text, maxLength, expectedText) => {
  expect(truncateText(text, maxLength)).toBe(expectedText);
});

test.each([
  ['Rovers 🧤', 'Rovers 🧤'],
  ['الهلال', '\u2068الهلال\u2069'],
  ['FC מכבי', '\u2068FC מכבי\u2069'],
])('isolateText handles %j', (text, expectedText) => {
  expect(isolateText(text)).toBe(expectedText);
});

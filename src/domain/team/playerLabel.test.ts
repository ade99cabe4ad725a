import { formatPlayerLabel, parsePlayerLabel } from './playerLabel';

test.each([
  '7',
  '#7',
  '# 7',
  '07',
  'No. 7',
  'no7',
  'Nr. 7',
  'nº 7',
  '№7',
  '٧',
  '７',
  '𝟕',
  '7番',
  '(7)',
])('%j is shirt number 7', label => {
  expect(parsePlayerLabel(label)).toEqual({ shirtNumber: 7, name: '' });
});

test.each([
  '#7 Sam Lee',
  '7 Sam Lee',
  '7. Sam Lee',
  '7.Sam Lee',
  '07 - Sam Lee',
  '7) Sam Lee',
  '𝟕 Sam Lee',
  'Sam Lee #7',
  'Sam Lee (7)',
  'Sam Lee No. ٧',
])('%j is number 7, Sam Lee', label => {
  expect(parsePlayerLabel(label)).toEqual({ shirtNumber: 7, name: 'Sam Lee' });
});

test.each([
  'Sam Lee',
  'Sam 2',
  'Bruno 7',
  'Noah',
  '2Pac',
  '2027',
  'علي ٢',
  '🧤',
])('%j has no shirt number', label => {
  expect(parsePlayerLabel(label)).toEqual({ shirtNumber: null, name: label });
});

test.each(['Sam Lee', '#0', '#7', '#7 Sam Lee'])('%j is canonical', label => {
  expect(formatPlayerLabel(parsePlayerLabel(label))).toBe(label);
});

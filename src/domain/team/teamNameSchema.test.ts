import { teamNameSchema } from './teamNameSchema';

test.each(['A', ' Rovers ', 'x'.repeat(30), '🧤'.repeat(30)])(
  'a team name can be %j',
  name => {
    expect(teamNameSchema.parse(name)).toBe(name.trim());
  },
);

test.each([
  ['', 'Enter a team name.'],
  [' \u200b ', 'Enter a team name.'],
  ['\u200d\u3164\u2800', 'Enter a team name.'],
  ['x'.repeat(31), 'at most 30 characters'],
])('a team name cannot be %j', (name, expectedMessage) => {
  expect(() => teamNameSchema.parse(name)).toThrow(expectedMessage);
});

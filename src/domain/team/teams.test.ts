import { getLeader, getOpponent, getTeamName, mapTeams } from './teams';

test('mapTeams calls its callback with each team', () => {
  const names = { homeName: 'Rovers', awayName: 'United' };
  expect(mapTeams(team => getTeamName(names, getOpponent(team)))).toEqual({
    home: 'United',
    away: 'Rovers',
  });
});

test.each([
  [2, 1, 'home'],
  [0, 1, 'away'],
  [1, 1, null],
])('the leader at %i–%i is %s', (home, away, expectedLeader) => {
  expect(getLeader({ home, away })).toBe(expectedLeader);
});

import { playScript } from '@test/matchScript';

test.each([
  ['+9:00, goal home, add 5 red home', 'red goal'],
  ['goal home, red home, corner home', 'goal red corner'],
  ['+0:30, goal home, add 1 red home', 'red goal'],
  [
    '+9:00, goal home, +0:01, setClock 2:00, +0:01, red home',
    'goal clockCorrection red',
  ],
  [
    'setClock 23:40, add 20 goal home, add 12 red home',
    'clockCorrection red goal',
  ],
  ['periodEnd, +1:00, red home, +1:00, goal home', 'goal periodEnd red'],
  [
    'goal home, periodEnd, periodStart, setPosition 1 46',
    'periodEnd periodStart goal',
  ],
  [
    '+9:00, finish, add FT red home, add 40 goal home',
    'goal matchTermination red',
  ],
  [
    'endPeriods 2, +1:00, kicks 1, add PENS red home, kicks 1',
    'periodEnd periodStart periodEnd penalty red penalty',
  ],
])('the match order of "%s" is %s', (script, expectedTypes) => {
  const { orderedEvents } = playScript(script, { tieBreak: 'pens' }).getMatch();
  expect(orderedEvents.map(event => event.type).join(' ')).toBe(expectedTypes);
});

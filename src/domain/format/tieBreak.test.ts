import { composeTieBreak, hasExtraTime, hasShootout } from './tieBreak';

test.each([
  ['none', false, false],
  ['extraTime', true, false],
  ['extraTimeThenPens', true, true],
  ['pens', false, true],
])(
  '%s means extra time %s and shootout %s',
  (tieBreak, withExtraTime, withShootout) => {
    expect(composeTieBreak(withExtraTime, withShootout)).toBe(tieBreak);
    expect(hasExtraTime(tieBreak)).toBe(withExtraTime);
    expect(hasShootout(tieBreak)).toBe(withShootout);
  },
);

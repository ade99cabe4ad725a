import type { TieBreak } from './rulesSchema';

export function hasExtraTime(tieBreak: TieBreak): boolean {
  return tieBreak === 'extraTime' || tieBreak === 'extraTimeThenPens';
}

export function hasShootout(tieBreak: TieBreak): boolean {
  return tieBreak === 'pens' || tieBreak === 'extraTimeThenPens';
}

export function composeTieBreak(
  withExtraTime: boolean,
  withShootout: boolean,
): TieBreak {
  if (withExtraTime) {
    return withShootout ? 'extraTimeThenPens' : 'extraTime';
  }
  return withShootout ? 'pens' : 'none';
}

import { continueScript, playScript } from '@test/matchScript';
import { listDismissals } from './cards';

const RULES = { sinBinEnabled: true, tieBreak: 'pens' };
const SAM = 'yellow home Sam';
const UNNAMED = 'yellow home';

function getWarningSeq(driver) {
  return driver.store.getState().lastChange.secondCaution?.seq;
}

test.each([
  [`${SAM}, yellow home  sAM `, [2], 2],
  [`${SAM}, yellow away Sam`, [], undefined],
  [`${SAM}, yellow home Samuel`, [], undefined],
  [`${UNNAMED}, ${UNNAMED}`, [], undefined],
  [`${UNNAMED}, ${SAM}`, [], undefined],
  [`${SAM}, ${SAM}, ${SAM}`, [2], undefined],
  [`${SAM}, ${UNNAMED}, setPlayer 2 player Sam`, [2], 2],
  [`${UNNAMED}, yellow home José, setPlayer 1 player  JOSÉ `, [2], 2],
  [`${SAM}, ${SAM}, setPlayer 1 player Kim`, [], undefined],
  [`${SAM}, ${SAM}, setPlayer 2 player`, [], undefined],
  [`${SAM}, ${SAM}, setPlayer 2 player SAM`, [2], undefined],
  [`${SAM}, ${SAM}, yellow home Kim`, [2], undefined],
  [`${SAM}, ${SAM}, yellow home Kim, yellow home Kim`, [2, 4], 4],
  [`${SAM}, yellow home Kim, ${SAM}, setPlayer 3 player Kim`, [3], 3],
  [`${UNNAMED}, ${SAM}, ${SAM}, setPlayer 1 player Sam`, [2], 2],
  [`${SAM}, ${SAM}, undo`, [], undefined],
  [`${SAM}, ${SAM}, undo, ${SAM}`, [2], 2],
  [`${SAM}, ${SAM}, undo, restore`, [2], 2],
  [`${SAM}, ${SAM}, ${SAM}, delete 1`, [3], 3],
  [`${SAM}, yellow away Sam, setTeam 2 home`, [2], 2],
  [`${SAM}, +5:00, ${SAM}, +5:00, setPosition 1 9`, [1], 1],
  [`${SAM}, finish, add FT ${SAM}`, [3], 3],
  [`${SAM}, endPeriods 2, add PENS ${SAM}`, [], undefined],
  [`${SAM}, endPeriods 2, add PENS ${SAM}, add PENS ${SAM}`, [6], 6],
])(
  '"%s" stores second yellows at %j and warns of %s',
  (script, expectedSeqs, expectedWarningSeq) => {
    const driver = playScript(script, RULES);
    expect(getWarningSeq(driver)).toBe(expectedWarningSeq);
    driver.relaunchStore();
    const { cards } = driver.getMatch();
    expect(cards.map(card => card.type)).toEqual(
      cards.map(({ seq }) =>
        expectedSeqs.includes(seq) ? 'secondYellowRed' : 'yellow',
      ),
    );
  },
);

test.each([
  [false, 'sinBin', 'yellow', 'yellow', []],
  [false, 'yellow', 'sinBin', 'sinBin', []],
  [false, 'sinBin', 'sinBin', 'sinBin', []],
  [true, 'sinBin', 'yellow', 'secondYellowRed', [2]],
  [true, 'yellow', 'sinBin', 'sinBin', [2]],
  [true, 'sinBin', 'sinBin', 'sinBin', [2]],
])(
  'with sinBinCountsAsYellow %s, a %s and then a %s stores a %s, with dismissals at %j',
  (sinBinCountsAsYellow, firstType, type, expectedType, expectedSeqs) => {
    const driver = playScript(`${firstType} home Sam, ${type} home Sam`, {
      ...RULES,
      sinBinCountsAsYellow,
    });
    expect(driver.listEventTypes()).toEqual([firstType, expectedType]);
    expect(getWarningSeq(driver)).toBe(expectedSeqs[0]);
    expect(listDismissals(driver.getMatch()).map(({ seq }) => seq)).toEqual(
      expectedSeqs,
    );
    continueScript(driver, 'delete 1');
    expect(listDismissals(driver.getMatch())).toEqual([]);
  },
);

test('a red is not a caution, and only the first one dismisses a player', () => {
  const driver = playScript('sinBin home Sam, red home Sam, red home Sam', {
    ...RULES,
    sinBinCountsAsYellow: true,
  });
  expect(driver.getMatch().secondCautions).toEqual([]);
  expect(listDismissals(driver.getMatch())).toMatchObject([{ seq: 2 }]);
});

import { PRESET_FORMATS, UNSAVED_FORMAT } from '@domain/format/presets';
import { createMatchDriver } from '@test/createMatchDriver';
import { deleteFormat, saveFormat } from '@test/ownedWrites';

const CUP = {
  ...UNSAVED_FORMAT,
  id: 'cup',
  name: 'Cup',
  periodCount: 4,
  halfLengthMin: 30,
  tieBreak: 'pens',
};
const ACADEMY = { ...UNSAVED_FORMAT, id: 'academy', name: 'Academy' };
const EDITED_CUP = {
  ...CUP,
  name: 'Shield',
  subLimit: null,
  rollingSubs: true,
};

function saveTwoFormats() {
  const driver = createMatchDriver();
  saveFormat(driver, CUP);
  saveFormat(driver, ACADEMY);
  return driver;
}

function expectSavedFormats(driver, expectedFormats) {
  expect(driver.store.getState().savedFormats).toEqual(expectedFormats);
  driver.relaunchStore();
  expect(driver.store.getState().savedFormats).toEqual(expectedFormats);
}

test('formats are listed in creation order', () => {
  expectSavedFormats(saveTwoFormats(), [CUP, ACADEMY]);
});

test('editing a format keeps its id and index', () => {
  const driver = saveTwoFormats();
  saveFormat(driver, EDITED_CUP);
  expectSavedFormats(driver, [EDITED_CUP, ACADEMY]);
});

test('deleting a format keeps the others', () => {
  const driver = saveTwoFormats();
  deleteFormat(driver, CUP);
  expectSavedFormats(driver, [ACADEMY]);
});

test('a duplicate of a preset is a custom format', () => {
  const driver = createMatchDriver();
  const duplicate = { ...PRESET_FORMATS[1], id: 'copy', name: 'Copy' };
  saveFormat(driver, duplicate);
  expectSavedFormats(driver, [{ ...duplicate, isPreset: false }]);
});

test('a malformed format is not listed and does not reserve its name', () => {
  const driver = saveTwoFormats();
  driver.services.sqlConnection.executeSql(
    "UPDATE formats SET tieBreak = 'coinToss' WHERE id = 'cup'",
  );
  driver.relaunchStore();
  expectSavedFormats(driver, [ACADEMY]);
  saveFormat(driver, { ...CUP, id: 'new' });
  expectSavedFormats(driver, [ACADEMY, { ...CUP, id: 'new' }]);
});

test('a valid format is never replaced by another of its name', () => {
  const driver = saveTwoFormats();
  expect(saveFormat(driver, { ...ACADEMY, name: 'Cup' })).toBe('failed');
  expectSavedFormats(driver, [CUP, ACADEMY]);
});

test("a change in Setup goes only into the match's snapshot", () => {
  const driver = saveTwoFormats();
  const formatSnapshot = { ...CUP, sinBinEnabled: true };
  driver.startMatch({}, { formatSnapshot });
  expectSavedFormats(driver, [CUP, ACADEMY]);
  expect(driver.getMatch().record.formatSnapshot).toEqual(formatSnapshot);
});

test.each([
  ['editing', saveFormat],
  ['deleting', deleteFormat],
])('%s a format changes no live or finished match', (_, changeFormat) => {
  const driver = saveTwoFormats();
  driver.startMatch({}, { formatSnapshot: CUP });
  driver.terminateMatch();
  const finishedId = driver.getMatch().record.id;
  driver.startMatch({}, { formatSnapshot: CUP });

  expect(changeFormat(driver, EDITED_CUP)).toBe('committed');

  driver.relaunchStore();
  const matches = [
    driver.getMatch(),
    driver.store.actions.loadMatch(finishedId),
  ];
  expect(matches.map(({ record }) => record.formatSnapshot)).toEqual([
    CUP,
    CUP,
  ]);
});

import { DEFAULT_RULES, PRESET_FORMATS } from '@domain/format/presets';
import { createMatchDriver } from '@test/createMatchDriver';

const CUP_RULES = { ...DEFAULT_RULES, halfLengthMin: 30, tieBreak: 'pens' };

function saveTwoFormats() {
  const driver = createMatchDriver();
  driver.store.actions.saveFormat({ name: 'Cup', rules: CUP_RULES });
  driver.store.actions.saveFormat({ name: 'Academy', rules: DEFAULT_RULES });
  return [driver, ...driver.store.getState().savedFormats];
}

function expectSavedFormats(driver, expectedFormats) {
  expect(driver.store.getState().savedFormats).toEqual(expectedFormats);
  driver.relaunchStore();
  expect(driver.store.getState().savedFormats).toEqual(expectedFormats);
}

test('formats are listed in creation order', () => {
  const [driver] = saveTwoFormats();
  expectSavedFormats(driver, [
    { ...CUP_RULES, id: expect.any(String), name: 'Cup', isPreset: false },
    {
      ...DEFAULT_RULES,
      id: expect.any(String),
      name: 'Academy',
      isPreset: false,
    },
  ]);
});

test('editing a format keeps its id and index', () => {
  const [driver, cup, academy] = saveTwoFormats();
  const rules = { ...CUP_RULES, subLimit: null };
  driver.store.actions.saveFormat({ id: cup.id, name: 'Shield', rules });
  expectSavedFormats(driver, [
    { ...cup, name: 'Shield', subLimit: null },
    academy,
  ]);
});

test('deleting a format keeps the others', () => {
  const [driver, cup, academy] = saveTwoFormats();
  driver.store.actions.deleteFormat(cup.id);
  expectSavedFormats(driver, [academy]);
});

test('a duplicate of a preset is a custom format with its own id', () => {
  const driver = createMatchDriver();
  const [preset] = PRESET_FORMATS;
  driver.store.actions.saveFormat({ name: 'Copy', rules: preset });
  const [{ id }] = driver.store.getState().savedFormats;
  expect(id).not.toBe(preset.id);
  expectSavedFormats(driver, [
    { ...preset, id, name: 'Copy', isPreset: false },
  ]);
});

test("a change in Setup goes only into the match's snapshot", () => {
  const [driver, cup, academy] = saveTwoFormats();
  const formatSnapshot = { ...cup, sinBinEnabled: true };
  driver.startMatch({}, { formatSnapshot });
  expectSavedFormats(driver, [cup, academy]);
  expect(driver.getMatch().record.formatSnapshot).toEqual(formatSnapshot);
});

test.each([
  [
    'editing',
    (actions, id) =>
      actions.saveFormat({ id, name: 'Shield', rules: DEFAULT_RULES }),
  ],
  ['deleting', (actions, id) => actions.deleteFormat(id)],
])('%s a format changes no live or finished match', (_, changeFormat) => {
  const [driver, cup] = saveTwoFormats();
  driver.startMatch({}, { formatSnapshot: cup });
  driver.saveTimingEvent('matchTermination');
  const finishedId = driver.getMatch().record.id;
  driver.startMatch({}, { formatSnapshot: cup });

  expect(changeFormat(driver.store.actions, cup.id)).toBe('committed');

  driver.relaunchStore();
  const matches = [
    driver.getMatch(),
    driver.store.actions.loadMatch(finishedId),
  ];
  expect(matches.map(({ record }) => record.formatSnapshot)).toEqual([
    cup,
    cup,
  ]);
});

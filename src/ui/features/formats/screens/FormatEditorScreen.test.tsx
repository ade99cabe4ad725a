import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { UNSAVED_FORMAT } from '@domain/format/presets';
import { createMatchDriver, submitOwnedWrite } from '@test/createMatchDriver';
import { failAfterNextCommit } from '@test/failAfterNextCommit';
import { failNextCommit } from '@test/failNextCommit';
import {
  expectText,
  fillFields,
  pressElements,
  renderApp,
} from '@test/ui/renderApp';

const listFormatItems = () => screen.getAllByTestId('format-item');

let driver;

function loadSavedFormats() {
  driver.relaunchStore();
  return driver.store.getState().savedFormats;
}

beforeEach(async () => {
  driver = createMatchDriver();
  const format = { ...UNSAVED_FORMAT, id: 'cup', name: 'Été Cup' };
  submitOwnedWrite(options => driver.store.actions.saveFormat(format, options));
  await renderApp(driver);
  await pressElements('home-formats');
});

test('creates a format whose summary follows the form', async () => {
  const expectedSummary =
    '2 × 30 min · 5 rolling subs · if level: 2 × 10 min golden goal, then penalties';
  await pressElements(
    'formats-new',
    'format-rolling-subs',
    'format-tie-break-extraTimeThenPens',
    'format-golden-goal',
  );
  await fillFields({
    'format-name': 'Shield',
    'format-half-length': '29',
    'format-extra-time-length': '11',
  });
  await pressElements(
    'format-half-length-plus',
    'format-extra-time-length-minus',
  );
  expectText('format-summary', expectedSummary);
  await pressElements('format-save');
  expect(listFormatItems()[4]).toHaveTextContent(`Shield${expectedSummary}`, {
    exact: false,
  });
});

test('edits a format under its own name', async () => {
  await pressElements(
    screen.getByLabelText('Edit Été Cup'),
    'format-unlimited-subs',
    'format-save',
  );
  expect(listFormatItems()).toHaveLength(4);
  expect(listFormatItems()[3]).toHaveTextContent(
    /^Été Cup2 × 45 min · unlimited subs/,
  );
});

test('a preset can only be duplicated', async () => {
  expect(screen.queryByLabelText(/^(Edit|Delete) 7-a-side/)).toBeNull();
  await pressElements(
    screen.getByLabelText('Duplicate 7-a-side'),
    'format-save',
  );
  expect(listFormatItems()[4]).toHaveTextContent(
    /^7-a-side copy2 × 25 min.*Edit/,
  );
});

test('deletes a format after a confirm', async () => {
  await pressElements(
    screen.getByLabelText('Delete Été Cup'),
    'confirm-cancel',
  );
  expect(listFormatItems()).toHaveLength(4);
  await pressElements(
    screen.getByLabelText('Delete Été Cup'),
    'confirm-accept',
  );
  expect(listFormatItems()).toHaveLength(3);
});

test.each([
  ...['', '61', '2.5'].map(text => [
    'format-half-length',
    text,
    /^Enter a half length from 1 to 60 minutes\./,
  ]),
  ['format-name', '', /^Enter a name/],
  ['format-name', 'ÉTÉ cup', /already a format with this name/],
  ['format-name', 'x'.repeat(31), /at most 30 characters/],
])('%s refuses and keeps "%s"', async (testID, text, expectedMessage) => {
  await pressElements('formats-new');
  await fillFields({ 'format-name': 'Shield', [testID]: text });
  await pressElements('format-save');
  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(screen.getByTestId(testID)).toHaveProp('value', text);
});

test('a hidden invalid field does not block saving', async () => {
  await pressElements('formats-new', 'format-sin-bin');
  await fillFields({ 'format-name': 'Shield', 'format-sin-bin-length': '99' });
  await pressElements('format-sin-bin', 'format-save');
  expect(listFormatItems()).toHaveLength(5);
});

test('leaving asks first only if there are unsaved changes', async () => {
  await pressElements('formats-new', 'header-back', 'formats-new');
  await fillFields({ 'format-name': 'Shield' });
  await pressElements('header-back', 'confirm-cancel');
  expect(screen.getByTestId('format-name')).toHaveDisplayValue('Shield');
  await pressElements('header-back', 'confirm-accept');
  expect(listFormatItems()).toHaveLength(4);
});

test('every setting is saved, and copied to a duplicate', async () => {
  await pressElements(
    'format-edit',
    'format-period-count-4',
    'format-clock-stops',
    'format-clock-display-match',
    'format-sub-windows',
    'format-sub-window-limit-minus',
    'format-tie-break-extraTimeThenPens',
    'format-extra-time-period-count-1',
    'format-extra-time-subs-plus',
    'format-kick-count-2',
    'format-sin-bin',
    'format-sin-bin-playing-time',
    'format-sin-bin-counts-as-yellow',
  );
  await fillFields({
    'format-break-length': '7',
    'format-quarter-break-length': '0',
  });
  await pressElements('format-save');
  await pressElements(
    screen.getByLabelText('Duplicate Été Cup'),
    'format-save',
  );
  const expectedRules = {
    periodCount: 4,
    breakMin: 7,
    quarterBreakMin: 0,
    clockStopsForStoppage: false,
    clockDisplay: 'match',
    substitutionWindowLimit: 2,
    extraTimePeriodCount: 1,
    extraTimeSubstitutionCount: 1,
    shootoutKickCount: 2,
    sinBinUsesPlayingTime: true,
    sinBinCountsAsYellow: true,
  };
  expect(loadSavedFormats()).toMatchObject([expectedRules, expectedRules]);
});

test('quarters are drawn to scale, and no text says half', async () => {
  await pressElements(
    'formats-new',
    'format-tie-break-extraTime',
    'format-sin-bin',
  );
  await fillFields({
    'format-half-length': '0',
    'format-break-length': '31',
    'format-extra-time-length': '0',
  });
  await pressElements('format-period-count-4');
  expect(screen.getByText(/^Enter a quarter length/)).toBeVisible();
  expect(screen.queryByText(/hal(f|ves)/i)).toBeNull();
  expect(screen.queryByLabelText(/hal(f|ves)/i)).toBeNull();

  await fillFields({
    'format-half-length': '12',
    'format-break-length': '5',
    'format-extra-time-length': '3',
  });
  const segments = within(screen.getByTestId('format-strip')).getAllByTestId(
    'format-strip-segment',
    { includeHiddenElements: true },
  );
  expect(
    segments.map(({ props }) => StyleSheet.flatten(props.style).flex),
  ).toEqual([12, 2, 12, 5, 12, 2, 12, 3, 3]);
  expectText('format-strip', '48 min of play · breaks of 2, 5, 2 min');
});

describe('a failed write', () => {
  test.each([failNextCommit, failAfterNextCommit])(
    'after %p, Retry saves the current values once',
    async injectError => {
      await pressElements('formats-new');
      await fillFields({ 'format-name': 'Shield' });
      injectError(driver.services.sqlConnection);
      await pressElements('format-save');
      await fillFields({ 'format-name': 'Plate', 'format-half-length': '12' });
      await pressElements('save-retry');
      expect(listFormatItems()).toHaveLength(5);
      expect(loadSavedFormats()).toMatchObject([
        { name: 'Été Cup' },
        { name: 'Plate', halfLengthMin: 12 },
      ]);
    },
  );

  test('is dropped when the editor is left', async () => {
    await pressElements('format-edit', 'format-rolling-subs');
    failNextCommit(driver.services.sqlConnection);
    await pressElements('format-save');
    expect(screen.getByTestId('save-retry')).toBeVisible();
    await pressElements('header-back', 'confirm-accept');
    expect(screen.queryByTestId('save-retry')).toBeNull();
    expect(loadSavedFormats()).toMatchObject([{ rollingSubs: false }]);
  });

  test('is dropped when its deletion is cancelled', async () => {
    failNextCommit(driver.services.sqlConnection);
    await pressElements('format-delete', 'confirm-accept');
    expect(screen.getByTestId('save-retry')).toBeVisible();
    await pressElements('confirm-cancel');
    expect(screen.queryByTestId('save-retry')).toBeNull();
    expect(loadSavedFormats()).toHaveLength(1);
  });
});

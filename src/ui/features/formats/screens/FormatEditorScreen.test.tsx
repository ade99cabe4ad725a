import { screen } from '@testing-library/react-native';
import { DEFAULT_RULES } from '@domain/format/presets';
import { createMatchDriver } from '@test/createMatchDriver';
import {
  expectText,
  fillFields,
  pressElements,
  renderApp,
} from '@test/ui/renderApp';

const listFormatItems = () => screen.getAllByTestId('format-item');

beforeEach(async () => {
  const driver = createMatchDriver();
  driver.store.actions.saveFormat({ name: 'Été Cup', rules: DEFAULT_RULES });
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
  ...['', '0', '61', '2.5', 'abc'].map(text => [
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

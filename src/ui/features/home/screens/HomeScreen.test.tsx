import { screen } from '@testing-library/react-native';
import { createMatchDriver, startTestMatch } from '@test/createMatchDriver';
import { dumpTables } from '@test/dumpTables';
import {
  expectText,
  fillFields,
  pressElements,
  renderApp,
  resumeMatch,
} from '@test/ui/renderApp';

test('an empty app offers only New match', async () => {
  await renderApp(createMatchDriver());
  expect(screen.getByRole('button')).toHaveAccessibleName('New match');
});

test.each([
  [0, '1H'],
  [1, 'HT'],
  [2, 'Break'],
  [3, 'HT'],
  [4, 'PENS'],
])('resumes after %i periods at %s', async (periodCount, expectedLabel) => {
  const driver = startTestMatch({ tieBreak: 'extraTimeThenPens' });
  driver.endPeriods(periodCount);
  await resumeMatch(driver);
  expectText('live-period', expectedLabel);
});

test('New match during a match can resume it', async () => {
  await renderApp(startTestMatch());
  await pressElements('home-new-match', 'confirm-cancel');
  expectText('live-clock', '00:00');
});

test('a discarded match is deleted only when the next one kicks off', async () => {
  const driver = startTestMatch();
  await renderApp(driver);
  await pressElements('home-new-match', 'confirm-accept', 'header-back');
  expectText('home-resume', 'Riverside');

  await pressElements('home-new-match', 'confirm-accept');
  await fillFields({ 'setup-home-name': 'Town', 'setup-away-name': 'City' });
  await pressElements('setup-kick-off', 'header-back');
  expectText('home-resume', 'Town');
  expect(dumpTables(driver.services.sqlConnection).matches).toHaveLength(1);
});

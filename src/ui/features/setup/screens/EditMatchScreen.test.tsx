import { screen } from '@testing-library/react-native';
import { PRESET_FORMATS } from '@domain/format/presets';
import { startTestMatch } from '@test/createMatchDriver';
import { failNextCommit } from '@test/failNextCommit';
import {
  expectEvents,
  expectText,
  fillFields,
  pressElements,
  renderApp,
} from '@test/ui/renderApp';

async function openEditMatch(driver) {
  await renderApp(driver);
  await pressElements(
    driver.getMatch().status === 'finished' ? 'home-last-match' : 'home-resume',
    'live-options',
    'option-edit-match',
  );
}

function loadRecord(driver) {
  driver.relaunchStore();
  return driver.getMatch().record;
}

function expectDisabled(...testIDs) {
  testIDs.forEach(testID => expect(screen.getByTestId(testID)).toBeDisabled());
}

test('a new period length keeps the time of each event within its period', async () => {
  const driver = startTestMatch({}, { formatSnapshot: PRESET_FORMATS[0] });
  driver.endPeriods(1);
  driver.saveTimingEvent('periodStart');
  driver.advanceClock(20);
  driver.saveTeamEvent('goal', 'home', '7');
  await openEditMatch(driver);
  await pressElements('setup-home-players');
  await fillFields({
    'format-half-length': '30',
    'setup-home-roster': '7 Sam Lee',
  });
  await pressElements('edit-match-save');
  expectText('live-clock', '20:00');
  expectEvents(/51'.*#7 Sam Lee/);
  expect(loadRecord(driver).formatSnapshot).toEqual({
    ...PRESET_FORMATS[0],
    halfLengthMin: 30,
  });
});

test('settings that play has fixed are disabled with the reason, and unchanged', async () => {
  const driver = startTestMatch({
    tieBreak: 'extraTime',
    sinBinEnabled: true,
    quarterBreakMin: 9,
    shootoutKickCount: 2,
  });
  driver.saveTeamEvent('sinBin', 'home');
  driver.saveTimingEvent('stoppageStart');
  driver.endPeriods(3);
  const { formatSnapshot } = driver.getMatch().record;
  await openEditMatch(driver);
  expectDisabled(
    'format-period-count-4',
    'format-clock-stops',
    'format-tie-break-none',
    'format-tie-break-pens',
    'format-extra-time-length',
    'format-extra-time-length-plus',
    'format-golden-goal',
    'format-sin-bin',
    'format-sin-bin-playing-time',
  );
  for (const reason of [
    'The first period is over.',
    'A stoppage is recorded.',
    'Extra time has started.',
    'A sin bin is recorded.',
  ]) {
    expect(screen.getAllByText(reason)[0]).toBeVisible();
  }
  await pressElements('format-tie-break-extraTimeThenPens', 'edit-match-save');
  expect(loadRecord(driver).formatSnapshot).toEqual({
    ...formatSnapshot,
    tieBreak: 'extraTimeThenPens',
  });
});

test('the rules must allow the substitutions that were made', async () => {
  const driver = startTestMatch({
    subLimit: 1,
    tieBreak: 'extraTime',
    extraTimeSubstitutionCount: 1,
  });
  driver.saveTeamEvent('subOut', 'away');
  driver.endPeriods(2);
  driver.saveTeamEvent('subOut', 'away');
  await openEditMatch(driver);
  expectDisabled('format-sub-limit-minus');
  await fillFields({ 'format-sub-limit': '0' });
  await pressElements('edit-match-save');
  expect(screen.getByText(/already used 1, so the limit/)).toBeVisible();
  await pressElements(
    'format-sub-limit-plus',
    'format-extra-time-subs-minus',
    'edit-match-save',
  );
  expectText('sheet', 'Raise the limit or the extra subs.');
  await pressElements(
    'sheet-close',
    'format-sub-limit-plus',
    'edit-match-save',
  );
  expect(loadRecord(driver).formatSnapshot).toMatchObject({
    subLimit: 2,
    extraTimeSubstitutionCount: 0,
  });
});

test('an edit that finishes the match asks first, and Cancel drops its failure', async () => {
  const driver = startTestMatch({ tieBreak: 'extraTime' });
  driver.endPeriods(2);
  await openEditMatch(driver);
  await pressElements('format-tie-break-none', 'edit-match-save');
  expectText('sheet', /This finishes the match.*Draw, 0–0/);
  failNextCommit(driver.services.sqlConnection);
  await pressElements('confirm-accept', 'confirm-cancel');
  expect(screen.queryByTestId('save-retry')).toBeNull();
  await pressElements('edit-match-save', 'confirm-accept');
  expectText('full-time-result', 'Draw');
});

test('Retry saves the current values', async () => {
  const driver = startTestMatch();
  await openEditMatch(driver);
  await fillFields({ 'format-half-length': '35' });
  failNextCommit(driver.services.sqlConnection);
  await pressElements('edit-match-save', 'format-period-count-4');
  await fillFields({ 'format-half-length': '12' });
  await pressElements('save-retry');
  expectText('live-period', 'Q1');
  expect(loadRecord(driver).formatSnapshot.halfLengthMin).toBe(12);
});

test('after the match, only names, colours and rosters change', async () => {
  const driver = startTestMatch({
    subLimit: null,
    extraTimeSubstitutionCount: 2,
    goldenGoal: true,
  });
  driver.endPeriods(2);
  const { record } = driver.getMatch();
  await openEditMatch(driver);
  expect(screen.queryByTestId(/^format-/)).toBeNull();
  await pressElements(
    'setup-away-kit',
    'setup-away-kit-white',
    'setup-away-players',
  );
  await fillFields({
    'setup-away-name': 'Oak Park',
    'setup-away-roster': 'Ilo',
  });
  await pressElements('edit-match-save');
  expectText('full-time-result', 'Draw');
  expect(loadRecord(driver)).toEqual({
    ...record,
    awayName: 'Oak Park',
    kitColors: { home: 'green', away: 'white' },
    rosters: { home: [], away: ['Ilo'] },
  });
});

test('names and rosters that only version 1 allowed do not block an edit', async () => {
  const storedValues = {
    awayName: 'Riverside',
    rosters: { home: ['7', '#7', 'Subs:'], away: [] },
  };
  const driver = startTestMatch({}, storedValues);
  await openEditMatch(driver);
  await pressElements('format-rolling-subs', 'edit-match-save');
  expect(loadRecord(driver)).toMatchObject({
    ...storedValues,
    formatSnapshot: { rollingSubs: true },
  });
});

import { screen } from '@testing-library/react-native';
import { startTestMatch } from '@test/createMatchDriver';
import { pressElements, renderApp } from '@test/ui/renderApp';

const ARABIC_TEXT = /\p{Script=Arabic}+/u;
const ISOLATED_TEXT = /\u2068[^\u2069]*\u2069/g;

const getText = node =>
  typeof node === 'string' ? node : node.children.map(getText).join('');

/** Expects every name that shares a Text with other words to be isolated. */
function expectIsolatedNames() {
  const unisolatedTexts = screen
    .getAllByText(ARABIC_TEXT)
    .map(node => getText(node).replace(ISOLATED_TEXT, ''))
    // Each line is its own paragraph to the bidirectional algorithm.
    .flatMap(text => text.split('\n'))
    .filter(line => ARABIC_TEXT.test(line) && line.replace(ARABIC_TEXT, ''));
  expect(unisolatedTexts).toEqual([]);
}

test('right-to-left names cannot reorder the text around them', async () => {
  const driver = startTestMatch(
    {
      periodCount: 1,
      tieBreak: 'pens',
      shootoutKickCount: 1,
      subLimit: 1,
      sinBinEnabled: true,
    },
    { homeName: 'الأهلي', awayName: 'الزمالك' },
  );
  driver.saveTeamEvent('goal', 'home', 'محمد');
  driver.saveTeamEvent('goal', 'away', 'أحمد');
  driver.saveTeamEvent('subOut', 'home', 'محمد', 'علي');
  driver.saveTeamEvent('sinBin', 'home', 'علي');
  driver.saveTeamEvent('yellow', 'away', 'أحمد');
  await renderApp(driver);
  for (const testID of [
    'home-new-match',
    'confirm-cancel',
    'sin-bin-countdown',
    'action-yellow',
    'team-away',
    'player-option',
    'action-undo',
    'live-options',
    'option-finish-match',
    'action-period',
    'confirm-accept',
    'shootout-scored',
    'shootout-missed',
    'full-time-done',
    'home-history',
    'history-item',
    'full-time-delete',
  ]) {
    await pressElements(testID);
    if (testID !== 'live-options') {
      expectIsolatedNames();
    }
  }
});

import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { startTestMatch } from '@test/createMatchDriver';
import { expectAbsent, pressElements, resumeMatch } from '@test/ui/renderApp';

beforeEach(() => resumeMatch(startTestMatch()));

test("each step takes the screen reader's focus once", async () => {
  await pressElements('action-sub', 'team-home', 'digit-7', 'player-save');
  const { calls } = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock;
  expect(
    calls.map(([heading, type]) => [
      heading.props.children[0].props.children,
      type,
    ]),
  ).toEqual([
    ['Sub for which team?', 'focus'],
    ['Who goes off?', 'focus'],
    ['Who comes on?', 'focus'],
  ]);
});

test('what a sheet covers is hidden in views that Fabric cannot flatten', async () => {
  await pressElements('action-goal');
  expectAbsent('live-clock');
  expect(screen.getByTestId('action-bar')).toBeVisible();
  await pressElements('team-home');
  for (const testID of ['live-clock', 'action-bar']) {
    let view = screen.getByTestId(testID, { includeHiddenElements: true });
    while (!view.props['aria-hidden']) {
      view = view.parent;
    }
    expect(view.props.collapsable).toBe(false);
  }
});

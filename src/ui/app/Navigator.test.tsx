import { screen } from '@testing-library/react-native';
import { startTestMatch } from '@test/createMatchDriver';
import {
  expectEvents,
  pressElements,
  renderApp,
  resumeMatch,
  typePlayerName,
} from '@test/ui/renderApp';

const mockAccessedFeatures = new Set<string>();

// Metro evaluates a module at the first access to one of its exports.
function mockRecordAccess(name: string, moduleExports: object) {
  return new Proxy(moduleExports, {
    get(target, key) {
      mockAccessedFeatures.add(name);
      return target[key];
    },
  });
}
jest.mock('../features/setup', () =>
  mockRecordAccess('setup', jest.requireActual('../features/setup')),
);
jest.mock('../features/formats', () =>
  mockRecordAccess('formats', jest.requireActual('../features/formats')),
);

test('the form features are accessed only when a form opens', async () => {
  await resumeMatch(startTestMatch());
  await pressElements('action-goal', 'team-home');
  await typePlayerName('Sam');
  expectEvents(/Sam/);
  expect([...mockAccessedFeatures]).toEqual([]);

  await pressElements('header-back', 'home-new-match', 'confirm-accept');
  expect([...mockAccessedFeatures]).toEqual(['setup', 'formats']);
});

test('no native screen has the full-screen back swipe', async () => {
  await renderApp(startTestMatch());
  await pressElements('home-history');
  const nativeScreens = screen.root.findAll(({ type }) => type === 'RNSScreen');
  expect(
    nativeScreens.map(({ props }) => props.fullScreenSwipeEnabled),
  ).toEqual(['false', 'false']);
});

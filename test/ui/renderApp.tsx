import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { loadMatch } from '@data/db/loadMatch';
import { App } from '@ui/app/App';
import { TICK_INTERVAL_MS } from '@ui/shared/hooks/useClockTick';
import type { MatchDriver } from '../createMatchDriver';

// The library's mock moves the button's props to its child, which can drop them.
jest.mock('react-native-gesture-handler', () => ({
  ...jest.requireActual('react-native-gesture-handler'),
  RectButton: jest.requireActual('react-native').Pressable,
}));

type Target = string | ReactTestInstance;

// react-native-modal and react-native-notifier use these deprecated exports,
// each of which logs a warning at its first access.
beforeAll(() => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  for (const name of ['InteractionManager', 'SafeAreaView']) {
    Reflect.get(require('react-native'), name);
  }
  warn.mockRestore();
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

/** Runs a sheet's animation, navigation and one clock tick. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(TICK_INTERVAL_MS));
}

/** Launches the app on the database and the fakes of `driver`. */
export async function renderApp({ services }: Pick<MatchDriver, 'services'>) {
  render(<App services={services} />);
  await flushUpdates();
}

export async function resumeMatch(driver: MatchDriver) {
  await renderApp(driver);
  await pressElements('home-resume');
}

/** Kills the app without any `AppState` event, and launches it again. */
export async function relaunchApp(driver: Pick<MatchDriver, 'services'>) {
  screen.unmount();
  jest.mocked(AppState.addEventListener).mockClear();
  await renderApp(driver);
}

/** Reads from the database the match that `driver` started. */
export function loadStoredMatch(driver: MatchDriver) {
  const { id } = driver.getMatch().record;
  return loadMatch(driver.services.sqlConnection, id)!;
}

/** Returns the newest event or divider row whose text matches `pattern`. */
export function getEventRow(pattern: RegExp): ReactTestInstance {
  const row = screen
    .getAllByTestId(/^event-(item|divider)$/)
    .find(({ props }) => pattern.test(props.accessibilityLabel));
  if (!row) {
    throw new Error(`No event row matches ${pattern}`);
  }
  return row;
}

/** Presses each target, which must be enabled. A string is a test ID. */
export async function pressElements(...targets: Target[]) {
  for (const target of targets) {
    const element =
      typeof target === 'string' ? screen.getByTestId(target) : target;
    expect(element).toBeEnabled();
    await act(async () => fireEvent.press(element));
    await flushUpdates();
  }
}

export async function fillFields(fields: Record<string, string>) {
  for (const [testID, text] of Object.entries(fields)) {
    await act(async () =>
      fireEvent.changeText(screen.getByTestId(testID), text),
    );
  }
}

export async function typePlayerName(name: string) {
  await fillFields({ 'player-input': name });
  await pressElements('player-save');
}

/** Types `digits` on the pad and presses Save. */
export async function saveDigits(digits: string) {
  const keys = [...digits].map(digit => screen.getByTestId(`digit-${digit}`));
  await act(async () => keys.forEach(key => fireEvent.press(key)));
  await pressElements('digit-save');
}

export async function advanceClock(
  driver: MatchDriver,
  minutes: number,
  seconds = 0,
) {
  driver.advanceClock(minutes, seconds);
  await flushUpdates();
}

/** Reports a change of `AppState`, without running any timer. */
export async function emitAppState(status: 'active' | 'background') {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  AppState.currentState = status;
  await act(async () => calls.forEach(([, listener]) => listener(status)));
}

export function expectText(testID: string, expected: string | RegExp) {
  expect(screen.getByTestId(testID)).toHaveTextContent(expected, {
    exact: false,
  });
}

export function expectAbsent(testID: string) {
  expect(screen.queryByTestId(testID)).not.toBeOnTheScreen();
}

export function expectScore(home: number, away: number) {
  expectText('live-score-home', new RegExp(`^${home}$`));
  expectText('live-score-away', new RegExp(`^${away}$`));
}

/** Expects the whole event list, newest first, even behind a sheet. */
export function expectEvents(...expected: RegExp[]) {
  const items = screen.queryAllByTestId('event-item', {
    includeHiddenElements: true,
  });
  expect(items).toHaveLength(expected.length);
  items.forEach((item, index) =>
    expect(item).toHaveTextContent(expected[index]),
  );
}

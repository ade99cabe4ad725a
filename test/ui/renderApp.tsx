import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { App } from '@ui/app/App';
import { TICK_INTERVAL_MS } from '@ui/shared/hooks/useClockTick';
import type { MatchDriver } from '../createMatchDriver';

type Target = string | ReactTestInstance;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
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
  await act(async () => calls.forEach(([, listener]) => listener(status)));
}

export function expectText(testID: string, expected: string | RegExp) {
  expect(screen.getByTestId(testID)).toHaveTextContent(expected, {
    exact: false,
  });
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

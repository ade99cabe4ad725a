import { act } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { startTestMatch } from '@test/createMatchDriver';
import { advanceClock, expectText, resumeMatch } from '@test/ui/renderApp';
import { TICK_INTERVAL_MS } from './useClockTick';

test('a tick renders only the clocks and countdowns, and runs no SQL', async () => {
  const driver = startTestMatch({ sinBinEnabled: true });
  driver.saveTeamEvent('goal', 'home', 'Lee');
  driver.saveTeamEvent('sinBin', 'away', 'Sam');
  await resumeMatch(driver);

  // In Jest, Text and View are class components, so their renders can be counted.
  const textRenders = jest.spyOn(Text.prototype, 'render');
  const viewRenders = jest.spyOn(View.prototype, 'render');
  const executeSql = jest.spyOn(driver.services.sqlConnection, 'executeSql');
  driver.advanceClock(0, 1);
  act(() => jest.advanceTimersByTime(TICK_INTERVAL_MS));

  // The first clock is that of Home's resume banner, beneath Live Match.
  expect(
    textRenders.mock.contexts
      .flatMap(text => text.props.children)
      .filter(Boolean),
  ).toEqual(['00:01', '00:01', '09:59']);
  expect(
    viewRenders.mock.contexts.flatMap(view => view.props.testID ?? []),
  ).toEqual(['live-clock-panel', 'sin-bin-countdown']);

  await advanceClock(driver, 1);
  expectText('live-period', "1H · 2'");
  expect(executeSql).not.toHaveBeenCalled();
});

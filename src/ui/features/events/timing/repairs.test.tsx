import { fireEvent, screen } from '@testing-library/react-native';
import { startTestMatch } from '@test/createMatchDriver';
import {
  advanceClock,
  expectAbsent,
  expectEvents,
  expectText,
  getEventRow,
  pressElements,
  resumeMatch,
  saveDigits,
  typePlayerName,
} from '@test/ui/renderApp';

/** Returns a match whose stoppage began at 10:00 and has run for 12 minutes. */
function startStoppedMatch(rules?) {
  const driver = startTestMatch(rules);
  driver.advanceClock(10);
  driver.saveTimingEvent('stoppageStart');
  driver.advanceClock(12);
  return driver;
}

describe('Set clock', () => {
  test('joins at 23:40 with one correction, and earlier events keep their minutes', async () => {
    const driver = startTestMatch();
    driver.saveTeamEvent('corner', 'home');
    await resumeMatch(driver);
    await pressElements('live-clock');
    await saveDigits('2340');
    expectText('live-clock', '23:40');
    expectEvents(/^1'/);
    await pressElements('event-divider', 'event-delete');
    expectText('live-clock', '00:00');
  });

  test.each([
    ['period', '10:05', '2000', '20:00'],
    ['match', '55:05', '6500', '65:00'],
    ['countdown', '34:55', '2500', '25:00'],
  ])(
    'takes the %s display, which reads %s, as it is shown',
    async (clockDisplay, initialClock, digits, expectedClock) => {
      const driver = startTestMatch({ clockDisplay });
      driver.endPeriods(1);
      driver.saveTimingEvent('periodStart');
      driver.advanceClock(10, 5);
      await resumeMatch(driver);
      expectText('live-clock', initialClock);
      expectText('live-period', "2H · 56'");
      await pressElements('live-options', 'option-correct-clock');
      expectText('digit-value', initialClock);
      await saveDigits(digits);
      expectText('live-clock', expectedClock);
      expectText('live-period', "2H · 66'");
    },
  );

  test('keeps the sign of a typed countdown while the clock passes zero', async () => {
    const driver = startTestMatch({ clockDisplay: 'countdown' });
    driver.advanceClock(44, 58);
    await resumeMatch(driver);
    await pressElements('live-clock', 'digit-2');
    await advanceClock(driver, 0, 5);
    await saveDigits('00');
    expectText('live-clock', /^02:00$/);
    await pressElements('live-clock', 'digit-sign');
    await saveDigits('130');
    expectText('live-clock', '+1:30');
  });

  test('opens on a long press of the score, where ±1 min applies at once', async () => {
    await resumeMatch(startTestMatch());
    fireEvent(screen.getByTestId('live-score'), 'longPress');
    expect(screen.getByTestId('clock-subtract-minute')).toBeDisabled();
    await pressElements(
      'clock-add-minute',
      'clock-add-minute',
      'clock-subtract-minute',
      'clock-done',
    );
    expectText('live-clock', '01:00');
  });

  test('refuses an invalid time, and applies nothing without Save', async () => {
    await resumeMatch(startTestMatch());
    await pressElements('live-clock');
    await saveDigits('190');
    expectText('sheet', 'Seconds go up to 59.');
    await saveDigits('00');
    expectText('sheet', 'to 180:00.');
    await pressElements('digit-delete', 'sheet-close');
    expectText('live-clock', '00:00');
  });
});

describe('"Has play restarted?"', () => {
  test('is asked once for a stoppage', async () => {
    await resumeMatch(startStoppedMatch());
    await pressElements('action-corner', 'team-home');
    expectText('sheet', 'Has play restarted?');
    await pressElements('confirm-cancel', 'action-corner', 'team-home');
    expectAbsent('sheet');
  });

  test.each([
    ['Lee', 'Is this Sam Lee?'],
    ['Sam Lee', 'Keep this player?'],
  ])(
    'follows the scorer %s when "%s" is closed',
    async (name, expectedTitle) => {
      const driver = startStoppedMatch();
      driver.saveTeamEvent('red', 'home', 'Sam Lee');
      await resumeMatch(driver);
      await pressElements('action-goal', 'team-home');
      await typePlayerName(name);
      expectText('sheet', expectedTitle);
      await pressElements('sheet-close');
      expectText('sheet', 'Has play restarted?');
    },
  );
});

describe('a stoppage', () => {
  test('gets its length from the clock panel, and Put back reverses that', async () => {
    await resumeMatch(startStoppedMatch());
    await pressElements('live-clock', 'stoppage-length-5');
    expectText('live-clock', '17:00');
    await pressElements('event-restore');
    expectText('stoppage-banner', 'Stopped for 12:00');
  });

  test('gets a length after the whistle, but none that passes it', async () => {
    const driver = startStoppedMatch();
    driver.saveTeamEvent('corner', 'home');
    driver.endPeriods(1);
    driver.advanceClock(5);
    await resumeMatch(driver);
    await pressElements(getEventRow(/Stoppage/), 'stoppage-length-other');
    await saveDigits('1300');
    expectText('sheet', '“End of 1H” is in the way.');
    await pressElements('digit-delete', 'digit-save');
    expectEvents(/^21'.*Corner/);
  });

  test('asks before an Undo that moves the clock by over a minute', async () => {
    await resumeMatch(startStoppedMatch());
    await pressElements('action-undo');
    expectText('sheet', '1H continues with the clock at 22:00.');
    await pressElements('confirm-cancel');
    expectText('live-clock', '10:00');
    await pressElements('action-undo', 'confirm-accept');
    expectText('live-clock', '22:00');
    expect(screen.getByTestId('action-undo')).toBeDisabled();
  });

  test('asks before an Undo of Resume turns play into stoppage', async () => {
    const driver = startStoppedMatch({ clockStopsForStoppage: false });
    driver.saveTimingEvent('stoppageEnd');
    driver.advanceClock(20);
    await resumeMatch(driver);
    await pressElements('action-undo');
    expectText('sheet', 'The stoppage total becomes 32:00.');
  });
});

describe('a period', () => {
  test('left running for a week has a short clock and "It ended earlier"', async () => {
    const driver = startTestMatch();
    driver.advanceClock(7 * 24 * 60);
    await resumeMatch(driver);
    expectText('live-clock', /^.{1,7}$/);
    await pressElements('action-period', 'period-end-earlier', 'digit-save');
    expectText('live-period', 'HT');
    expectText('event-divider', '45:00');
  });

  test('has its end and its start moved from their rows', async () => {
    const driver = startTestMatch();
    driver.advanceClock(50);
    driver.saveTeamEvent('yellow', 'home', 'Sam');
    driver.endPeriods(1);
    driver.advanceClock(15);
    driver.saveTimingEvent('periodStart');
    driver.saveTeamEvent('corner', 'home');
    await resumeMatch(driver);
    await pressElements(getEventRow(/Half time/));
    await saveDigits('4600');
    await pressElements(getEventRow(/2H started/));
    await saveDigits('400');
    expectText('live-clock', '04:00');
    expectEvents(/^50'.*Corner/, /^HT.*Yellow/);
  });

  test('that ended earlier moves later events to the break if the next has not started', async () => {
    const driver = startTestMatch();
    driver.advanceClock(50);
    driver.saveTeamEvent('subOut', 'home');
    await resumeMatch(driver);
    await pressElements('live-time-up', 'digit-save');
    expectText('sheet', 'Has 2H started?');
    await pressElements('confirm-cancel');
    expectText('live-break', '05:00');
    expectEvents(/^HT.*Sub/);
  });
});

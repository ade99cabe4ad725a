import { screen } from '@testing-library/react-native';
import { createMatchDriver } from '../createMatchDriver';
import type { MatchDriver } from '../createMatchDriver';
import {
  advanceClock,
  expectText,
  fillFields,
  pressElements,
  renderApp,
} from './renderApp';

/** `breakMin` is the planned length of the break that follows, if it has one. */
type Period = [
  label: string,
  lengthMin: number,
  breakLabel?: string,
  breakMin?: number,
];

interface Competition {
  name: string;
  /** Test IDs to press, and text by test ID, without the prefix `format-`. */
  controls: string[];
  fields: Record<string, string>;
  expectedSummary: string;
  expectedPeriods: Period[];
  /** Home wins by these kicks. Without any, it scores in the last minute. */
  kicks?: boolean[];
  expectedResult: string;
}

const UNLIMITED_ROLLING_SUBS = ['unlimited-subs', 'rolling-subs'];

/** Home scores and Away misses in round 1, and both score in every other. */
function listKicks(kickCount: number): boolean[] {
  return Array.from({ length: kickCount }, (_, index) => index !== 1);
}

const COMPETITIONS: Competition[] = [
  {
    name: 'Roanoke Valley youth U7',
    controls: ['period-count-4'],
    fields: { 'half-length': '10', 'break-length': '5' },
    expectedSummary: '4 × 10 min · 5 subs',
    expectedPeriods: [
      ['Q1', 10, 'Break', 2],
      ['Q2', 10, 'HT', 5],
      ['Q3', 10, 'Break', 2],
      ['Q4', 10],
    ],
    expectedResult: '1–0',
  },
  {
    name: 'BAYFA U8',
    controls: ['period-count-4'],
    fields: {
      'half-length': '12',
      'break-length': '5',
      'quarter-break-length': '2',
    },
    expectedSummary: '4 × 12 min · 5 subs',
    expectedPeriods: [
      ['Q1', 12, 'Break', 2],
      ['Q2', 12, 'HT', 5],
      ['Q3', 12, 'Break', 2],
      ['Q4', 12],
    ],
    expectedResult: '1–0',
  },
  {
    name: 'Inter-United U8',
    controls: ['period-count-3'],
    fields: { 'half-length': '15', 'break-length': '3' },
    expectedSummary: '3 × 15 min · 5 subs',
    expectedPeriods: [
      ['P1', 15, 'Break', 3],
      ['P2', 15, 'Break', 3],
      ['P3', 15],
    ],
    expectedResult: '1–0',
  },
  {
    name: 'Maths Football Championships',
    controls: [
      'period-count-1',
      ...UNLIMITED_ROLLING_SUBS,
      'tie-break-pens',
      'kick-count-3',
    ],
    fields: { 'half-length': '25' },
    expectedSummary:
      '1 × 25 min · unlimited rolling subs · if level: 3 penalties each',
    expectedPeriods: [['Match', 25]],
    kicks: listKicks(5),
    expectedResult: '3–1 on penalties',
  },
  {
    name: 'Launton Ladies U12 knockout',
    controls: [
      'period-count-1',
      ...UNLIMITED_ROLLING_SUBS,
      'tie-break-pens',
      'kick-count-3',
    ],
    fields: { 'half-length': '8' },
    expectedSummary:
      '1 × 8 min · unlimited rolling subs · if level: 3 penalties each',
    expectedPeriods: [['Match', 8]],
    kicks: listKicks(5),
    expectedResult: '3–1 on penalties',
  },
  {
    name: 'Salthill Fives',
    controls: [
      'rolling-subs',
      'tie-break-extraTime',
      'extra-time-period-count-1',
      'golden-goal',
    ],
    fields: { 'half-length': '5', 'sub-limit': '4', 'extra-time-length': '3' },
    expectedSummary: '2 × 5 min · 4 rolling subs · if level: 3 min golden goal',
    expectedPeriods: [
      ['1H', 5, 'HT', 15],
      ['2H', 5, 'Break'],
      ['ET', 3],
    ],
    expectedResult: '1–0 with a golden goal',
  },
  {
    name: 'Hartwick College intramural',
    controls: [
      'clock-stops',
      'tie-break-extraTimeThenPens',
      'extra-time-period-count-1',
      'golden-goal',
      'kick-count-3',
    ],
    fields: { 'half-length': '20', 'extra-time-length': '5' },
    expectedSummary:
      '2 × 20 min · running clock · 5 subs · if level: 5 min golden goal, then 3 penalties each',
    expectedPeriods: [
      ['1H', 20, 'HT', 15],
      ['2H', 20, 'Break'],
      ['ET', 5],
    ],
    kicks: listKicks(5),
    expectedResult: '3–1 on penalties',
  },
  {
    name: 'Poysbrunn indoor',
    controls: ['period-count-1', 'tie-break-pens', 'kick-count-4', 'sin-bin'],
    fields: { 'half-length': '12', 'sin-bin-length': '2' },
    expectedSummary:
      '1 × 12 min · 5 subs · if level: 4 penalties each · 2 min sin bin',
    expectedPeriods: [['Match', 12]],
    kicks: listKicks(7),
    expectedResult: '4–2 on penalties',
  },
  {
    name: 'Tagblatt indoor final',
    controls: [
      'period-count-1',
      'tie-break-extraTime',
      'extra-time-period-count-1',
    ],
    fields: { 'half-length': '11', 'extra-time-length': '6' },
    expectedSummary: '1 × 11 min · 5 subs · if level: 6 min extra time',
    expectedPeriods: [
      ['Match', 11, 'Break'],
      ['ET', 6],
    ],
    expectedResult: '1–0 after extra time',
  },
  {
    name: 'Aqua SC jamboree',
    controls: ['unlimited-subs', 'tie-break-pens', 'kick-count-1'],
    fields: { 'half-length': '10', 'break-length': '2' },
    expectedSummary:
      '2 × 10 min · unlimited subs · if level: sudden-death penalties',
    expectedPeriods: [
      ['1H', 10, 'HT', 2],
      ['2H', 10],
    ],
    kicks: listKicks(2),
    expectedResult: '1–0 on penalties',
  },
  {
    name: 'FUFA beach soccer league',
    controls: [
      'period-count-3',
      ...UNLIMITED_ROLLING_SUBS,
      'tie-break-extraTimeThenPens',
      'extra-time-period-count-1',
      'kick-count-1',
    ],
    fields: {
      'half-length': '12',
      'break-length': '3',
      'extra-time-length': '3',
    },
    expectedSummary:
      '3 × 12 min · unlimited rolling subs · if level: 3 min extra time, then sudden-death penalties',
    expectedPeriods: [
      ['P1', 12, 'Break', 3],
      ['P2', 12, 'Break', 3],
      ['P3', 12, 'Break'],
      ['ET', 3],
    ],
    kicks: listKicks(2),
    expectedResult: '1–0 on penalties',
  },
  {
    name: 'NFHS with Ohio overtime',
    controls: [
      'clock-display-countdown',
      'tie-break-extraTimeThenPens',
      'golden-goal',
    ],
    fields: { 'half-length': '40', 'break-length': '10' },
    expectedSummary:
      '2 × 40 min · countdown · 5 subs · if level: 2 × 15 min golden goal, then penalties',
    expectedPeriods: [
      ['1H', 40, 'HT', 10],
      ['2H', 40, 'Break'],
      ['ET1', 15, 'ET HT'],
      ['ET2', 15],
    ],
    kicks: listKicks(9),
    expectedResult: '5–3 on penalties',
  },
  {
    name: 'IFAB Law 3, five substitutes',
    controls: [
      'clock-stops',
      'sub-windows',
      'tie-break-extraTimeThenPens',
      'extra-time-subs-plus',
    ],
    fields: {},
    expectedSummary:
      '2 × 45 min · running clock · 5 subs in 3 windows (+1 in extra time) · if level: 2 × 15 min extra time, then penalties',
    expectedPeriods: [
      ['1H', 45, 'HT', 15],
      ['2H', 45, 'Break'],
      ['ET1', 15, 'ET HT'],
      ['ET2', 15],
    ],
    kicks: listKicks(9),
    expectedResult: '5–3 on penalties',
  },
  {
    name: 'English FA adult grassroots',
    controls: ['sin-bin', 'sin-bin-playing-time', 'sin-bin-counts-as-yellow'],
    fields: {},
    expectedSummary:
      '2 × 45 min · 5 subs · 10 min sin bin in playing time, counts as a yellow',
    expectedPeriods: [
      ['1H', 45, 'HT', 15],
      ['2H', 45],
    ],
    expectedResult: '1–0',
  },
];

async function setUpMatch({ controls, fields, expectedSummary }: Competition) {
  await pressElements(
    'home-new-match',
    'setup-format-custom',
    ...controls.map(control => `format-${control}`),
  );
  await fillFields({
    'setup-home-name': 'Riverside',
    'setup-away-name': 'Rovers',
  });
  for (const [field, text] of Object.entries(fields)) {
    await fillFields({ [`format-${field}`]: text });
  }
  expect(screen.getByTestId('format-summary')).toHaveTextContent(
    expectedSummary,
  );
  await pressElements('setup-kick-off');
}

/** Plays until 20 s before the last period ends, and returns that minute. */
async function playToLastMinute(
  driver: MatchDriver,
  { controls, expectedPeriods }: Competition,
) {
  const isCountdown = controls.includes('clock-display-countdown');
  let matchMinute = 0;
  for (const [label, lengthMin, breakLabel, breakMin] of expectedPeriods) {
    expectText('live-period', `${label} · ${matchMinute + 1}'`);
    await advanceClock(driver, lengthMin - 1, 40);
    matchMinute += lengthMin;
    expectText('live-period', `${label} · ${matchMinute}'`);
    expectText(
      'live-clock',
      isCountdown ? '00:20' : `${String(lengthMin - 1).padStart(2, '0')}:40`,
    );
    if (breakLabel) {
      await pressElements('action-period', 'confirm-accept');
      expect(screen.getByTestId('live-period')).toHaveTextContent(breakLabel);
      if (breakMin) {
        expectText('live-break', new RegExp(`\\b${breakMin}( min|:00)`));
      }
      if (expectedPeriods[0][0] !== '1H') {
        expect(screen.queryByText(/half/i)).toBeNull();
      }
      await pressElements('action-period');
    }
  }
  return matchMinute;
}

test.each(COMPETITIONS)('$name plays to its end', async competition => {
  const driver = createMatchDriver();
  await renderApp(driver);
  await setUpMatch(competition);
  const lastMinute = await playToLastMinute(driver, competition);

  const { controls, kicks, expectedResult } = competition;
  if (kicks) {
    await pressElements(
      'action-period',
      'confirm-accept',
      ...kicks.map(scored => `shootout-${scored ? 'scored' : 'missed'}`),
    );
  } else {
    await pressElements('action-goal', 'team-home', 'player-skip');
    if (!controls.includes('golden-goal')) {
      await pressElements('action-period', 'confirm-accept');
    }
    expectText('full-time-goals', `${lastMinute}'`);
  }
  expect(screen.getByTestId('full-time-result')).toHaveTextContent(
    `Riverside win ${expectedResult}`,
  );
});

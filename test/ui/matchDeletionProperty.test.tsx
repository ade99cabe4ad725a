import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { createMatchDriver } from '@test/createMatchDriver';
import { renderApp } from '@test/ui/renderApp';
import {
  createDeletionMonitor,
  readOfferedConsent,
} from './createDeletionMonitor';

// A path is a list of test IDs, of which absent and disabled ones are skipped.
const GO_HOME = 'GO_HOME';
const FINISH_MATCH = [
  GO_HOME,
  'home-resume',
  'live-options',
  'option-finish-match',
  'confirm-accept',
];

/** The last control of each path writes. */
const WRITE_PATHS = {
  discard: [GO_HOME, 'home-new-match', 'confirm-accept', 'setup-kick-off'],
  finishAndKeep: [GO_HOME, 'home-new-match', 'confirm-finish'],
  finish: FINISH_MATCH,
  undo: [
    ...FINISH_MATCH,
    'home-last-match',
    'full-time-undo',
    'confirm-accept',
  ],
  delete: [
    GO_HOME,
    'home-history',
    'history-item',
    'full-time-delete',
    'confirm-accept',
  ],
};

const NAVIGATION_PATHS = {
  none: [],
  cancel: ['confirm-cancel'],
  resume: [GO_HOME, 'home-resume'],
  newMatch: [GO_HOME, 'home-new-match'],
};

const episodeArbitrary = fc.record({
  write: fc.constantFrom(
    ...Object.keys(WRITE_PATHS),
    'discard',
    'undo',
    'delete',
  ),
  failureCount: fc.constantFrom(0, 1, 1, 1, 2),
  navigation: fc.constantFrom(...Object.keys(NAVIGATION_PATHS)),
  resolution: fc.constantFrom(
    'save-retry',
    'save-retry',
    'save-retry',
    'save-dismiss',
    'sheet-close',
  ),
  answer: fc.constantFrom(
    'sheet-close',
    'confirm-accept',
    'confirm-cancel',
    'confirm-finish',
  ),
});

async function runEpisodes(episodes, coverage: Set<string>) {
  const driver = createMatchDriver();
  for (const index of [0, 1, 2]) {
    driver.terminateMatch();
    driver.advanceClock(120);
    driver.startMatch({}, { homeName: `Team ${index}` });
  }
  const { pressIfEnabled, deletionKinds } = createDeletionMonitor(driver);

  async function goHome() {
    for (let depth = 0; !screen.queryByTestId('home-new-match'); depth += 1) {
      expect(depth).toBeLessThan(2);
      await pressIfEnabled('sheet-close');
      await pressIfEnabled('header-back');
      // Setup asks before it drops its input.
      await pressIfEnabled('confirm-accept');
    }
    await pressIfEnabled('sheet-close');
  }

  async function followPath(path: string[]) {
    for (const testID of path) {
      await (testID === GO_HOME ? goHome() : pressIfEnabled(testID));
    }
  }

  await renderApp(driver);
  for (const {
    write,
    failureCount,
    navigation,
    resolution,
    answer,
  } of episodes) {
    driver.advanceClock(1);
    const path = WRITE_PATHS[write];
    await followPath(path.slice(0, -1));
    const isDiscarding = screen.queryByTestId('home-resume', {
      includeHiddenElements: true,
    });
    const writeName = write === 'discard' && !isDiscarding ? 'kickOff' : write;
    const hasFailed =
      (await pressIfEnabled(path.at(-1), failureCount > 0)) &&
      screen.queryByTestId('save-retry');
    await followPath(NAVIGATION_PATHS[navigation]);
    if (failureCount > 1) {
      await pressIfEnabled('save-retry', true);
    }
    if (hasFailed) {
      coverage.add(
        `${writeName} failed, ${screen.queryByTestId('save-retry') ? resolution : 'dropped'}`,
      );
    }
    await pressIfEnabled(resolution);
    if ((await pressIfEnabled('setup-kick-off')) && readOfferedConsent()) {
      coverage.add('Kick off asked about a reopened match');
    }
    await pressIfEnabled(answer);
  }
  deletionKinds.forEach(kind => coverage.add(`${kind} committed`));
}

// Set `PROPERTY_RUN_COUNT` for a longer search.
test('no sequence of failed writes, Retry, Dismiss and navigation deletes a match without consent', async () => {
  const coverage = new Set<string>();
  await fc.assert(
    fc
      .asyncProperty(
        fc.array(episodeArbitrary, { minLength: 1, maxLength: 10 }),
        episodes => runEpisodes(episodes, coverage),
      )
      .afterEach(() => screen.unmount()),
    {
      seed: 1863,
      numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 16),
      unbiased: true,
    },
  );
  expect([...coverage]).toEqual(
    expect.arrayContaining([
      'discard failed, save-retry',
      'discard failed, dropped',
      'discard committed',
      'kickOff failed, dropped',
      'delete failed, save-retry',
      'delete failed, dropped',
      'delete committed',
      'undo failed, save-retry',
      'undo failed, save-dismiss',
      'Kick off asked about a reopened match',
    ]),
  );
}, 600_000);

import fc from 'fast-check';
import { createMatchDriver } from '../createMatchDriver';
import type { MatchDriver } from '../createMatchDriver';
import { flushPromises } from '../flushPromises';
import type { Step } from './Step';
import { stepSequenceArbitrary } from './stepArbitraries';

/** Set `PROPERTY_RUN_COUNT` for a longer search. */
export const PROPERTY_PARAMETERS = {
  seed: 1863,
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 30),
  unbiased: true,
};

/** Calls `runStep` for each step of every sequence. No write may fail. */
export function assertProperty(
  runStep: (driver: MatchDriver, step: Step) => void | Promise<void>,
): Promise<void> {
  const property = fc.asyncProperty(stepSequenceArbitrary, async steps => {
    const driver = createMatchDriver();
    driver.services.notifier.permissions.notifications = true;
    try {
      for (const step of steps) {
        await runStep(driver, step);
        const { failedWrite, fatalError } = driver.store.getState();
        if (failedWrite || fatalError) {
          throw failedWrite?.error ?? fatalError;
        }
      }
    } finally {
      driver.services.sqlConnection.close();
      // libsql frees its native memory only between turns of the event loop.
      await flushPromises();
    }
  });
  return fc.assert(property, PROPERTY_PARAMETERS);
}

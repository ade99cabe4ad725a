import fc from 'fast-check';
import { startTestMatch } from '../createMatchDriver';
import { failAfterNextCommit } from '../failAfterNextCommit';
import { failNextCommit } from '../failNextCommit';
import { deleteMatch, discardAndStartMatch } from '../ownedWrites';
import { PROPERTY_PARAMETERS } from './assertProperty';

/** Each returns the id of the match that the user agrees to delete by it, if any. */
const ACTIONS = {
  saveGoal(driver) {
    driver.saveTeamEvent('goal', 'home');
  },
  finishMatch(driver) {
    driver.terminateMatch();
  },
  undoLastEvent(driver) {
    driver.undoLastEvent();
  },
  startMatch(driver) {
    driver.startMatch();
  },
  discardMatch(driver) {
    const { match } = driver.store.getState();
    discardAndStartMatch(driver);
    return match?.status === 'live' ? match.record.id : undefined;
  },
  deleteMatch(driver) {
    const id = driver.store.getState().history.matches[0]?.id ?? '';
    deleteMatch(driver, id);
    return id;
  },
  retryWrite({ store }, pendingAgreedId) {
    store.actions.retryFailedWrite();
    return pendingAgreedId;
  },
  dismissWrite({ store }) {
    store.actions.dismissFailedWrite();
  },
  relaunchStore(driver) {
    driver.relaunchStore();
  },
};

const FAULTS = { failNextCommit, failAfterNextCommit, none: null };

const stepsArbitrary = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(ACTIONS)),
    fc.constantFrom(...Object.keys(FAULTS)),
  ),
  { maxLength: 100, size: 'max' },
);

test('no sequence of failures, Retry and Dismiss deletes a match without agreement', () => {
  const property = fc.property(stepsArbitrary, steps => {
    const driver = startTestMatch();
    const { sqlConnection } = driver.services;
    const { executeSql } = sqlConnection;
    const listStoredIds = () =>
      executeSql('SELECT id FROM matches').map(({ id }) => id);
    const publishedIds = new Set();
    let pendingAgreedId;

    for (const [actionName, faultName] of steps) {
      const previous = driver.store.getState();
      publishedIds.add(previous.match?.record.id);
      const previousIds = listStoredIds().filter(id => publishedIds.has(id));
      driver.advanceClock(1);
      FAULTS[faultName]?.(sqlConnection);

      const agreedId = ACTIONS[actionName](driver, pendingAgreedId);

      sqlConnection.executeSql = executeSql;
      expect(listStoredIds()).toEqual(
        expect.arrayContaining(previousIds.filter(id => id !== agreedId)),
      );
      const { failedWrite } = driver.store.getState();
      if (failedWrite !== previous.failedWrite) {
        pendingAgreedId = failedWrite && agreedId;
        // Only an injected fault may fail a write.
        expect([undefined, 'disk I/O error']).toContain(
          failedWrite?.error.message,
        );
      }
    }
    sqlConnection.close();
  });
  fc.assert(property, PROPERTY_PARAMETERS);
});

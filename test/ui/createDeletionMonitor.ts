import { screen, within } from '@testing-library/react-native';
import type { MatchDriver } from '@test/createMatchDriver';
import { fillFields, pressElements } from '@test/ui/renderApp';

type Consent = { kind: 'discard' | 'delete'; homeName: string };

const CONSENT_PATTERNS = {
  discard: /^(Team \d+) .* it is deleted when the new match kicks off/,
  delete: /^(Team \d+) .* will be removed/,
};

/** Returns what accepting the confirm on screen would agree to. */
export function readOfferedConsent(): Consent | null {
  const sheet = screen.queryByTestId('sheet');
  for (const kind of ['discard', 'delete'] as const) {
    const pattern = CONSENT_PATTERNS[kind];
    const message = sheet && within(sheet).queryByText(pattern);
    if (message) {
      return { kind, homeName: message.props.children.match(pattern)[1] };
    }
  }
  return null;
}

/**
 * Presses controls, and after each expects that no match was deleted without
 * consent. Consent is read from the screen alone. Delete's lasts while its
 * confirm is open, and Discard's while Setup is.
 */
export function createDeletionMonitor({
  services: { sqlConnection },
}: MatchDriver) {
  const { executeSql } = sqlConnection;
  let consent: Consent | null = null;
  let isStorageFailing = false;
  sqlConnection.executeSql = (sql, parameters) => {
    if (isStorageFailing && sql === 'COMMIT') {
      throw new Error('disk I/O error');
    }
    return executeSql(sql, parameters);
  };
  const listHomeNames = () =>
    executeSql('SELECT homeName FROM matches').map(row => row.homeName);
  let teamCount = listHomeNames().length;
  const deletionKinds: Consent['kind'][] = [];

  /** Returns false, without pressing, if `testID` is absent or disabled. */
  async function pressIfEnabled(testID: string, failsWrite = false) {
    const [element] = screen.queryAllByTestId(testID);
    if (!element || element.props.accessibilityState?.disabled) {
      return false;
    }
    if (testID === 'setup-kick-off') {
      await fillFields({
        'setup-home-name': `Team ${teamCount++}`,
        'setup-away-name': 'Rovers',
      });
    } else if (testID === 'confirm-accept') {
      consent = readOfferedConsent() ?? consent;
    }
    const previousNames = listHomeNames();
    isStorageFailing = failsWrite;
    await pressElements(element);
    isStorageFailing = false;

    const storedNames = listHomeNames();
    for (const deletedName of previousNames.filter(
      name => !storedNames.includes(name),
    )) {
      expect(deletedName).toBe(consent?.homeName);
      deletionKinds.push(consent!.kind);
    }
    if (
      consent &&
      !screen.queryByTestId(
        consent.kind === 'delete' ? 'sheet' : 'setup-kick-off',
      )
    ) {
      consent = null;
    }
    return true;
  }

  return { pressIfEnabled, deletionKinds };
}

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { runInContext } from 'node:vm';
import type { SqlValue } from '@data/db/SqlConnection';
import type { FakeClock } from '@test/createFakeClock';
import { createNodeSqlConnection } from '@test/createNodeSqlConnection';
import { name as appName } from '../../app.json';
import type { Bundle } from './buildBundle';
import { createCoreModules } from './native/createCoreModules';
import { createFakeNotifee } from './native/createFakeNotifee';
import type { TriggerNotification } from './native/createFakeNotifee';
import { createFakeTimers } from './native/createFakeTimers';
import { createFakeUIManager } from './native/createFakeUIManager';
import type { FakeUIManager } from './native/createFakeUIManager';
import { createHermesContext } from './native/createHermesContext';
import { createLibraryModules } from './native/createLibraryModules';
import { createStubEmitter } from './native/createStubModule';

/** The `nativeLoggingHook` level of `console.warn`. `console.error` is 3. */
const WARNING_LOG_LEVEL = 2;

/** react-native-modal causes it when the first sheet opens. */
const EXPECTED_WARNING = 'InteractionManager has been deprecated';

/** The state that outlives a process of the app. */
export interface Device {
  bundle: Bundle;
  clock: FakeClock;
  databasePath: string;
  pendingAlerts: Map<string, TriggerNotification>;
  clipboardText: string;
}

export interface AppProcess {
  uiManager: FakeUIManager;
  /** Runs the app for `durationMs`. Rejects if it logged a warning or an error. */
  advanceTime(durationMs: number): Promise<void>;
  /** Keeps the app in the background, without timers, for `durationMs`. */
  suspendProcess(durationMs: number): Promise<void>;
  /** Closes the database without an event to the app. */
  killProcess(): void;
}

/** Evaluates the bundle in a new context and renders its root component. */
export async function launchApp(device: Device): Promise<AppProcess> {
  const { bundle, clock } = device;
  const timers = createFakeTimers(clock);
  const uiManager = createFakeUIManager();
  const connection = createNodeSqlConnection(device.databasePath);
  const errorMessages: string[] = [];

  const context = createHermesContext(clock, {
    ...timers.globals,
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$registerCallableModule() {},
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: uiManager.nativeFabricUIManager,
    nativeModuleProxy: {
      ...createCoreModules(bundle.platform),
      ...createLibraryModules(clock),
      RNCClipboard: {
        ...createStubEmitter(),
        setString(text: string) {
          device.clipboardText = text;
        },
      },
      NotifeeApiModule: createFakeNotifee(device.pendingAlerts),
    },
    __OPSQLiteProxy: {
      open: () => ({
        executeSync: (sql: string, parameters?: SqlValue[]) => ({
          rows: connection.executeSql(sql, parameters),
        }),
      }),
    },
    nativeLoggingHook(message: string, level: number) {
      if (level >= WARNING_LOG_LEVEL && !message.startsWith(EXPECTED_WARNING)) {
        errorMessages.push(message);
      }
    },
  });

  async function advanceTime(durationMs: number): Promise<void> {
    await timers.advanceTime(durationMs);
    assert(
      errorMessages.length === 0,
      `The bundle logged a warning or an error:\n${errorMessages.join('\n')}`,
    );
  }

  function setAppState(appState: 'active' | 'background'): Promise<void> {
    context.__rctDeviceEventEmitter.emit('appStateDidChange', {
      app_state: appState,
    });
    return advanceTime(0);
  }

  runInContext(
    readFileSync(bundle.bundlePath, 'utf8'),
    context,
    bundle.bundlePath,
  );
  context.RN$AppRegistry.runApplication(appName, {
    rootTag: 1,
    initialProps: {},
    fabric: true,
  });
  await advanceTime(0);

  return {
    uiManager,
    advanceTime,
    async suspendProcess(durationMs) {
      await setAppState('background');
      clock.advanceTime(durationMs);
      await setAppState('active');
    },
    killProcess: connection.close,
  };
}

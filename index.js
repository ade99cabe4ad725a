import Clipboard from '@react-native-clipboard/clipboard';
import { AppRegistry, Vibration } from 'react-native';
import { createSystemClock } from '@data/clock/createSystemClock';
import { createKeepAwakeWakeLock } from '@data/createKeepAwakeWakeLock';
import { createOpSqliteConnection } from '@data/db/createOpSqliteConnection';
import {
  createNotifeeNotifier,
  registerBackgroundEventHandler,
} from '@data/notifications/createNotifeeNotifier';
import { App } from '@ui/app/App';
import { name as appName } from './app.json';

const clock = createSystemClock();

/** @type {import('@data/Services').Services} */
const services = {
  sqlConnection: createOpSqliteConnection(),
  clock,
  notifier: createNotifeeNotifier(clock),
  haptics: Vibration,
  clipboard: Clipboard,
  wakeLock: createKeepAwakeWakeLock(),
};

function PhoneRoot() {
  return <App services={services} />;
}

registerBackgroundEventHandler();
AppRegistry.registerComponent(appName, () => PhoneRoot);

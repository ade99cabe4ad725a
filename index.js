import { AppRegistry, Vibration } from 'react-native';
import { createOpSqliteConnection } from '@data/db/createOpSqliteConnection';
import {
  createNotifeeNotifier,
  registerBackgroundEventHandler,
} from '@data/notifications/createNotifeeNotifier';
import { App } from '@ui/app/App';
import { name as appName } from './app.json';

const clock = { getNowMs: Date.now };

/** @type {import('@data/Services').Services} */
const services = {
  sqlConnection: createOpSqliteConnection(),
  notifier: createNotifeeNotifier(clock),
  haptics: Vibration,
  clock,
};

function PhoneRoot() {
  return <App services={services} />;
}

registerBackgroundEventHandler();
AppRegistry.registerComponent(appName, () => PhoneRoot);

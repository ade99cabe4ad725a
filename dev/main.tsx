import { createRoot } from 'react-dom/client';
import type { Services } from '@data/Services';
import { App } from '@ui/app/App';
import { createBrowserClock } from './createBrowserClock';
import { createBrowserNotifier } from './createBrowserNotifier';
import { createWasmSqlConnection } from './createWasmSqlConnection';
import { getCheckbox, getPageElement } from './panel';
import './preview.css';

const clock = createBrowserClock();
const services: Services = {
  clock,
  sqlConnection: await createWasmSqlConnection(getCheckbox('fail-write')),
  notifier: createBrowserNotifier(clock),
  haptics: {
    vibrate(pattern) {
      getPageElement('vibration').textContent = `${pattern} ms`;
    },
  },
  clipboard: {
    setString(text) {
      getPageElement('clipboard').textContent = text;
      navigator.clipboard.writeText(text).catch(console.warn);
    },
  },
  wakeLock: {
    setEnabled(isEnabled) {
      getPageElement('wake-lock').textContent = isEnabled ? 'yes' : 'no';
    },
  },
};

createRoot(getPageElement('phone')).render(<App services={services} />);

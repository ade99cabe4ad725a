import { createRoot } from 'react-dom/client';
import type { Services } from '@data/Services';
import { App } from '@ui/app/App';
import { createBrowserClock } from './createBrowserClock';
import { createBrowserNotifier } from './createBrowserNotifier';
import { createWasmSqlConnection } from './createWasmSqlConnection';
import { getCheckbox, getPageElement } from './panel';
import './preview.css';

// A phone bundle holds every module, whereas the dev server sends them on
// demand. Loading the lazy screens now lets the preview work offline too.
if (import.meta.env.DEV) {
  await import('@ui/features/setup');
}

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
};

createRoot(getPageElement('phone')).render(<App services={services} />);

import type { Clock } from '@data/Services';
import { MINUTE_MS } from '@domain/match/clock';
import { emitForegroundEvent } from './panel';

const OFFSET_STORAGE_KEY = 'clockOffsetMs';

/** Returns system time plus the panel's offset, which survives a reload. */
export function createBrowserClock(): Clock {
  let offsetMs = Number(localStorage.getItem(OFFSET_STORAGE_KEY));
  document.querySelectorAll<HTMLElement>('[data-minutes]').forEach(button =>
    button.addEventListener('click', () => {
      offsetMs += Number(button.dataset.minutes) * MINUTE_MS;
      localStorage.setItem(OFFSET_STORAGE_KEY, String(offsetMs));
      emitForegroundEvent();
    }),
  );
  return { getNowMs: () => Date.now() + offsetMs };
}

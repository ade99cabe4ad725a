import { createContext, runInContext } from 'node:vm';
import type { Context } from 'node:vm';
import type { Clock } from '@data/clock/Clock';

// A new context already lacks Node's globals, such as `structuredClone` and
// `crypto`. These are the V8 built-ins that Hermes does not implement.
const UNSUPPORTED_BUILT_INS = [
  'Array.prototype.toSorted',
  'Atomics',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'SharedArrayBuffer',
  'WebAssembly',
];

/** Returns a context with `globals`, Hermes's built-ins and a `Date` on `clock`. */
export function createHermesContext(clock: Clock, globals: object): Context {
  const context = createContext({
    ...globals,
    HermesInternal: { hasPromise: () => true },
  });
  UNSUPPORTED_BUILT_INS.forEach(name =>
    runInContext(`delete globalThis.${name}`, context),
  );

  const ContextDate: DateConstructor = runInContext('Date', context);
  ContextDate.now = clock.getWallTimeMs;
  context.Date = new Proxy(ContextDate, {
    construct: (target, dateArguments, newTarget) =>
      Reflect.construct(
        target,
        dateArguments.length > 0 ? dateArguments : [target.now()],
        newTarget,
      ),
  });
  return context;
}

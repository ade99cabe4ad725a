import { useCallback, useInsertionEffect, useRef } from 'react';

/** Returns a function of constant identity that calls the latest `callback`. */
export function useStableCallback<Parameters extends unknown[], Result>(
  callback: (...parameters: Parameters) => Result,
): (...parameters: Parameters) => Result {
  const callbackRef = useRef(callback);
  useInsertionEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}

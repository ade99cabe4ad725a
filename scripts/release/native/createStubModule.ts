/** Returns a native module whose only methods, `methodNames`, do nothing. */
export function createStubModule(...methodNames: string[]): object {
  return Object.fromEntries(methodNames.map(name => [name, () => {}]));
}

/** As `createStubModule`, with the methods that `NativeEventEmitter` calls. */
export function createStubEmitter(...methodNames: string[]): object {
  return createStubModule('addListener', 'removeListeners', ...methodNames);
}

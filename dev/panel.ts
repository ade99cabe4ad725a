export function getPageElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`index.html has no element with id ${id}`);
  }
  return element;
}

export function getCheckbox(id: string): HTMLInputElement {
  return getPageElement(id) as HTMLInputElement;
}

/** Makes `AppState` report a return to the foreground. */
export function emitForegroundEvent(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

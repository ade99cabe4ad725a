/**
 * Runs in the page. Returns one line for each control that is too small or too
 * close to another, and for each text that is too small, overflows or breaks
 * within a word.
 */
export function findLayoutFaults(): string[] {
  const CONTROLS =
    'input, textarea, [role=button], [role=switch], [role=radio], [role=checkbox]';
  const PLAY_REGIONS =
    '[data-testid=sheet], [data-testid=action-bar], [data-testid^=shootout-], [data-testid^=save-], [data-testid=event-restore]';
  const LIST_ITEMS =
    '[data-testid=event-item], [data-testid=event-divider], [data-testid^=shootout-marker-]';
  // These shorten long text, which the event editor has in full.
  const TRUNCATING_REGIONS =
    '[data-testid=sin-bin-countdown], [data-testid=live-score]';
  const TOLERANCE = 0.5;
  const faults: string[] = [];
  const phone = document.getElementById('phone')!;

  const listVisibleElements = (selector: string) =>
    [...phone.querySelectorAll<HTMLElement>(selector)].filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const describeElement = (element: HTMLElement) =>
    `"${element.ariaLabel ?? element.textContent}"`;
  const findScrollParent = (element: Element | null): Element | null =>
    !element || /auto|scroll/.test(getComputedStyle(element).overflow)
      ? element
      : findScrollParent(element.parentElement);

  const findBrokenWords = (text: HTMLElement) =>
    [...text.childNodes].flatMap(node =>
      [...(node.nodeValue ?? '').matchAll(/\p{Cased_Letter}+/gu)].filter(
        word => {
          const range = document.createRange();
          range.setStart(node, word.index);
          range.setEnd(node, word.index + word[0].length);
          return (
            new Set([...range.getClientRects()].map(rect => rect.top)).size > 1
          );
        },
      ),
    );

  const controls = listVisibleElements(CONTROLS);
  const playControls = controls.filter(
    control => control.closest(PLAY_REGIONS) && !control.matches(LIST_ITEMS),
  );
  for (const control of controls) {
    const { width, height, bottom } = control.getBoundingClientRect();
    const minHeight = playControls.includes(control) ? 64 : 48;
    if (height < minHeight - TOLERANCE || width < 48 - TOLERANCE) {
      faults.push(`${describeElement(control)} is ${width}x${height}`);
    }
    if (bottom > innerHeight + TOLERANCE && !findScrollParent(control)) {
      faults.push(`${describeElement(control)} is below the screen`);
    }
  }

  playControls.forEach((first, index) => {
    for (const second of playControls.slice(index + 1)) {
      const a = first.getBoundingClientRect();
      const b = second.getBoundingClientRect();
      const gap = Math.max(
        a.left - b.right,
        b.left - a.right,
        a.top - b.bottom,
        b.top - a.bottom,
      );
      if (
        gap < 8 - TOLERANCE &&
        findScrollParent(first) === findScrollParent(second)
      ) {
        faults.push(
          `${describeElement(first)} is ${gap} from ${describeElement(second)}`,
        );
      }
    }
  });

  for (const text of listVisibleElements('[dir=auto]:not(input, textarea)')) {
    const fontSize = parseFloat(getComputedStyle(text).fontSize);
    const box = text.getBoundingClientRect();
    const bounds = (
      text.closest(CONTROLS) ?? text.parentElement!
    ).getBoundingClientRect();
    const isTruncated =
      (text.scrollWidth > text.clientWidth + 1 ||
        text.scrollHeight > text.clientHeight + fontSize / 2) &&
      !text.closest(TRUNCATING_REGIONS);
    if (
      isTruncated ||
      box.left < bounds.left - TOLERANCE ||
      box.right > bounds.right + TOLERANCE ||
      box.top < bounds.top - TOLERANCE ||
      box.bottom > bounds.bottom + TOLERANCE
    ) {
      faults.push(`${describeElement(text)} overflows`);
    }
    for (const [word] of findBrokenWords(text)) {
      faults.push(`"${word}" breaks across lines`);
    }
    if (fontSize < 13) {
      faults.push(`${describeElement(text)} is smaller than 13 px`);
    }
  }
  return faults;
}

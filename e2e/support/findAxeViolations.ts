import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Runs axe's default rules and its 7:1 contrast rule on the app. */
export async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .include('#phone')
    .setLegacyMode()
    .options({
      resultTypes: ['violations'],
      rules: { 'color-contrast-enhanced': { enabled: true } },
      // By default, axe accepts 4.5:1 for large text.
      checks: {
        'color-contrast-enhanced': {
          options: { contrastRatio: { large: { expected: 7 } } },
        },
      },
    })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

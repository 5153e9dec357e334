import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Returns the serious and critical violations of `ruleIds`, or of all of axe's default rules. */
export async function findSeriousViolations(page: Page, ruleIds?: string[]) {
  // Legacy mode analyses within `page` instead of opening a second one, and the app has no frames.
  const builder = new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).setLegacyMode();
  const { violations } = await (ruleIds ? builder.withRules(ruleIds) : builder).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
}

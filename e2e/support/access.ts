import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const seriousFindings = async (page: Page) => {
  // Evaluated, since the page's content policy forbids a script tag.
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary }))
    );
};

/** Tries again, since a fade that is under way lowers the contrast. */
export const expectAccessible = (page: Page) =>
  expect.poll(() => seriousFindings(page), { timeout: 30_000 }).toEqual([]);

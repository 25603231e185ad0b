import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {listLegibilityViolations} from './listLegibilityViolations';

const MAX_FULL_HEIGHT = 2600;

const listAxeViolations = async (page: Page): Promise<string[]> => {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // Both concern the browser's Tab order, which native scroll views and screens do not have.
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
  );
};

const measureScrollOverflow = (): number =>
  Math.max(
    0,
    ...[...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
      .filter(element =>
        ['auto', 'scroll'].includes(getComputedStyle(element).overflowY),
      )
      .map(element => element.scrollHeight - element.clientHeight),
  );

/**
 * Checks the visible screen's accessibility and saves `<basePath>.png`. A screen that scrolls is
 * also saved at full height as `<basePath>.full.png`.
 */
export const captureScreen = async (
  page: Page,
  basePath: string,
): Promise<void> => {
  await page.screenshot({path: `${basePath}.png`, animations: 'disabled'});
  expect
    .soft(await page.evaluate(listLegibilityViolations), basePath)
    .toEqual([]);
  expect.soft(await listAxeViolations(page), basePath).toEqual([]);

  const viewport = page.viewportSize();
  const overflow = await page.evaluate(measureScrollOverflow);
  if (viewport && overflow > 0) {
    await page.setViewportSize({
      ...viewport,
      height: Math.min(viewport.height + overflow, MAX_FULL_HEIGHT),
    });
    await page.screenshot({
      path: `${basePath}.full.png`,
      animations: 'disabled',
    });
    await page.setViewportSize(viewport);
  }
};

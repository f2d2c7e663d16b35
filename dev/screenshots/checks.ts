import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR = [
  'a, button, input, textarea',
  ...['button', 'link', 'radio', 'checkbox', 'switch', 'tab'].map((role) => `[role=${role}]`),
].join();
const BREAKABLE_QUANTITY_PATTERN =
  /\b\d[\d.,]* (IU|mg|mcg|mL|mm|cm|kg|min|h|minutes|hours|days|weeks|AM|PM|am|pm|[a-zA-Zµ]+\/m?L)\b/g;

export async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `axe ${id}: ${nodes[0]?.html.slice(0, 200)}`);
}

/** Measures layout sizes, which a running transform does not change. */
export function listSmallTargets(page: Page): Promise<string[]> {
  return page.evaluate(
    ({ selector, minSize }) =>
      [...document.querySelectorAll<HTMLElement>(selector)]
        .filter((control) => control.checkVisibility())
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, innerText, offsetWidth, offsetHeight }) =>
            `target "${ariaLabel ?? innerText}" is ${offsetWidth} x ${offsetHeight}, expected at least ${minSize}`,
        ),
    { selector: CONTROL_SELECTOR, minSize: MIN_TARGET_SIZE },
  );
}

/** Finds each number that a line break could separate from its unit. */
export async function listBreakableQuantities(page: Page): Promise<string[]> {
  const text = await page.locator('body').innerText();
  return [...new Set(text.match(BREAKABLE_QUANTITY_PATTERN))].map(
    (quantity) => `"${quantity}" has a space, expected a no-break space`,
  );
}

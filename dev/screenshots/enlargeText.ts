import type { Page } from '@playwright/test';

const FONT_SCALE = 2;
const RENDER_DURATION_MS = 200;

interface Fiber {
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

/**
 * Approximates a phone's 200% text size. react-native-web ignores `maxFontSizeMultiplier`, so each
 * element's cap is read from its React fiber. Text without a cap, such as an icon, keeps its size.
 */
export async function enlargeText(page: Page): Promise<void> {
  await page.evaluate((fontScale) => window.setFontScale(fontScale), FONT_SCALE);
  await page.waitForTimeout(RENDER_DURATION_MS);
  await page.evaluate((fontScale) => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')];
    const sizes = elements.map((element) => {
      let fiber: Fiber | null = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1];
      while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) {
        fiber = fiber.return;
      }
      const scale = Math.min(fontScale, fiber?.memoizedProps?.maxFontSizeMultiplier ?? 1);
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        fontSize: `${parseFloat(fontSize) * scale}px`,
        lineHeight: `${parseFloat(lineHeight) * scale}px`,
      };
    });
    elements.forEach((element, index) => Object.assign(element.style, sizes[index]));
  }, FONT_SCALE);
}

import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import AxeBuilder from '@axe-core/playwright';
import { chromium, type Browser, type Page } from '@playwright/test';

import { getChromiumLaunchOptions } from '../browser/chromium';
import { startPreviewServer } from '../browser/previewServer';
import { enlargeText } from './enlargeText';
import type { Screenshot } from './screenshot';

const VARIANTS = {
  light: { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  dark: { colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  small: { colorScheme: 'light', viewport: { width: 360, height: 640 } },
  smallDark: { colorScheme: 'dark', viewport: { width: 360, height: 640 } },
  largeText: { colorScheme: 'light', viewport: { width: 390, height: 844 } },
} as const;
const SETTLE_DURATION_MS = 450;
const ACTION_TIMEOUT_MS = 30_000;

type VariantName = keyof typeof VARIANTS;

const { values: options, positionals: nameFilters } = parseArgs({
  allowPositionals: true,
  options: {
    variants: { type: 'string', default: Object.keys(VARIANTS).join() },
    axe: { type: 'boolean', default: false },
  },
});

async function loadScreenshots(): Promise<Screenshot[]> {
  const screenshots: Screenshot[] = [];
  for (const fileName of readdirSync(__dirname).filter((name) => name.includes('.screenshots.'))) {
    const area: { screenshots: Screenshot[] } = await import(path.join(__dirname, fileName));
    const prefix = fileName.split('.')[0];
    screenshots.push(
      ...area.screenshots.map((item) => ({ ...item, name: `${prefix}-${item.name}` })),
    );
  }
  return screenshots.filter(
    ({ name }) => nameFilters.length === 0 || nameFilters.some((filter) => name.includes(filter)),
  );
}

async function assertAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `axe ${id}: ${nodes[0]?.html.slice(0, 200)}`);
  if (descriptions.length > 0) {
    throw new Error(descriptions.join('\n'));
  }
}

async function captureScreenshot(
  page: Page,
  appUrl: string,
  { name, prepare, ...urlParameters }: Screenshot,
  variant: VariantName,
): Promise<void> {
  try {
    await page.goto(`${appUrl}?${new URLSearchParams(urlParameters)}`);
    await page.getByRole('heading').first().waitFor();
    await prepare?.(page);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    if (variant === 'largeText') {
      await enlargeText(page);
    } else if (options.axe) {
      await assertAccessible(page);
    }
  } catch (error) {
    reportFailure(`${name} (${variant})`, error);
  }
  await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
  await page.evaluate(() => localStorage.clear());
}

function reportFailure(name: string, error: unknown): void {
  console.error(`${name}: ${String(error)}`);
  process.exitCode = 1;
}

async function openPage(browser: Browser, variant: VariantName): Promise<Page> {
  const context = await browser.newContext({ ...VARIANTS[variant], deviceScaleFactor: 1.5 });
  const page = await context.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => reportFailure(page.url(), error));
  return page;
}

async function main(): Promise<void> {
  const screenshots = await loadScreenshots();
  const variants = options.variants.split(',') as VariantName[];
  const server = await startPreviewServer();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  await Promise.all(
    variants.map(async (variant) => {
      const page = await openPage(browser, variant);
      for (const screenshot of screenshots) {
        await captureScreenshot(page, server.appUrl, screenshot, variant);
      }
    }),
  );
  await browser.close();
  await server.close();
  console.log(`Wrote ${screenshots.length * variants.length} images to screenshots/`);
}

void main();

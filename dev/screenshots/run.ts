import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type Browser, type Page } from '@playwright/test';

import { getChromiumLaunchOptions } from '../browser/chromium';
import { startPreviewServer } from '../browser/previewServer';
import { listAxeViolations, listBreakableQuantities, listSmallTargets } from './checks';
import { enlargeText } from './enlargeText';
import type { Screenshot } from './screenshot';
import { runSteps } from './steps';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 360, height: 640 };
// One page load serves every variant. `largeText` is last, since it rewrites the page's styles.
const VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: REGULAR_VIEWPORT },
  { name: 'dark', colorScheme: 'dark', viewport: REGULAR_VIEWPORT },
  { name: 'smallDark', colorScheme: 'dark', viewport: SMALL_VIEWPORT },
  { name: 'small', colorScheme: 'light', viewport: SMALL_VIEWPORT },
  { name: 'largeText', colorScheme: 'light', viewport: REGULAR_VIEWPORT },
] as const;
const PAGE_COUNT = 4;
const SETTLE_DURATION_MS = 450;
const ACTION_TIMEOUT_MS = 30_000;

type Variant = (typeof VARIANTS)[number];

const { values: options, positionals: nameFilters } = parseArgs({
  allowPositionals: true,
  options: {
    variants: { type: 'string', default: VARIANTS.map(({ name }) => name).join() },
    scale: { type: 'string', default: '1.5' },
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

function reportFailure(name: string, error: unknown): void {
  console.error(`${name}: ${String(error)}`);
  process.exitCode = 1;
}

async function applyVariant(page: Page, { colorScheme, viewport }: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
}

async function captureVariant(page: Page, name: string, variant: Variant): Promise<void> {
  await applyVariant(page, variant);
  await page.waitForTimeout(SETTLE_DURATION_MS);
  if (variant.name === 'largeText') {
    await enlargeText(page);
  }
  await page.screenshot({ path: `screenshots/${variant.name}/${name}.png` });
  const violations = [
    ...(await listSmallTargets(page)),
    ...(await listBreakableQuantities(page)),
    ...(options.axe && variant.name === 'light' ? await listAxeViolations(page) : []),
  ];
  violations.forEach((violation) => reportFailure(`${name} (${variant.name})`, violation));
}

async function captureScreenshot(
  page: Page,
  appUrl: string,
  { name, steps = [], isLoading, ...urlParameters }: Screenshot,
  variants: Variant[],
): Promise<void> {
  try {
    await applyVariant(page, variants[0] ?? VARIANTS[0]);
    await page.goto(`${appUrl}?${new URLSearchParams(urlParameters)}`);
    await page.getByRole('heading').first().waitFor();
    await runSteps(page, steps);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    // A placeholder is invisible until it fades in, so a role query would miss it.
    await page
      .locator('[role=progressbar][aria-label=Loading]')
      .first()
      .waitFor({ state: isLoading ? 'attached' : 'detached' });
  } catch (error) {
    reportFailure(name, error);
  }
  for (const variant of variants) {
    await captureVariant(page, name, variant);
  }
  await page.evaluate(() => localStorage.clear());
}

async function openPage(browser: Browser): Promise<Page> {
  const context = await browser.newContext({ deviceScaleFactor: Number(options.scale) });
  const page = await context.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => reportFailure(page.url(), error));
  return page;
}

async function main(): Promise<void> {
  const screenshots = await loadScreenshots();
  const variants = VARIANTS.filter(({ name }) => options.variants.split(',').includes(name));
  const queue = screenshots.values();
  const server = await startPreviewServer();
  const browser = await chromium.launch({ ...getChromiumLaunchOptions(), args: ['--disable-gpu'] });
  await Promise.all(
    Array.from({ length: PAGE_COUNT }, async () => {
      const page = await openPage(browser);
      // The pages share one iterator, so each screenshot is captured once.
      for (const screenshot of queue) {
        await captureScreenshot(page, server.appUrl, screenshot, variants);
      }
    }),
  );
  await browser.close();
  await server.close();
  console.log(`Wrote ${screenshots.length * variants.length} images to screenshots/`);
}

void main();

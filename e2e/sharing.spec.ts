import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { press, typeText } from '../dev/browser/actions';
import { openCycleRecord, openMilestoneCard } from '../dev/browser/journalActions';
import { expect, test } from './fixtures';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;
const A4_ASPECT_RATIO = Math.SQRT2;

async function downloadImage(page: Page, buttonName: RegExp) {
  const downloadPromise = page.waitForEvent('download');
  await press(page, buttonName);
  const download = await downloadPromise;
  await download.saveAs(test.info().outputPath(download.suggestedFilename()));
  const bytes = await readFile(await download.path());
  return {
    fileName: download.suggestedFilename(),
    format: bytes.toString('ascii', 1, 4),
    width: bytes.readUInt32BE(PNG_WIDTH_OFFSET),
    height: bytes.readUInt32BE(PNG_HEIGHT_OFFSET),
  };
}

for (const deviceScaleFactor of [2, 2.625]) {
  test.describe(`at pixel ratio ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('a milestone card is shared as a PNG of 1080 by 1350 pixels', async ({ page, stack }) => {
      await page.goto(`${stack.appUrl}&scenario=journal`);
      await openMilestoneCard(page, 'Retrieval done');
      await typeText(page, 'Message', 'One big step. Resting now.');

      expect(await downloadImage(page, /^Share$/)).toEqual({
        fileName: 'tendril-card.png',
        format: 'PNG',
        width: 1080,
        height: 1350,
      });
    });
  });
}

test.describe('a cycle summary', () => {
  test.use({ deviceScaleFactor: 3 });

  for (const protocol of ['Antagonist', 'Long']) {
    test(`of the ${protocol} protocol fits one A4 page`, async ({ page, stack }) => {
      await page.goto(`${stack.appUrl}&scenario=twoCycles`);
      await openCycleRecord(page, /summary/i, new RegExp(`^${protocol}`));
      await press(page, 'Share as image');

      const image = await downloadImage(page, /^Share$/);

      expect(image).toMatchObject({ fileName: 'tendril-cycle-summary.png', width: 2050 });
      expect(image.height).toBeGreaterThan(1200);
      expect(image.height).toBeLessThan(image.width * A4_ASPECT_RATIO);
    });
  }
});

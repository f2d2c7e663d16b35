import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { press, typeText } from '../dev/browser/actions';
import { openMilestoneCard } from '../dev/browser/journalActions';
import { expect, test } from './fixtures';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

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

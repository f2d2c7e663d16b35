import { openTab, press, typeText } from '../dev/browser/actions';
import { expect, test } from './fixtures';

test('an exported file brings the data back after Delete all', async ({ page, stack }) => {
  await page.goto(`${stack.appUrl}&scenario=history`);
  await openTab(page, 'Me');
  await press(page, 'Export all data');
  const download = page.waitForEvent('download');
  await press(page, /^Export$/);
  const exportPath = await (await download).path();
  await press(page, 'Delete all data');
  await typeText(page, 'Type DELETE to confirm', 'DELETE');
  await press(page, 'Delete everything');

  await press(page, 'Restore from an export');
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  await (await fileChooser).setFiles(exportPath);
  await press(page, /^Restore$/);

  await expect(page.getByRole('button', { name: /Gonal-f 225/ }).first()).toBeVisible();
});

import { openTab, press } from '../dev/browser/actions';
import { chooseReportPhoto, openScanReport } from '../dev/browser/scanActions';
import { buyVip, completeSignIn, openAppWithProfile } from './accountSteps';
import { expect, test } from './fixtures';

test('takes a photo through the real reader to the chart', async ({ page, stack }) => {
  await openAppWithProfile(page, { ...stack, appUrl: `${stack.appUrl}&now=2027-01-14T09:00:00Z` });
  await openTab(page, 'Data');
  await press(page, 'Start cycle');
  await press(page, /^Antagonist/, 'radio');
  await press(page, 'Continue');
  await press(page, 'Continue');
  await press(page, 'Start this cycle');
  await buyVip(page);
  await openScanReport(page);
  await press(page, /^Sign in$/);
  await completeSignIn(page, stack);
  await press(page, 'Agree and continue');

  await chooseReportPhoto(page);
  await press(page, 'Save 4 results');

  await expect(page.getByRole('img', { name: /chart/ })).toHaveAccessibleName(
    'Estradiol (E2) chart: one result, 1,240 pg/mL on 8 Jan.',
  );
  await press(page, 'P4', 'radio');
  await expect(page.getByRole('button', { name: /^8 Jan from a photo <0.5 ng\/mL/ })).toBeVisible();
});

test('zooms the photo on a double tap, and moves it on a drag', async ({ page, stack }) => {
  await page.goto(`${stack.appUrl}&scenario=results`);
  await openScanReport(page);
  await press(page, 'Agree and continue');
  await chooseReportPhoto(page);
  const photo = page.getByLabel('Photo of your report');
  const getBox = async () => (await photo.boundingBox()) ?? { x: 0, y: 0, width: 0 };
  const initialBox = await getBox();
  const [x, y] = [initialBox.x + initialBox.width / 2, initialBox.y + 80];

  await page.mouse.dblclick(x, y, { delay: 30 });
  await expect.poll(async () => (await getBox()).width).toBeCloseTo(initialBox.width * 2, 0);
  const zoomedBox = await getBox();
  await page.mouse.down();
  await page.mouse.move(x + 100, y, { steps: 10 });
  await page.mouse.up();

  await expect.poll(async () => (await getBox()).x).toBeGreaterThan(zoomedBox.x + 50);
});

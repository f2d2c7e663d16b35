import { openTab, pickValue, press, typeText } from '../dev/browser/actions';
import { expect, test } from './fixtures';

test('a new user confirms a dose from its reminder, and it is there after a reload', async ({
  page,
  stack,
}) => {
  await page.goto(`${stack.appUrl}&now=2027-01-14T19:00:00Z&zone=Europe/London`);
  await press(page, 'Get started');
  await typeText(page, 'Nickname', 'Mia');
  await typeText(page, 'Birth year', '1991');
  await press(page, 'Continue');
  await press(page, /^Long/, 'radio');
  await press(page, 'Continue');
  await press(page, 'Continue');
  await press(page, 'Start this cycle');
  await expect(page.getByRole('button', { name: /^Day 1 .*Down-regulation/ })).toBeVisible();

  await press(page, /Add your medications/);
  await typeText(page, 'Name', 'Buserelin');
  await typeText(page, 'Dose', '0,5');
  await press(page, /^mL$/, 'radio');
  await press(page, /^Injection$/, 'radio');
  await pickValue(page, /^Time/, '20:00');
  await press(page, /^Save$/);
  await expect(page.getByText(/^20:00 · Due in/)).toBeVisible();

  await openTab(page, 'Cycle');
  await page.evaluate(() => {
    const { clock, appLifecycle, notificationScheduler } = window.fakeServices;
    clock.setNow('2027-01-14T20:02:00Z');
    notificationScheduler.press(notificationScheduler.getDisplayed()[0]?.id ?? '');
    appLifecycle.emit('active');
  });
  await press(page, 'I took it');
  await press(page, /^Confirm$/);
  await expect(page.getByText(/^20:00 · Taken at\s20:0/)).toBeVisible();

  await page.reload();

  await expect(
    page.getByRole('button', { name: /Buserelin 0.5 mL 20:00 · Taken at\s20:0/ }),
  ).toBeVisible();
});

test('a swipe on the week strip selects the same weekday of the next week', async ({
  page,
  stack,
}) => {
  await page.goto(`${stack.appUrl}&scenario=stimulation`);
  await page.getByRole('radio', { name: /Saturday 16 January/ }).hover();
  const strip = await page.getByRole('radiogroup').boundingBox();

  await page.mouse.down();
  await page.mouse.move(strip?.x ?? 0, (strip?.y ?? 0) + (strip?.height ?? 0) / 2, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('radio', { name: /Thursday 21 January/ })).toBeChecked();
});

import type { Page } from '@playwright/test';

import type { NotificationStatus } from '@/services/notificationScheduler';

import { openTab, pickValue, press, setSqlFault } from '../browser/actions';
import type { Screenshot } from './screenshot';

async function changeDevice(
  page: Page,
  changes: {
    status?: Partial<NotificationStatus>;
    zone?: string;
    now?: string;
    isRefusing?: boolean;
  },
) {
  await page.getByRole('radiogroup').first().waitFor();
  await page.evaluate(({ status = {}, zone, now, isRefusing = false }) => {
    const { notificationScheduler, clock, appLifecycle } = window.fakeServices;
    notificationScheduler.setStatus(status);
    notificationScheduler.setRefusesRequests(isRefusing);
    clock.setZone(zone ?? clock.getZone());
    clock.setNow(now ?? clock.getNow());
    appLifecycle.emit('active');
  }, changes);
}

async function scrollToText(page: Page, text: string | RegExp) {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
}

async function openReminderSettings(page: Page) {
  await openTab(page, 'Me');
  await press(page, /^Reminders/);
}

const scenario = 'stimulation';

export const screenshots: Screenshot[] = [
  { name: 'stimulation', scenario },
  { name: 'twelve-hour-clock', scenario: 'triggerNight', locale: 'en-US' },
  { name: 'trigger-countdown', scenario: 'triggerNight' },
  { name: 'trigger-late', scenario: 'triggerNight', now: '2027-01-17T22:05:00Z' },
  { name: 'first-day', scenario: 'firstDay' },
  { name: 'future-start', scenario: 'futureStart' },
  { name: 'after-retrieval', scenario: 'embryos', now: '2027-01-22T10:00:00Z' },
  { name: 'negative-test', scenario: 'negativeTest' },
  { name: 'after-transfer', scenario: 'afterTransfer' },
  { name: 'positive-test', scenario: 'pregnant' },
  { name: 'no-cycle', scenario: 'noCycle' },
  { name: 'between-cycles', scenario: 'betweenCycles' },
  { name: 'days-away', scenario: 'daysAway' },
  {
    name: 'days-away-end',
    scenario: 'daysAway',
    prepare: (page) => scrollToText(page, 'Call clinic'),
  },
  {
    name: 'next-stage-question',
    scenario: 'firstDay',
    prepare: (page) => changeDevice(page, { now: '2027-01-27T09:00:00Z' }),
  },
  { name: 'future-day', scenario, prepare: (page) => press(page, /Saturday 16/, 'radio') },
  { name: 'add-menu', scenario, prepare: (page) => press(page, /^Add$/) },
  {
    name: 'permission-denied',
    scenario,
    prepare: (page) => changeDevice(page, { status: { isPermissionGranted: false } }),
  },
  {
    name: 'exact-alarms-denied',
    scenario: 'triggerNight',
    prepare: (page) => changeDevice(page, { status: { canScheduleExactAlarms: false } }),
  },
  {
    name: 'scheduling-failed',
    scenario,
    prepare: (page) => changeDevice(page, { isRefusing: true }),
  },
  {
    name: 'zone-change',
    scenario: 'triggerNight',
    prepare: (page) => changeDevice(page, { zone: 'Europe/Athens' }),
  },
  { name: 'loading', scenario: 'pendingToday', isLoading: true },
  {
    name: 'load-failed',
    scenario,
    async prepare(page) {
      await page.getByRole('radiogroup').waitFor();
      await setSqlFault(page, 'readError');
      await press(page, /Saturday 16/, 'radio');
    },
  },
  {
    name: 'dose-logged',
    scenario,
    async prepare(page) {
      await press(page, /^Gonal-f/);
      await press(page, 'I took it');
      await press(page, /^Confirm$/);
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  },
  { name: 'settings', scenario, prepare: openReminderSettings },
  {
    name: 'settings-quiet-hours-error',
    scenario,
    async prepare(page) {
      await changeDevice(page, { status: { hasBlockedChannel: true } });
      await openReminderSettings(page);
      await press(page, /Quiet hours/, 'switch');
      await pickValue(page, /^Until/, '22:00');
    },
  },
  {
    name: 'settings-android',
    scenario,
    async prepare(page) {
      await changeDevice(page, { status: { isBatteryOptimized: true, hasPowerManager: true } });
      await openReminderSettings(page);
      await press(page, /Show names/, 'switch');
      await scrollToText(page, /clock app/);
    },
  },
];

import type { ReportRow } from '@/domain/scan/types';

import { chooseReportPhoto, openScanReport } from '../browser/scanActions';
import type { FakeReaderBehaviour } from '../fakes/ocrApi';
import type { Screenshot } from './screenshot';
import {
  defineScreenshots,
  fillField,
  pickField,
  scrollToText,
  waitForText,
  type Step,
} from './steps';

const READ_ROW = { comparator: null, date: '2027-01-14', confidence: 0.95 };
const DIFFICULT_ROWS: ReportRow[] = [
  { ...READ_ROW, marker: 'P4', label: 'P', value: 0.8, unit: 'ng/mL', confidence: 0.6 },
  { ...READ_ROW, marker: 'HCG', label: 'hCG', value: 184_250, unit: null, date: null },
  { ...READ_ROW, marker: 'other', label: 'TSH', value: 1.84, unit: 'mIU/L', date: '2026-12-20' },
];

const PANEL_ROWS: ReportRow[] = [
  { ...READ_ROW, marker: 'E2', label: 'Estradiol', value: 12_480, unit: 'pmol/L' },
  { ...READ_ROW, marker: 'LH', label: 'LH', value: 4.2, unit: 'mIU/mL' },
  { ...READ_ROW, marker: 'FSH', label: 'FSH', value: 11.35, unit: 'mIU/mL' },
  { ...READ_ROW, marker: 'P4', label: 'Progesterone', value: 2.9, unit: 'nmol/L' },
  { ...READ_ROW, marker: 'HCG', label: 'hCG', comparator: '<', value: 5, unit: 'IU/L' },
  { ...READ_ROW, marker: 'AMH', label: 'AMH', value: 2.14, unit: 'ng/mL' },
  { ...READ_ROW, marker: 'other', label: 'Prolactin', value: 14.2, unit: 'ng/mL' },
  { ...READ_ROW, marker: 'other', label: 'TSH', value: 1.84, unit: 'µIU/mL' },
  { ...READ_ROW, marker: 'other', label: 'Free T4', value: 13, unit: 'ng/dL', confidence: 0.5 },
  { ...READ_ROW, marker: 'other', label: 'Testosterone', value: 0.9, unit: 'nmol/L' },
  { ...READ_ROW, marker: 'other', label: 'Sex hormone binding globulin', value: 64, unit: null },
  { ...READ_ROW, marker: 'other', label: '17-OH progesterone', value: 1.1, unit: 'ng/mL' },
  { ...READ_ROW, marker: 'other', label: 'Vitamin D', value: 72, unit: 'nmol/L' },
];
const UNDATED_ROWS = PANEL_ROWS.map((row) => ({ ...row, date: null }));

const OPEN_SOURCE_STEP = [openScanReport, 'Agree and continue'];

function readPhoto(behaviour: FakeReaderBehaviour): Step[] {
  return [
    (page) =>
      page.evaluate((value) => window.fakeServices.api.setReaderBehaviour(value), behaviour),
    ...OPEN_SOURCE_STEP,
    chooseReportPhoto,
    (page) => page.waitForFunction(() => window.fakeServices.api.reportRequests.length > 0),
  ];
}

export const screenshots: Screenshot[] = [
  ...defineScreenshots('results', {
    consent: [openScanReport],
    source: OPEN_SOURCE_STEP,
    reading: readPhoto({ delayMilliseconds: 60_000 }),
    review: readPhoto({}),
    'review-enlarged': [...readPhoto({}), 'Enlarge photo'],
    'review-rotated': [...readPhoto({}), 'Enlarge photo', 'Rotate photo'],
    'review-errors': [...readPhoto({ rows: DIFFICULT_ROWS }), /^Save 3/],
    'review-duplicates': readPhoto({ rows: DIFFICULT_ROWS }),
    'review-long': readPhoto({ rows: PANEL_ROWS }),
    'review-long-error': [
      ...readPhoto({ rows: PANEL_ROWS }),
      fillField('AMH', '2.1.4'),
      scrollToText('13 values found'),
      /^Save 13/,
    ],
    'review-undated': readPhoto({ rows: UNDATED_ROWS }),
    'review-date-changed': [...readPhoto({}), pickField(/^Date for LH/, '2027-01-08')],
    'server-error': readPhoto({ fault: 'unknown' }),
    'nothing-found': readPhoto({ rows: [] }),
    offline: [
      (page) => page.evaluate(() => window.fakeServices.networkStatus.setOnline(false)),
      openScanReport,
      waitForText('Reading needs a connection'),
    ],
    'camera-denied': [
      (page) => page.evaluate(() => window.fakeServices.imagePicker.setPickStatus('denied')),
      ...OPEN_SOURCE_STEP,
      'Take a photo',
    ],
  }),
  ...defineScreenshots('noResults', {
    'not-vip': [openScanReport, /^(Close|Back)$/],
    'signed-out': [
      (page) => page.evaluate(() => window.fakeServices.billing.activate()),
      openScanReport,
    ],
  }),
];

import type { ReportRow } from '@/domain/scan/types';
import type { LocalDate } from '@/domain/time/types';
import { toLocalDateTime } from '@/domain/time/zone';
import { ApiError, type OcrApi, type ReportRequest } from '@/services/api';
import type { Clock } from '@/services/clock';

/** The HTTP status of each error code. */
const FAULT_STATUSES = {
  network: null,
  timeout: null,
  invalid_token: 401,
  vip_required: 403,
  image_too_large: 413,
  corrupt_image: 422,
  rate_limited: 429,
  unknown: 500,
  reader_busy: 503,
} as const;

export interface FakeReaderBehaviour {
  /** Replaces the fixed rows. */
  rows?: ReportRow[];
  fault?: keyof typeof FAULT_STATUSES;
  delayMilliseconds?: number;
}

export interface FakeOcrApi extends OcrApi {
  setReaderBehaviour(behaviour: FakeReaderBehaviour): void;
  reportRequests: ReportRequest[];
}

/** Has one low-confidence row and one unknown marker. */
function createFixedRows(date: LocalDate): ReportRow[] {
  const fields = { comparator: null, date, confidence: 0.97 };
  return [
    { ...fields, marker: 'E2', label: 'Estradiol', value: 1240, unit: 'pg/mL' },
    { ...fields, marker: 'LH', label: 'LH', value: 4.2, unit: 'mIU/mL' },
    { ...fields, marker: 'P4', label: 'Progesterone', value: 0.9, unit: 'ng/mL', confidence: 0.55 },
    { ...fields, marker: 'other', label: 'Prolactin', value: 14.2, unit: 'ng/mL' },
  ];
}

function waitUnlessAborted(milliseconds: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, milliseconds);
    signal.addEventListener('abort', () => reject(new ApiError('cancelled')));
  });
}

/** A reader that returns the same rows, dated today, for any photo. */
export function createFakeOcrApi(clock: Clock): FakeOcrApi {
  const reportRequests: ReportRequest[] = [];
  let currentBehaviour: FakeReaderBehaviour = {};
  return {
    reportRequests,
    setReaderBehaviour: (behaviour) => void (currentBehaviour = behaviour),
    async readReport(_token, request) {
      const { rows, fault, delayMilliseconds = 0 } = currentBehaviour;
      reportRequests.push(request);
      await waitUnlessAborted(delayMilliseconds, request.signal);
      if (fault) {
        throw new ApiError(fault, FAULT_STATUSES[fault]);
      }
      return rows ?? createFixedRows(toLocalDateTime(clock.getNow(), clock.getZone()).date);
    },
  };
}

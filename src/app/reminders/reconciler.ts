import { Mutex } from 'async-mutex';

import { decodePayload, decodeSubjectKeys } from '@/domain/reminder/payload';
import { getMinutesBetween } from '@/domain/time/instant';
import type { Instant } from '@/domain/time/types';
import {
  TEST_NOTIFICATION_ID,
  type NotificationRequest,
  type NotificationScheduler,
  type StoredNotification,
} from '@/services/notificationScheduler';

/** An alarm can fire this long after its time, and cancelling it before then would lose it. */
const EXACT_ALARM_GRACE_MINUTES = 1;
const INEXACT_ALARM_GRACE_MINUTES = 60;

/** Shared by all reconcilers, because a run can outlive the component that started it. */
const mutex = new Mutex();

interface Reconciliation {
  requests: NotificationRequest[];
  openSubjectKeys: Set<string>;
  now: Instant;
  /** When this changes, every request is created again: a listed id does not prove an alarm. */
  refreshCount: number;
}

/**
 * Calls `plan` with the payloads in the tray once earlier runs have finished. Rejects when the
 * system refuses a request, after all the others have been scheduled.
 */
type Reconcile = (plan: (displayedPayloads: string[]) => Reconciliation) => Promise<void>;

function hasOpenSubject({ payload }: StoredNotification, { openSubjectKeys }: Reconciliation) {
  return decodeSubjectKeys(payload).some((key) => openSubjectKeys.has(key));
}

function isBeingDelivered(
  notification: StoredNotification,
  reconciliation: Reconciliation,
  graceMinutes: number,
) {
  const fireAt = decodePayload(notification.payload)?.fireAt;
  const overdueMinutes = fireAt ? getMinutesBetween(fireAt, reconciliation.now) : -1;
  return (
    overdueMinutes >= 0 &&
    overdueMinutes < graceMinutes &&
    hasOpenSubject(notification, reconciliation)
  );
}

export function createReconciler(scheduler: NotificationScheduler): Reconcile {
  let scheduledJsonById = new Map<string, string>();
  let lastRefreshCount = 0;

  async function cancelObsolete(reconciliation: Reconciliation): Promise<void> {
    const keptIds = new Set([TEST_NOTIFICATION_ID, ...reconciliation.requests.map(({ id }) => id)]);
    const unplanned = (await scheduler.listPending()).filter(({ id }) => !keptIds.has(id));
    if (unplanned.length === 0) {
      return;
    }
    const status = await scheduler.getStatus().catch(() => null);
    const graceMinutes =
      status?.canScheduleExactAlarms === false
        ? INEXACT_ALARM_GRACE_MINUTES
        : EXACT_ALARM_GRACE_MINUTES;
    const obsolete = unplanned.filter(
      (pending) => !isBeingDelivered(pending, reconciliation, graceMinutes),
    );
    if (obsolete.length > 0) {
      await scheduler.cancelPending(obsolete.map(({ id }) => id));
    }
  }

  async function scheduleChanged({ requests, refreshCount }: Reconciliation): Promise<void> {
    const jsonById = new Map(requests.map((request) => [request.id, JSON.stringify(request)]));
    const changedRequests = requests.filter(
      ({ id }) =>
        refreshCount !== lastRefreshCount || scheduledJsonById.get(id) !== jsonById.get(id),
    );
    // Until the call below succeeds, the system's state is unknown.
    scheduledJsonById = new Map();
    const refusedIds = await scheduler.schedule(changedRequests);
    if (refusedIds.length > 0) {
      throw new Error(`scheduler refused ${refusedIds.length} of ${requests.length} requests`);
    }
    scheduledJsonById = jsonById;
    lastRefreshCount = refreshCount;
  }

  async function cleanTray(reconciliation: Reconciliation): Promise<void> {
    const resolved = (await scheduler.listDisplayed()).filter(
      // Removing Android's own group summary, which has no payload, would remove the whole group.
      (displayed) => displayed.payload !== '' && !hasOpenSubject(displayed, reconciliation),
    );
    if (resolved.length > 0) {
      await scheduler.removeDisplayed(resolved.map(({ id }) => id));
    }
  }

  return (plan) =>
    mutex.runExclusive(async () => {
      // An unreadable tray must not stop the scheduling. `cleanTray` reports it.
      const displayed = await scheduler.listDisplayed().catch(() => []);
      const reconciliation = plan(displayed.map(({ payload }) => payload));
      const errors: unknown[] = [];
      // Cancelling comes first, so that old and new together never pass the limit of iOS. It names
      // only ids outside the plan, so Android's delayed deletion cannot remove a new reminder.
      for (const runStep of [cancelObsolete, scheduleChanged, cleanTray]) {
        await runStep(reconciliation).catch((error: unknown) => errors.push(error));
      }
      if (errors.length > 0) {
        throw errors[0];
      }
    });
}

import { Mutex } from 'async-mutex';

import { decodePayload } from '@/domain/reminder/payload';
import { getMinutesBetween } from '@/domain/time/instant';
import type { Instant } from '@/domain/time/types';
import {
  TEST_NOTIFICATION_ID,
  type NotificationRequest,
  type NotificationScheduler,
  type StoredNotification,
} from '@/services/notificationScheduler';

/** An alarm that is due this recently may be about to fire, and cancelling it would lose it. */
const DELIVERY_GRACE_MINUTES = 1;

/** Shared by all reconcilers, because a run can outlive the component that started it. */
const mutex = new Mutex();

export interface Reconciliation {
  requests: NotificationRequest[];
  openSubjectKeys: Set<string>;
  now: Instant;
  /** When this changes, every request is created again: a listed id does not prove an alarm. */
  refreshCount: number;
}

/** Rejects when the system refuses a request, after all the others have been scheduled. */
type Reconcile = (reconciliation: Reconciliation) => Promise<void>;

function hasOpenSubject({ payload }: StoredNotification, { openSubjectKeys }: Reconciliation) {
  return decodePayload(payload)?.subjectKeys.some((key) => openSubjectKeys.has(key)) ?? false;
}

function isBeingDelivered(notification: StoredNotification, reconciliation: Reconciliation) {
  const fireAt = decodePayload(notification.payload)?.fireAt;
  const overdueMinutes = fireAt ? getMinutesBetween(fireAt, reconciliation.now) : -1;
  return (
    overdueMinutes >= 0 &&
    overdueMinutes < DELIVERY_GRACE_MINUTES &&
    hasOpenSubject(notification, reconciliation)
  );
}

export function createReconciler(scheduler: NotificationScheduler): Reconcile {
  let scheduledJsonById = new Map<string, string>();
  let lastRefreshCount = 0;

  async function cancelObsolete(reconciliation: Reconciliation): Promise<void> {
    const keptIds = new Set([TEST_NOTIFICATION_ID, ...reconciliation.requests.map(({ id }) => id)]);
    const obsolete = (await scheduler.listPending()).filter(
      (pending) => !keptIds.has(pending.id) && !isBeingDelivered(pending, reconciliation),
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

  return (reconciliation) =>
    mutex.runExclusive(async () => {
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

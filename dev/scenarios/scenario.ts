import type { Connection } from '@/db/database';
import { migrateDatabase } from '@/db/migrate';
import type { ClockReading, Instant } from '@/domain/time/types';
import { readClock } from '@/hooks/useClock';

import type { FakeServices } from '../fakes';

/** Writes sample data inside one transaction, so it must not call `services.database`. */
export type Seed = (
  connection: Connection,
  clock: ClockReading,
  services: FakeServices,
) => Promise<unknown>;

export interface Scenario {
  now: Instant;
  seed: Seed;
}

export async function applySeed(services: FakeServices, seed: Seed): Promise<void> {
  await migrateDatabase(services.database);
  await services.database.runTransaction((connection) =>
    seed(connection, readClock(services.clock), services),
  );
}

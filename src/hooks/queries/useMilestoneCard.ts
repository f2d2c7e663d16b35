import { getCycle } from '@/db/cycleRepository';
import { findMilestoneCard, saveMilestoneCard } from '@/db/milestoneRepository';
import { findProfile } from '@/db/profileRepository';
import type { MilestoneKind } from '@/domain/milestone/types';

import { useDatabaseMutation, useDatabaseQuery } from './useDatabase';

/** Includes the profile, so that no card can be shared before its message can be checked. */
export function useMilestoneCard(cycleId: string, kind: MilestoneKind) {
  return useDatabaseQuery(['milestoneCard', cycleId, kind], async (connection) => ({
    cycle: await getCycle(connection, cycleId),
    card: await findMilestoneCard(connection, { cycleId, kind }),
    profile: await findProfile(connection),
  }));
}

export function useSaveMilestoneCard() {
  return useDatabaseMutation(saveMilestoneCard);
}

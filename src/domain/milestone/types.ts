import { z } from 'zod';

import type { LocalDate } from '@/domain/time/types';

export const MILESTONE_KINDS = [
  'cycle_started',
  'stimulation_started',
  'trigger_done',
  'retrieval_done',
  'transfer_day',
  'positive_test',
] as const;
export const CARD_STYLES = ['lagoon', 'dawn', 'wreath', 'meadow', 'night', 'arch'] as const;
export const MAX_CARD_MESSAGE_LENGTH = 80;

/** What the user chose for a milestone's card. The date is derived, so it cannot go stale. */
export const milestoneCardSchema = z.object({
  id: z.uuid(),
  cycleId: z.uuid(),
  kind: z.enum(MILESTONE_KINDS),
  message: z.string().max(MAX_CARD_MESSAGE_LENGTH).nullable(),
  cardStyle: z.enum(CARD_STYLES),
});

export type MilestoneCard = z.infer<typeof milestoneCardSchema>;
export type MilestoneKind = MilestoneCard['kind'];
export type CardStyle = MilestoneCard['cardStyle'];

export interface Milestone {
  kind: MilestoneKind;
  date: LocalDate;
  cycleDay: number;
}

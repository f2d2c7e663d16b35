import type { MilestoneKind } from '@/domain/milestone/types';
import type { LocalDate } from '@/domain/time/types';
import { MilestoneCardScreen } from '@/screens/mood/MilestoneCardScreen';
import { MoodEntryScreen } from '@/screens/mood/MoodEntryScreen';
import { MoodMonthScreen } from '@/screens/mood/MoodMonthScreen';
import { MoodScreen } from '@/screens/mood/MoodScreen';

import { Stack } from '../stack';

export type MoodParamList = {
  Mood: undefined;
  MoodEntry: { date: LocalDate };
  MoodMonth: { monthStart: LocalDate };
  MilestoneCard: { cycleId: string; kind: MilestoneKind };
};

export function renderMoodRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="Mood" component={MoodScreen} />
      <Stack.Screen name="MoodEntry" component={MoodEntryScreen} />
      <Stack.Screen name="MoodMonth" component={MoodMonthScreen} />
      <Stack.Screen name="MilestoneCard" component={MilestoneCardScreen} />
    </Stack.Group>
  );
}

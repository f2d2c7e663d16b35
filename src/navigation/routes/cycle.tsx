import { EditTaskScreen } from '@/screens/cycle/EditTaskScreen';
import { EditTriggerScreen } from '@/screens/cycle/EditTriggerScreen';
import { NewCycleScreen } from '@/screens/cycle/NewCycleScreen';
import { OnboardingProfileScreen } from '@/screens/onboarding/OnboardingProfileScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';

import { Stack } from '../stack';

export type CycleParamList = {
  Onboarding: undefined;
  OnboardingProfile: undefined;
  NewCycle: undefined;
  EditTask: { cycleId: string; taskId?: string; date?: string };
  EditTrigger: { cycleId: string };
};

export function renderCycleRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="OnboardingProfile" component={OnboardingProfileScreen} />
      <Stack.Screen name="NewCycle" component={NewCycleScreen} />
      <Stack.Screen name="EditTask" component={EditTaskScreen} />
      <Stack.Screen name="EditTrigger" component={EditTriggerScreen} />
    </Stack.Group>
  );
}

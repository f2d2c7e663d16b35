import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';

import { Stack } from '../stack';

export type CycleParamList = {
  Onboarding: undefined;
  NewCycle: undefined;
  EditTask: { cycleId: string; taskId?: string; date?: string };
  EditTrigger: { cycleId: string };
};

export function renderCycleRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
    </Stack.Group>
  );
}

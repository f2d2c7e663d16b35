import { LoadingState, StackScreen } from '@/components/ui';

export function OnboardingScreen() {
  return (
    <StackScreen leadingButton="none">
      <LoadingState />
    </StackScreen>
  );
}

import type { AppLock, AuthenticationResult } from '@/services/appLock';

export interface FakeAppLock extends AppLock {
  /** Sets the answer to later prompts. A pending promise keeps the prompt open. */
  setResult(result: AuthenticationResult | Promise<AuthenticationResult>): void;
  getPromptCount(): number;
}

export function createFakeAppLock(): FakeAppLock {
  let nextResult: AuthenticationResult | Promise<AuthenticationResult> = 'authenticated';
  let promptCount = 0;
  return {
    async authenticate() {
      promptCount += 1;
      return nextResult;
    },
    setResult(result) {
      nextResult = result;
    },
    getPromptCount: () => promptCount,
  };
}

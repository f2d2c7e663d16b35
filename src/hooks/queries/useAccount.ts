import { useMutation } from '@tanstack/react-query';

import type { Account } from '@/domain/entitlement/types';
import { useAccountServices } from '@/services/account';
import type { SignInChallenge } from '@/services/api';
import { useServices } from '@/services/appServices';
import { ACCOUNT_SETTING } from '@/store/accountStore';
import { useSetting } from '@/store/settingsStore';

/** Returns null when signed out. */
export function useAccount(): Account | null {
  return useSetting(ACCOUNT_SETTING)[0];
}

export function useRequestSignInCode() {
  const { api } = useServices();
  return useMutation({ mutationFn: (email: string) => api.requestSignInCode(email) });
}

export function useSignIn(challenge: SignInChallenge) {
  const { session } = useAccountServices();
  return useMutation({ mutationFn: (code: string) => session.signIn(challenge, code) });
}

export function useSignOut() {
  return useMutation({ mutationFn: useAccountServices().session.signOut });
}

export function useDeleteAccount() {
  return useMutation({ mutationFn: useAccountServices().session.deleteAccount });
}

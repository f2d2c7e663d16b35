import { applyStoreAnswer, EMPTY_ENTITLEMENT_CACHE } from '@/domain/entitlement/entitlement';
import { ACCOUNT_SETTING, ENTITLEMENT_SETTING } from '@/store/accountStore';
import { writeSetting } from '@/store/settingsStore';

import type { FakeServices } from '../fakes';
import { TEST_EMAIL, TEST_SIGN_IN_CODE } from '../fakes/accountApi';

export async function seedSignedIn({ api, settingsStorage, tokenStorage }: FakeServices) {
  const challenge = await api.requestSignInCode(TEST_EMAIL);
  const { token, account } = await api.verifySignInCode(challenge, TEST_SIGN_IN_CODE);
  await tokenStorage.write(token);
  await writeSetting(settingsStorage, ACCOUNT_SETTING, account);
}

/** Gives VIP through the store, without an account. */
export async function seedPurchase({ billing, clock, settingsStorage }: FakeServices) {
  billing.activate();
  const answer = await billing.currentEntitlement();
  const cache = applyStoreAnswer(EMPTY_ENTITLEMENT_CACHE, answer, clock.getNow());
  await writeSetting(settingsStorage, ENTITLEMENT_SETTING, cache);
}

/** A subscriber who is signed in. */
export async function seedVip(services: FakeServices) {
  await seedSignedIn(services);
  await seedPurchase(services);
}

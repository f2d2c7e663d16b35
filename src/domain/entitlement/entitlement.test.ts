import fc from 'fast-check';

import {
  applyServerAnswer,
  applyStoreAnswer,
  EMPTY_ENTITLEMENT_CACHE,
  removeServerAnswer,
  resolveEntitlement,
} from './entitlement';
import type { StoreEntitlement } from './types';

const PAST = '2027-01-01T09:00:00Z';
const NOW = '2027-01-14T09:00:00Z';
const FUTURE = '2027-02-14T09:00:00Z';
const ENDED = { isVip: false, expiresAt: PAST };

function buildActiveAnswer(id = 'first', expiresAt: string | null = FUTURE): StoreEntitlement {
  return { status: 'active', purchase: { id, token: 'token', expiresAt } };
}

function buildCache(...answers: StoreEntitlement[]) {
  return answers.reduce(
    (cache, answer) => applyStoreAnswer(cache, answer, NOW),
    EMPTY_ENTITLEMENT_CACHE,
  );
}

describe('with the store alone', () => {
  it.each<[StoreEntitlement, boolean, string, string | null]>([
    [{ status: 'none' }, false, 'free', null],
    [{ status: 'pending' }, false, 'pending', null],
    [buildActiveAnswer(), true, 'active', FUTURE],
    [{ status: 'expired', expiresAt: PAST }, false, 'lapsed', PAST],
  ])('resolves %j', (answer, isVip, status, expiresAt) => {
    expect(resolveEntitlement(buildCache(answer))).toMatchObject({ isVip, status, expiresAt });
  });

  it('keeps VIP past expiresAt while the store says active, as in a grace period', () => {
    expect(resolveEntitlement(buildCache(buildActiveAnswer('first', PAST))).isVip).toBe(true);
  });

  it('is lapsed when the store stops listing an active subscription', () => {
    const cache = buildCache(buildActiveAnswer(), { status: 'none' }, { status: 'none' });

    expect(resolveEntitlement(cache)).toMatchObject({ status: 'lapsed', expiresAt: null });
  });

  it('is free again when a pending payment is abandoned', () => {
    const cache = buildCache({ status: 'pending' }, { status: 'none' });

    expect(resolveEntitlement(cache).status).toBe('free');
  });
});

describe('with the server', () => {
  it('grants VIP for a purchase made in another store', () => {
    const cache = applyServerAnswer(buildCache(), { isVip: true, expiresAt: FUTURE }, null, NOW);

    expect(resolveEntitlement(cache)).toEqual({
      isVip: true,
      status: 'active',
      expiresAt: FUTURE,
      lastCheckedAt: NOW,
    });
  });

  it('takes the expiry that Google Play does not give', () => {
    const storeCache = buildCache(buildActiveAnswer('first', null));
    const cache = applyServerAnswer(storeCache, { isVip: true, expiresAt: FUTURE }, 'first', NOW);

    expect(resolveEntitlement(cache).expiresAt).toBe(FUTURE);
  });

  it('keeps VIP for a purchase that the server has not verified', () => {
    const cache = applyServerAnswer(buildCache(buildActiveAnswer()), ENDED, null, NOW);

    expect(resolveEntitlement(cache).isVip).toBe(true);
  });

  describe('after it found the purchase to have ended', () => {
    const cache = applyServerAnswer(buildCache(buildActiveAnswer()), ENDED, 'first', NOW);

    it('is lapsed although the store says active', () => {
      expect(resolveEntitlement(cache)).toMatchObject({ status: 'lapsed', expiresAt: PAST });
    });

    it('stays lapsed on a later answer that verified nothing', () => {
      expect(resolveEntitlement(applyServerAnswer(cache, ENDED, null, NOW)).isVip).toBe(false);
    });

    it('grants VIP for a new purchase', () => {
      const nextCache = applyStoreAnswer(cache, buildActiveAnswer('second'), NOW);

      expect(resolveEntitlement(nextCache).isVip).toBe(true);
    });
  });
});

const expiryArbitrary = fc.constantFrom(PAST, FUTURE, null);
const storeAnswerArbitrary = fc.oneof(
  fc.constantFrom<StoreEntitlement>({ status: 'none' }, { status: 'pending' }),
  expiryArbitrary.map((expiresAt): StoreEntitlement => ({ status: 'expired', expiresAt })),
  expiryArbitrary.map((expiresAt) => buildActiveAnswer('first', expiresAt)),
);

it('follows the last store answer after sign-out, whatever came before', () => {
  fc.assert(
    fc.property(
      fc.array(storeAnswerArbitrary, { minLength: 1 }),
      fc.record({ isVip: fc.boolean(), expiresAt: expiryArbitrary }),
      fc.constantFrom('first', null),
      (storeAnswers, serverAnswer, purchaseId) => {
        const cache = applyServerAnswer(buildCache(...storeAnswers), serverAnswer, purchaseId, NOW);

        expect(resolveEntitlement(removeServerAnswer(cache)).isVip).toBe(
          storeAnswers.at(-1)?.status === 'active',
        );
      },
    ),
  );
});

import type { FakeServices } from '@dev/fakes';
import { seedPurchase, seedSignedIn, seedVip } from '@dev/seeds/account';
import { readEntitlement, setUpAccount } from '@dev/testing/account';

import { ACCOUNT_SETTING } from '@/store/accountStore';
import { readSetting } from '@/store/settingsStore';

const SERVER_FAULTS = ['timeout', 'network', 'database_unavailable', 'rate_limited'] as const;

/** An account whose subscription was bought on another phone. */
async function seedServerVip(services: FakeServices) {
  await seedSignedIn(services);
  services.api.setServerEntitlement({ isVip: true, expiresAt: '2027-02-01T00:00:00Z' });
}

async function setUpLiveUpdates() {
  const context = await setUpAccount(seedVip);
  await context.subscription.refresh();
  context.subscription.subscribeToServer(readSetting(ACCOUNT_SETTING)!.id);
  await jest.runAllTimersAsync();
  return context;
}

describe('signed out', () => {
  it('buys and refreshes without contacting the server', async () => {
    const { api, subscription } = await setUpAccount();

    await subscription.purchase();
    await subscription.refresh();

    expect(readEntitlement().isVip).toBe(true);
    expect(api.getRequestCount()).toBe(0);
  });

  it('stores nothing for a user who never subscribed', async () => {
    const { settingsStorage, subscription } = await setUpAccount();

    await subscription.refresh();

    expect(await settingsStorage.readAll()).toEqual({});
  });

  it.each([
    ['cancelled', 'free'],
    ['pending', 'pending'],
    ['expired', 'lapsed'],
  ] as const)('is not VIP after a %s purchase', async (result, expectedStatus) => {
    const { billing, subscription } = await setUpAccount();
    billing.setResult(result);

    await subscription.purchase();

    expect(readEntitlement()).toMatchObject({ isVip: false, status: expectedStatus });
  });

  it('restores a purchase that the cache lacks', async () => {
    const { billing, subscription } = await setUpAccount();
    billing.activate();

    await subscription.restore();

    expect(readEntitlement().isVip).toBe(true);
  });

  it.each(['purchase', 'restore'] as const)('changes nothing when %s fails', async (action) => {
    const { billing, subscription } = await setUpAccount(seedPurchase);
    billing.setResult('error');

    await expect(subscription[action]()).rejects.toThrow('error');

    expect(readEntitlement().isVip).toBe(true);
  });

  it('keeps VIP past its expiry while the store is unavailable', async () => {
    const { billing, clock, subscription } = await setUpAccount(seedPurchase);
    billing.setResult('unavailable');
    clock.setNow('2027-03-01T09:00:00Z');

    await subscription.refresh();

    expect(readEntitlement().isVip).toBe(true);
  });

  it('does not let a slow store answer undo a newer purchase', async () => {
    const { billing, subscription } = await setUpAccount();
    jest
      .spyOn(billing, 'currentEntitlement')
      .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 1000, { status: 'none' })));

    void subscription.refresh();
    void subscription.purchase();
    await jest.runAllTimersAsync();

    expect(readEntitlement().isVip).toBe(true);
  });
});

describe('signed in', () => {
  it('links an earlier purchase to the account', async () => {
    const { api, session, subscription } = await setUpAccount(seedVip);

    await subscription.refresh();

    expect(await session.runAuthenticated(api.getEntitlement)).toEqual({
      isVip: true,
      expiresAt: '2027-02-13T09:00:00Z',
    });
  });

  it('does not send a purchase that is linked already', async () => {
    const { api, subscription } = await setUpAccount(seedVip);
    const linkPurchase = jest.spyOn(api, 'linkPurchase');

    await subscription.refresh();
    await subscription.refresh();

    expect(linkPurchase).toHaveBeenCalledTimes(1);
  });

  it('asks the server although the store is unavailable', async () => {
    const { billing, subscription } = await setUpAccount(seedServerVip);
    billing.setResult('unavailable');

    await subscription.refresh();

    expect(readEntitlement().isVip).toBe(true);
  });

  it.each(SERVER_FAULTS)('keeps the cache and the session on %s', async (fault) => {
    const { api, subscription } = await setUpAccount(seedServerVip);
    await subscription.refresh();
    api.setAccountFault(fault);

    const didServerAnswer = subscription.refresh();
    await jest.runAllTimersAsync();

    expect(await didServerAnswer).toBe(false);
    expect(readEntitlement().isVip).toBe(true);
    expect(readSetting(ACCOUNT_SETTING)).not.toBeNull();
  });

  it.each(SERVER_FAULTS)('grants a purchase at once on %s', async (fault) => {
    const { api, subscription } = await setUpAccount(seedSignedIn);
    api.setAccountFault(fault);

    await subscription.purchase();

    expect(readEntitlement().isVip).toBe(true);
  });

  it('drops a server answer that arrives after sign-out', async () => {
    const { api, session, subscription } = await setUpAccount(seedSignedIn);
    const answer = { isVip: true, expiresAt: null };
    jest
      .spyOn(api, 'getEntitlement')
      .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 1000, answer)));

    void subscription.refresh();
    await jest.advanceTimersByTimeAsync(500);
    await session.signOut();
    await jest.runAllTimersAsync();

    expect(readEntitlement().isVip).toBe(false);
  });
});

describe('live updates', () => {
  it('ends VIP on a refund that the store has not reported yet', async () => {
    const { api } = await setUpLiveUpdates();

    api.refundPurchases();
    await jest.runAllTimersAsync();

    expect(readEntitlement().status).toBe('lapsed');
  });

  it('links a renewal that the server has not heard of', async () => {
    const { api, billing, clock, session } = await setUpLiveUpdates();
    clock.setNow('2027-02-13T09:00:00Z');
    billing.activate();

    api.setServerEntitlement({ isVip: false, expiresAt: '2027-02-13T09:00:00Z' });
    await jest.runAllTimersAsync();

    expect((await session.runAuthenticated(api.getEntitlement)).expiresAt).toBe(
      '2027-03-15T09:00:00Z',
    );
  });

  it('does not take a purchase back from another account', async () => {
    const { api } = await setUpLiveUpdates();
    const linkPurchase = jest.spyOn(api, 'linkPurchase');

    api.setServerEntitlement({ isVip: false, expiresAt: null });
    await jest.runAllTimersAsync();

    expect(linkPurchase).not.toHaveBeenCalled();
  });

  it('signs out when the server refuses the token', async () => {
    const { api } = await setUpLiveUpdates();

    api.revokeTokens();
    await jest.runAllTimersAsync();

    expect(readSetting(ACCOUNT_SETTING)).toBeNull();
  });
});

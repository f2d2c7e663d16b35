import { seedSignedIn, seedVip } from '@dev/seeds/account';
import { readEntitlement, setUpAccount } from '@dev/testing/account';

import { ACCOUNT_SETTING, useSessionStore } from '@/store/accountStore';
import { readSetting } from '@/store/settingsStore';

it('keeps the token out of the settings', async () => {
  const { api, session, settingsStorage, tokenStorage } = await setUpAccount();

  await session.signIn(await api.requestSignInCode('mia@example.com'), '123456');

  const token = await tokenStorage.read();
  expect(token).toEqual(expect.any(String));
  expect(JSON.stringify(await settingsStorage.readAll())).not.toContain(token);
});

it('ends the session on a 401', async () => {
  const { api, session, tokenStorage } = await setUpAccount(seedSignedIn);
  api.revokeTokens();

  await expect(session.runAuthenticated(api.getEntitlement)).rejects.toMatchObject({ status: 401 });

  expect(await tokenStorage.read()).toBeNull();
  expect(useSessionStore.getState().expiredEmail).toBe('mia@example.com');
});

it('keeps a store purchase on a 401', async () => {
  const { api, subscription } = await setUpAccount(seedVip);
  api.revokeTokens();

  await subscription.refresh();

  expect(readEntitlement().isVip).toBe(true);
});

it('ignores a 401 for the token of an earlier session', async () => {
  const { session } = await setUpAccount(seedSignedIn);

  await session.expire('earlier-token');

  expect(readSetting(ACCOUNT_SETTING)).not.toBeNull();
});

it('ends a session whose token is missing from the keychain', async () => {
  const { subscription, tokenStorage } = await setUpAccount(seedSignedIn);
  await tokenStorage.clear();

  await subscription.refresh();

  expect(readSetting(ACCOUNT_SETTING)).toBeNull();
});

it('keeps the session when the keychain cannot be read', async () => {
  const { subscription, tokenStorage } = await setUpAccount(seedSignedIn);
  jest.spyOn(tokenStorage, 'read').mockRejectedValue(new Error('locked'));

  await subscription.refresh();

  expect(readSetting(ACCOUNT_SETTING)).not.toBeNull();
});

it('removes a token that survived a reinstall', async () => {
  const { session, tokenStorage } = await setUpAccount();
  await tokenStorage.write('token');

  await session.removeOrphanedToken();

  expect(await tokenStorage.read()).toBeNull();
});

it('revokes the token at sign-out', async () => {
  const { api, session, tokenStorage } = await setUpAccount(seedSignedIn);
  const token = await tokenStorage.read();

  await session.signOut();

  await expect(api.getEntitlement(token!)).rejects.toMatchObject({ status: 401 });
});

it('signs out without waiting for an unreachable server', async () => {
  const { api, session, tokenStorage } = await setUpAccount(seedSignedIn);
  api.setAccountFault('timeout');

  await session.signOut();

  expect(await tokenStorage.read()).toBeNull();
});

it('does not treat its own account deletion as an expired session', async () => {
  const { session, subscription } = await setUpAccount(seedSignedIn);
  subscription.subscribeToServer(readSetting(ACCOUNT_SETTING)!.id);
  await jest.runAllTimersAsync();

  await session.deleteAccount();
  await jest.runAllTimersAsync();

  expect(readSetting(ACCOUNT_SETTING)).toBeNull();
  expect(useSessionStore.getState().expiredEmail).toBeNull();
});

it('stays signed in when account deletion fails', async () => {
  const { api, session } = await setUpAccount(seedSignedIn);
  api.setAccountFault('network');

  await expect(session.deleteAccount()).rejects.toMatchObject({ code: 'network' });

  expect(readSetting(ACCOUNT_SETTING)).not.toBeNull();
});

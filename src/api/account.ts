import type { AxiosInstance } from 'axios';

import type { ServerEntitlement } from '@/domain/entitlement/types';
import { createInstant } from '@/domain/time/instant';
import type { AccountApi } from '@/services/api';

import { authorize, type Schemas } from './client';
import { openReconnectingSocket } from './reconnectingSocket';

function toServerEntitlement({ isVip, expiresAt }: Schemas['Entitlement']): ServerEntitlement {
  return { isVip, expiresAt: expiresAt === null ? null : createInstant(Date.parse(expiresAt)) };
}

export function createAccountApi(client: AxiosInstance): AccountApi {
  return {
    async requestSignInCode(email) {
      const body: Schemas['SignInCodeRequest'] = { email };
      const { data } = await client.post<Schemas['SignInChallenge']>('/auth/code', body);
      return { ...data, email };
    },
    async verifySignInCode({ requestId, email }, code) {
      const body: Schemas['SignInCodeVerification'] = { requestId, email, code };
      const { data } = await client.post<Schemas['Session']>('/auth/verify', body);
      return { token: data.token, account: { id: data.accountId, email: data.email } };
    },
    async signOut(token) {
      await client.post('/auth/sign-out', undefined, authorize(token));
    },
    async deleteAccount(token) {
      await client.delete('/account', authorize(token));
    },
    async getEntitlement(token) {
      const { data } = await client.get<Schemas['Entitlement']>('/entitlement', authorize(token));
      return toServerEntitlement(data);
    },
    async linkPurchase(token, store, purchaseToken) {
      const body: Schemas['Purchase'] = { store, purchaseToken };
      const { data } = await client.post<Schemas['Entitlement']>(
        '/entitlement/purchases',
        body,
        authorize(token),
      );
      return toServerEntitlement(data);
    },
    subscribeToEntitlement: (token, { onEntitlement, onUnauthorized }) =>
      openReconnectingSocket({
        url: client.getUri({ url: '/entitlement/updates' }).replace(/^http/, 'ws'),
        token,
        onMessage: (json) => onEntitlement(toServerEntitlement(JSON.parse(json))),
        onUnauthorized,
      }),
  };
}

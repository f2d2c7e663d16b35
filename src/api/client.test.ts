import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createHttpApi } from '.';
import { createHttpClient } from './client';

let server: Server;

async function startServer(listener: RequestListener): Promise<string> {
  server = createServer(listener);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

async function createApiAnswering(status: number, body: string, headers = {}) {
  return createHttpApi(
    await startServer((_, response) => response.writeHead(status, headers).end(body)),
  );
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

it('converts expiresAt to a UTC instant in whole seconds', async () => {
  const api = await createApiAnswering(
    200,
    '{"isVip":true,"expiresAt":"2027-02-14T10:00:00.123456+01:00"}',
  );

  expect(await api.getEntitlement('token')).toEqual({
    isVip: true,
    expiresAt: '2027-02-14T09:00:00Z',
  });
});

it('rejects with the error code, the status and Retry-After', async () => {
  const api = await createApiAnswering(429, '{"code":"rate_limited"}', { 'Retry-After': '42' });

  await expect(api.requestSignInCode('mia@example.com')).rejects.toMatchObject({
    code: 'rate_limited',
    status: 429,
    retryAfterSeconds: 42,
  });
});

it('rejects with code unknown for the error page of a proxy', async () => {
  const api = await createApiAnswering(502, '<h1>Bad Gateway</h1>');

  await expect(api.getEntitlement('token')).rejects.toMatchObject({ code: 'unknown', status: 502 });
});

it('rejects with code network when the connection drops', async () => {
  const api = createHttpApi(await startServer((request) => request.socket.destroy()));

  await expect(api.getEntitlement('token')).rejects.toMatchObject({
    code: 'network',
    status: null,
  });
});

it('rejects with code timeout after 8 seconds without an answer', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const client = createHttpClient(await startServer(() => jest.advanceTimersByTime(8000)));

  await expect(client.get('/entitlement')).rejects.toMatchObject({ code: 'timeout' });
  jest.useRealTimers();
});

it('keeps the token out of the error', async () => {
  const api = await createApiAnswering(401, '{"code":"invalid_token"}');

  const error = await api.getEntitlement('secret').catch((reason) => reason);

  expect(JSON.stringify(error)).not.toContain('secret');
});

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';

import { expect } from '@playwright/test';

const SERVER_DIRECTORY = path.join(__dirname, '../server');

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the real API on a temporary database of the PostgreSQL at DATABASE_URL. */
export async function startApiServer(smtpPort: number) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn('.venv/bin/python', ['-m', 'dev.serve_temporary'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: String(port), SMTP_PORT: String(smtpPort) },
    stdio: 'inherit',
  });
  const exit = once(child, 'exit');
  await expect(async () => expect((await fetch(`${url}/health`)).status).toBe(200)).toPass({
    timeout: 60_000,
  });
  return {
    url,
    async close() {
      child.kill('SIGINT');
      await exit;
    },
  };
}

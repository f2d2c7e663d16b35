import path from 'node:path';

export interface PreviewServer {
  appUrl: string;
  close(): Promise<void>;
}

/** Builds the preview in production mode and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const { build, preview } = await import('vite');
  const config = {
    configFile: path.join(__dirname, '../vite.config.mts'),
    logLevel: 'error',
  } as const;
  await build(config);
  const server = await preview({ ...config, preview: { port: 0 } });
  return { appUrl: `${server.resolvedUrls?.local[0]}app.html`, close: () => server.close() };
}

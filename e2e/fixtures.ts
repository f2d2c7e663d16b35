import { test as baseTest } from '@playwright/test';

import { startPreviewServer } from '../dev/browser/previewServer';
import { startMailSink, type Mail } from '../dev/mail/mailSink';
import { startApiServer } from './apiServer';

export interface Stack {
  apiUrl: string;
  /** The preview, connected to `apiUrl`. More URL parameters may be appended with `&`. */
  appUrl: string;
  /** Every mail that the API has sent over SMTP. */
  mails: Mail[];
}

export const test = baseTest.extend<object, { stack: Stack }>({
  stack: [
    async ({ browser: _browser }, provide) => {
      const mails: Mail[] = [];
      const mailSink = await startMailSink(0, (mail) => mails.push(mail));
      const [api, preview] = await Promise.all([
        startApiServer(mailSink.port),
        startPreviewServer(),
      ]);
      await provide({ apiUrl: api.url, appUrl: `${preview.appUrl}?api=${api.url}`, mails });
      await Promise.all([api.close(), preview.close(), mailSink.close()]);
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});

export { expect } from '@playwright/test';

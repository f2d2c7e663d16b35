import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export interface Mail {
  recipient: string;
  /** The message as it was sent, with its headers. */
  source: string;
}

/** Accepts any mail on a loopback SMTP port and delivers none. Port 0 picks a free port. */
export async function startMailSink(port: number, onMail: (mail: Mail) => void) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, acknowledge) {
      const source = await text(stream);
      envelope.rcptTo.forEach(({ address }) => onMail({ recipient: address, source }));
      acknowledge();
    },
  });
  const socketServer = smtpServer.listen(port, '127.0.0.1');
  await once(socketServer, 'listening');
  return {
    port: (socketServer.address() as AddressInfo).port,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}

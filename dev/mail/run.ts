import { startMailSink } from './mailSink';

const SMTP_PORT = 1025;

void startMailSink(SMTP_PORT, ({ recipient, source }) => {
  const body = source.slice(source.indexOf('\r\n\r\n')).trim();
  console.log(`Mail to ${recipient}:\n${body}`);
}).then(() => console.log('Sign-in mail is printed here.'));

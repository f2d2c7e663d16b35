import * as Sentry from '@sentry/react-native';

import { createSentryCrashReporter } from './sentryCrashReporter';

const MESSAGE = 'cannot save Gonal-f 237.5 IU\n    at Gonal-f (E2-237.5:1:1)';

// The SDK starts an interval on import and on initialization.
jest.useFakeTimers({ advanceTimers: true });

function createHermesError(message = MESSAGE) {
  const stack = `TypeError: ${message}\n    at saveDose (address at index.android.bundle:1:48213)`;
  return Object.assign(new TypeError(message), { stack });
}

/** Runs the real SDK, with a transport that keeps each envelope instead of sending it. */
function createReporter() {
  const envelopes = [];
  const reporter = createSentryCrashReporter({
    dsn: 'https://key@sentry.invalid/1',
    release: 'app.tendril@1.0.0+1',
    transport: () => ({
      send: async (envelope) => envelopes.push(envelope) && {},
      flush: async () => true,
    }),
  });
  async function reportError(error) {
    reporter.reportError(error);
    await Sentry.flush();
  }
  return { envelopes, reporter, reportError };
}

afterEach(() => Sentry.close());

it('does not start the SDK without consent', async () => {
  const previousClient = Sentry.getClient();
  const { reporter } = createReporter();

  reporter.setEnabled(false);

  expect(Sentry.getClient()).toBe(previousClient);
});

it('sends the type and location of an error', async () => {
  const { envelopes, reporter, reportError } = createReporter();
  reporter.setEnabled(true);

  await reportError(createHermesError());

  const [[, [[, event]]]] = envelopes;
  expect(event.exception.values).toMatchObject([
    {
      type: 'TypeError',
      stacktrace: {
        frames: [{ filename: 'app:///index.android.bundle', function: 'saveDose', lineno: 1 }],
      },
    },
  ]);
});

it.each([
  ['an error', createHermesError()],
  ['the cause of an error', new Error('failed', { cause: createHermesError() })],
  ['the name of an error', Object.assign(new Error('failed'), { name: 'Gonal-f 237.5' })],
  ['a thrown object', { 'Gonal-f': 237.5 }],
  ['a thrown string', MESSAGE],
])('sends no medication name or value from %s', async (_, error) => {
  const { envelopes, reporter, reportError } = createReporter();
  reporter.setEnabled(true);
  Sentry.addBreadcrumb({ message: MESSAGE });
  Sentry.setExtra('dose', MESSAGE);

  await reportError(error);

  expect(envelopes).toHaveLength(1);
  expect(JSON.stringify(envelopes)).not.toMatch(/Gonal|\b237\.5\b/);
});

it('sends nothing after consent is withdrawn', async () => {
  const { envelopes, reporter, reportError } = createReporter();
  reporter.setEnabled(true);
  reporter.setEnabled(false);

  await reportError(createHermesError());

  expect(envelopes).toEqual([]);
});

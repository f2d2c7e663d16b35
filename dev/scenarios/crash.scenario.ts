import type { Scenario } from './scenario';

/** Throws during the first render, which the error boundary catches. */
export const scenario: Scenario = {
  now: '2027-01-14T09:00:00Z',
  async seed(_connection, _clock, services) {
    services.getLocaleSettings = () => {
      throw new Error('getLocaleSettings failed');
    };
  },
};

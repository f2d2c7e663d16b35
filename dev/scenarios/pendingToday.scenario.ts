import { seedProfile } from '../seeds/profile';
import type { Scenario } from './scenario';

/** Start-up succeeds, and Today's read of the cycles never answers. */
export const scenario: Scenario = {
  now: '2027-01-14T09:00:00Z',
  async seed(connection, _clock, { sqlDriver }) {
    await seedProfile(connection);
    const { execute } = sqlDriver;
    sqlDriver.execute = (sql, parameters) =>
      sql.includes('FROM cycle') ? new Promise(() => {}) : execute(sql, parameters);
  },
};

// Babel replaces each `process.env` read with its value when the bundle is built.
declare const process: { env: Record<string, string | undefined> };

export const CONFIG = {
  apiUrl: process.env.TENDRIL_API_URL ?? '',
  /** Undefined in a build that has no crash reporting. */
  sentryDsn: process.env.TENDRIL_SENTRY_DSN,
  vipProductId: process.env.TENDRIL_VIP_PRODUCT_ID ?? 'app.tendril.vip.monthly',
};

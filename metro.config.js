const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const { TENDRIL_API_URL, TENDRIL_SENTRY_DSN, TENDRIL_VIP_PRODUCT_ID } = process.env;

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines these variables, so a cached transform is valid only for the same values.
  cacheVersion: JSON.stringify([TENDRIL_API_URL, TENDRIL_SENTRY_DSN, TENDRIL_VIP_PRODUCT_ID]),
  resolver: { blockList: [/\/server\/\.venv\//] },
  transformer: {
    async getTransformOptions(entryPoints, options) {
      if (!options.dev && !TENDRIL_API_URL?.startsWith('https://')) {
        throw new Error(
          `A release bundle requires TENDRIL_API_URL to start with https://, received ${TENDRIL_API_URL}`,
        );
      }
      return defaultConfig.transformer.getTransformOptions(entryPoints, options);
    },
  },
});
